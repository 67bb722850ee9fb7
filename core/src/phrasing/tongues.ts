import { Converter } from 'opencc-js/cn2t';
import type { Label, Language, Tongue, VoiceId } from '../model';

const VOICE_TONGUES = { mandarin: 'zh-Hans', taiwanese: 'zh-Hant', cantonese: 'yue' } as const;

/** The online voices word in their own language; the device voice uses the app's. */
export const tongueOf = (voice: VoiceId, language: Language): Tongue =>
  voice === 'device' ? language : VOICE_TONGUES[voice];

// Built on first use, since loading the dictionary takes a moment. `twp` would change words.
let toTraditional: ((text: string) => string) | undefined;

/** Puts Simplified Chinese into the script that the tongue is written in. */
export function inScript(text: string, tongue: Tongue): string {
  if (tongue === 'zh-Hans' || tongue === 'en') return text;
  toTraditional ??= Converter({ from: 'cn', to: 'tw' });
  // The dictionary gives the formal 臺, where the press and brokers write 台.
  return toTraditional(text).replaceAll('臺', '台');
}

/** A phrase in each tongue. Taiwan's and Cantonese are given, in either script, where they differ. */
export interface Phrase extends Label {
  tw?: string;
  yue?: string;
}

export function worded(phrase: Phrase, tongue: Tongue): string {
  if (tongue === 'en') return phrase.en;
  const own = tongue === 'yue' ? phrase.yue : tongue === 'zh-Hant' ? phrase.tw : undefined;
  return inScript(own ?? phrase.zh, tongue);
}

export const joinClauses = (clauses: readonly string[], tongue: Tongue): string =>
  clauses.join(tongue === 'en' ? ', ' : '，');

export const joinNames = (names: readonly string[], tongue: Tongue): string =>
  names.join(tongue === 'en' ? ', ' : '、');
