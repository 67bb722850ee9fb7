import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useListener, useListenerView } from '../../features/listening/hooks';
import { recoverStorage } from '../../features/storage/storageActions';
import { selectStorageTrouble } from '../../features/storage/storageSlice';
import { useStrings } from '../../i18n';
import { DEFAULT_SERVER_ADDRESS } from '../../lib/serverAddress';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { Banner } from '../common/Banner';

const StatusBanner = (props: ComponentProps<typeof Banner>) => (
  <Banner live style={{ marginBottom: space.sm }} {...props} />
);

/** Says why prices are not moving. */
export function ConnectionBanner() {
  const t = useStrings('player');
  const common = useStrings('common');
  const listener = useListener();
  const navigation = useAppNavigation();
  const offline = useListenerView((view) => view.link === 'offline');
  const feedStale = useListenerView((view) => view.feedStale);
  const address = useAppSelector((state) => state.preferences.serverAddress);
  if (offline && !(address ?? DEFAULT_SERVER_ADDRESS)) {
    const action = { label: common('account'), onPress: () => navigation.navigate('Account') };
    return (
      <StatusBanner
        icon={WifiOff}
        title={t('noServer')}
        message={t('noServerHint')}
        action={action}
      />
    );
  }
  if (offline) {
    const action = { label: t('retryNow'), onPress: () => listener.retryNow() };
    return (
      <StatusBanner
        icon={WifiOff}
        title={t('offline')}
        message={t('offlineHint')}
        action={action}
      />
    );
  }
  if (!feedStale) return null;
  return <StatusBanner icon={ClockAlert} title={t('feedStale')} message={t('feedStaleHint')} />;
}

export function StorageBanner() {
  const t = useStrings('player');
  const common = useStrings('common');
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(selectStorageTrouble);
  if (!trouble) return null;
  return (
    <StatusBanner
      title={t(trouble)}
      message={t(`${trouble}Hint`)}
      action={{
        label: common(trouble === 'unreadable' ? 'dismiss' : 'retry'),
        onPress: () => void dispatch(recoverStorage()),
      }}
    />
  );
}
