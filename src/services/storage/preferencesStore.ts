import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '../api/types';

interface Preferences {
  locale: Locale;
  activeChildId: string | null;
}

const CHINESE_LANGUAGE_CODES = ['zh', 'yue'];

function getDeviceLocale(): Locale {
  return CHINESE_LANGUAGE_CODES.includes(getLocales()[0].languageCode ?? '') ? 'zh-Hant' : 'en';
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ locale: getDeviceLocale(), activeChildId: null }), {
    name: 'leklek.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // The app hydrates it behind the splash screen.
    skipHydration: true,
  }),
);
