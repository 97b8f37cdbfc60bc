import { getAvailableVoicesAsync, type SpeechOptions, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { Locale } from '../api/types';

// In order of preference. Cantonese is zh-HK on iOS and yue-HK in Google's engine.
const VOICE_LANGUAGES: Record<Locale, string[]> = { en: ['en-GB', 'en-US'], 'zh-Hant': ['zh-HK', 'yue-HK'] };

/** Only Android needs a named voice: there expo-speech drops the region, so zh-HK would be Mandarin. */
export async function listSelectableVoices(): Promise<Voice[]> {
  // An engine that cannot list its voices still speaks with its default one.
  return Platform.OS === 'android' ? getAvailableVoicesAsync().catch(() => []) : [];
}

export function getVoiceOptions(voices: Voice[], locale: Locale): Pick<SpeechOptions, 'language' | 'voice'> {
  const languages = VOICE_LANGUAGES[locale];
  const offlineVoices = voices.filter(({ identifier }) => !identifier.endsWith('-network'));
  const [voice] = languages.flatMap((language) =>
    offlineVoices.filter((candidate) => candidate.language === language),
  );
  return { language: languages[0], voice: voice?.identifier };
}
