import type { Language, VoiceId, VoiceInfo } from '@stock-voice-alert/core/model';
import { bestVoice, loadDeviceVoices } from '../../lib/speech/deviceVoice';
import { fetchVoices } from '../../lib/speech/onlineVoice';
import type { AppThunk } from '../../store/store';
import { selectLanguage } from '../preferences/preferencesSlice';
import { changeBroadcast } from '../settings/settingsSlice';

/** A neural voice, else the device's, else the clearest built-in one. Only the device speaks English. */
export function voiceAtHand(online: VoiceInfo[], onDevice: boolean, language: Language): VoiceId {
  if (onDevice && language === 'en') return 'device';
  const own = language === 'zh-Hant' ? 'taiwanese' : 'mandarin';
  const mandarins = online
    .filter(({ id }) => id !== 'cantonese')
    .sort((a, b) => Number(b.id === own) - Number(a.id === own));
  const by = (engine: VoiceInfo['engine']) => mandarins.find((each) => each.engine === engine)?.id;
  return by('neural') ?? (onDevice ? 'device' : (by('recordings') ?? own));
}

export const chooseFirstVoice = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().preferences.voiceChosen) return;
  const [online, installed] = await Promise.all([
    fetchVoices().catch(() => undefined),
    loadDeviceVoices(),
  ]);
  // Without an answer, the next connection asks again.
  if (!online || getState().preferences.voiceChosen) return;
  const language = selectLanguage(getState());
  const onDevice = bestVoice(installed, language) !== undefined;
  dispatch(changeBroadcast({ voiceId: voiceAtHand(online, onDevice, language) }));
};
