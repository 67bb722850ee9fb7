import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useShownLanguage, useStrings, type Translate } from '../../i18n';
import { serverAddress, type Failure } from '../../lib/api';
import { notifications } from '../../lib/notifications';
import { useListenerView, useNotices } from '../listening/hooks';
import { probeDeviceVoice, probeOnlineVoice, probeServer } from '../listening/probes';
import { useBroadcast } from './hooks';

export interface Finding {
  well: boolean;
  words: string;
}

/** The listener waits this long for a clip. */
const CLIP_PATIENCE_MS = 2000;

function faultOf(t: Translate<'settings'>, { cause, status, message }: Failure): Finding {
  const plain = (['noAddress', 'unreachable', 'timeout', 'badReply'] as const).find(
    (known) => known === cause,
  );
  const words = plain ? t(plain) : `${t('refused', { status: status ?? '' })} ${message ?? ''}`;
  return { well: false, words: words.trim() };
}

/** Undefined while the probe runs. An earlier answer is never shown for a later run. */
function useProbe<T>(key: readonly unknown[], probe: () => Promise<T>): T | undefined {
  const queryKey = ['soundCheck', serverAddress(), ...key];
  const { data, isFetching } = useQuery({ queryKey, queryFn: probe, staleTime: 0, gcTime: 0 });
  return isFetching ? undefined : data;
}

/** Tries the server and both kinds of voice, and words what it finds. */
export function useSoundCheck() {
  const t = useStrings('settings');
  const language = useShownLanguage();
  const [{ voiceId }] = useBroadcast();
  const onlineVoice = voiceId === 'device' ? 'mandarin' : voiceId;
  const feedStale = useListenerView((view) => view.feedStale);
  const [run, setRun] = useState(0);
  const [failedInRun, setFailedInRun] = useState<number>();
  useNotices(({ kind }) => kind === 'deviceVoiceFailed' && setFailedInRun(run));

  const clock = useProbe([run, 'server'], () => probeServer());
  const clip = useProbe([run, onlineVoice], () => probeOnlineVoice(onlineVoice));
  const installed = useProbe([run, language], async () => ({
    name: await probeDeviceVoice(language),
  }));
  // It changes outside the app, in a prompt or in the system's settings.
  const { data: permission } = useQuery({
    queryKey: ['soundCheck', 'permission'],
    queryFn: () => notifications.permission(),
    refetchInterval: 1000,
  });

  function serverFinding(probe: NonNullable<typeof clock>): Finding {
    if (!probe.ok) return faultOf(t, probe.failure);
    return {
      well: !feedStale,
      words: t(feedStale ? 'serverStale' : 'serverWell', { ms: probe.ms }),
    };
  }
  function onlineFinding(probe: NonNullable<typeof clip>): Finding {
    if (!probe.ok) return faultOf(t, probe.failure);
    const well = probe.ms <= CLIP_PATIENCE_MS;
    const values = { voice: t(onlineVoice), ms: probe.ms };
    return { well, words: t(well ? 'onlineWell' : 'onlineSlow', values) };
  }
  function deviceFinding(name: string | undefined): Finding {
    if (!name) return { well: false, words: t('deviceNone') };
    const well = failedInRun !== run;
    return { well, words: t(well ? 'deviceWell' : 'deviceFailed', { name }) };
  }

  return {
    onlineVoice,
    server: clock && serverFinding(clock),
    online: clip && onlineFinding(clip),
    device: installed && deviceFinding(installed.name),
    cannotNotify: permission === 'denied' || permission === 'undetermined',
    checkAgain: () => setRun(run + 1),
  };
}
