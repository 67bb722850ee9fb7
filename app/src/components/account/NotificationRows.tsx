import { setStringAsync } from 'expo-clipboard';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { useToast } from '../../context';
import { selectAccount, type Account } from '../../features/account/accountSlice';
import { useStrings, type StringKey } from '../../i18n';
import { notifications, type NotificationPermission } from '../../lib/notifications';
import { useAppSelector } from '../../store/hooks';
import { Row, RowGroup } from '../design';

/** It is read again on return, since it is changed in the system's settings. */
function usePermission() {
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const read = () => void notifications.permission().then(setPermission);
    read();
    const changes = AppState.addEventListener('change', read);
    return () => changes.remove();
  }, []);
  return { permission, ask: () => void notifications.ask().then(setPermission) };
}

function PermissionRow() {
  const t = useStrings('account');
  const { permission, ask } = usePermission();
  const granted = permission === 'granted';
  const inBrowser = Platform.OS === 'web';
  const openSettings = inBrowser ? undefined : () => void Linking.openSettings();
  return (
    <Row
      icon={granted ? Bell : BellOff}
      tone={granted ? 'brand' : 'quiet'}
      title={t('permission')}
      hint={permission && t(permission === 'denied' && inBrowser ? 'deniedInBrowser' : permission)}
      value={permission && t(granted ? 'on' : 'off')}
      onPress={
        permission === 'undetermined' ? ask : permission === 'denied' ? openSettings : undefined
      }
    />
  );
}

function pushStatus({ signedIn, pushRoute }: Account): StringKey<'account'> {
  if (!signedIn) return 'pushNeedsAccount';
  if (!pushRoute) return 'pushUnknown';
  if (pushRoute.sender === 'local') return 'pushLocal';
  return Platform.OS === 'ios' ? 'pushIphone' : 'pushNtfy';
}

/** Android's ntfy app subscribes to a link of its own scheme, which means HTTPS unless told. */
const forNtfyApp = (url: string) =>
  url.replace(/^https?/, 'ntfy') + (url.startsWith('http:') ? '?secure=false' : '');

export function NotificationRows() {
  const t = useStrings('account');
  const toast = useToast();
  const account = useAppSelector(selectAccount);
  const status = pushStatus(account);
  const link = status === 'pushNtfy' ? account.pushRoute?.subscribeUrl : undefined;

  const subscribe = (url: string) =>
    Linking.openURL(Platform.OS === 'android' ? forNtfyApp(url) : url).catch(() =>
      toast({ tone: 'caution', message: t('ntfyMissing') }),
    );
  const copy = async (url: string) => {
    if (await setStringAsync(url)) toast({ message: t('copied') });
  };

  return (
    <RowGroup>
      <PermissionRow />
      <Row icon={Send} tone={link ? 'brand' : 'quiet'} title={t('closedApp')} hint={t(status)} />
      {!!link && (
        <Row icon={ExternalLink} title={t('subscribe')} onPress={() => void subscribe(link)} />
      )}
      {!!link && (
        <Row
          icon={Copy}
          title={t('copyLink')}
          hint={link}
          chevron={false}
          onPress={() => void copy(link)}
        />
      )}
    </RowGroup>
  );
}
