import AudioLines from 'lucide-react-native/icons/audio-lines';
import Moon from 'lucide-react-native/icons/moon';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';
import { NotificationRows } from '../../components/account/NotificationRows';
import { Button, EmptyState, Screen } from '../../components/common';
import { Row, RowGroup } from '../../components/design';
import { CheckRow, HearButton } from '../../components/settings/CheckRow';
import { useListener, useListenerView } from '../../features/listening/hooks';
import { useSoundCheck } from '../../features/settings/useSoundCheck';
import { useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function SoundCheckScreen() {
  const t = useStrings('settings');
  const player = useStrings('player');
  const account = useStrings('account');
  const navigation = useAppNavigation();
  const listener = useListener();
  const muted = useListenerView((view) => view.muted);
  const quiet = useListenerView((view) => view.quiet);
  const { server, online, device, onlineVoice, cannotNotify, checkAgain } = useSoundCheck();

  const checking = !server || !online || !device;
  const faults = [
    muted && player('muted'),
    quiet && t('quiet'),
    !server?.well && t('server'),
    !online?.well && t('onlineVoice'),
    !device?.well && t('device'),
    cannotNotify && account('permission'),
  ].filter(Boolean);

  return (
    <Screen
      title={t('soundCheck')}
      footer={<Button label={t('checkAgain')} busy={checking} onPress={checkAgain} />}
    >
      <View aria-live="polite">
        {checking ? (
          <EmptyState
            icon={Stethoscope}
            tone="quiet"
            title={t('checking')}
            message={t('soundCheckHint')}
          />
        ) : faults.length > 0 ? (
          <EmptyState
            icon={TriangleAlert}
            tone="caution"
            title={t('faults', { count: faults.length })}
            message={faults.join(' · ')}
          />
        ) : (
          <EmptyState icon={AudioLines} title={t('allWell')} message={t('allWellHint')} />
        )}
      </View>
      <RowGroup>
        {muted && (
          <Row
            icon={VolumeX}
            tone="caution"
            title={player('muted')}
            hint={t('quietNowHint')}
            value={player('unmute')}
            onPress={() => listener.setMuted(false)}
          />
        )}
        {quiet && (
          <Row
            icon={Moon}
            tone="caution"
            title={t('quietNow')}
            hint={t('quietNowHint')}
            onPress={() => navigation.popTo('BroadcastSettings')}
          />
        )}
        <CheckRow
          title={t('server')}
          finding={server}
          onPress={server?.well === false ? () => navigation.navigate('Account') : undefined}
        />
        <CheckRow
          title={t('onlineVoice')}
          finding={online}
          controls={<HearButton voice={onlineVoice} name={t('onlineVoice')} />}
        />
        <CheckRow
          title={t('device')}
          finding={device}
          controls={<HearButton voice="device" name={t('device')} />}
        />
      </RowGroup>
      <NotificationRows />
    </Screen>
  );
}
