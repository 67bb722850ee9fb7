import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect } from 'react';
import { useToast } from '../../context';
import { stringsOf } from '../../i18n';
import { pushChannel } from '../../lib/push';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { useListener } from '../listening/hooks';
import { receivePushes } from '../sync/missed';
import { Syncer } from '../sync/syncer';

const t = stringsOf('account');

/** Mounted once at the root, before the first quote can arrive. */
export function AccountServices() {
  const store = useAppStore();
  const listener = useListener();
  const toast = useToast();
  const leftOut = useAppSelector((state) => state.account.leftOut.length);

  useEffect(() => {
    const stopReceiving = pushChannel.onReceive((pushes) => {
      const count = store.dispatch(receivePushes(pushes, listener));
      if (count > 0) toast({ icon: BellRing, message: t('missed', { count }) });
    });
    const syncer = new Syncer(store);
    return () => {
      syncer.close();
      stopReceiving();
    };
  }, [store, listener, toast]);

  useEffect(() => {
    if (leftOut > 0) toast({ tone: 'caution', message: t('leftOutToast', { count: leftOut }) });
  }, [leftOut, toast]);

  return null;
}
