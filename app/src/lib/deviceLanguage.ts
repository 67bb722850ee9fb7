import type { Language } from '@stock-voice-alert/core/model';
import { getLocales } from 'expo-localization';

function languageOfTag(tag: string): Language {
  if (!/^(zh|yue)\b/i.test(tag)) return 'en';
  return !/-Hans/i.test(tag) && /^yue|-(Hant|TW|HK|MO)\b/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
}

export const deviceLanguage: Language = languageOfTag(getLocales()[0].languageTag);
