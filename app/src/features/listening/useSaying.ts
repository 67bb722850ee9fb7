import type { SayOptions } from '@stock-voice-alert/core/listening';
import type { Tongue } from '@stock-voice-alert/core/model';
import { tongueOf } from '@stock-voice-alert/core/phrasing';
import { useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../preferences/preferencesSlice';
import { useListener, useListenerView } from './hooks';

/** What the chosen voice words its sentences in. */
export const useTongue = (): Tongue =>
  useAppSelector((state) => tongueOf(state.settings.broadcast.voiceId, selectLanguage(state)));

/** For a button that plays these sentences, and stops them while they sound. */
export function useSaying(texts: readonly string[], options?: SayOptions) {
  const listener = useListener();
  // A live sample's words can change while the earlier ones still sound.
  const [asked, setAsked] = useState<readonly string[]>([]);
  const sounding = useListenerView(({ sentence }) =>
    sentence?.source === 'request' && asked.includes(sentence.text) ? sentence.text : undefined,
  );
  function toggle() {
    const next = sounding ? [] : texts;
    setAsked(next);
    listener.say(next, options);
  }
  return { sounding, toggle };
}
