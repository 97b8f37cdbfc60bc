// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { zhHant } from './locales/zh-Hant';
import { usePreferencesStore } from '../storage/preferencesStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: usePreferencesStore.getState().locale,
  fallbackLng: 'en',
  resources: { en: { translation: en }, 'zh-Hant': { translation: zhHant } },
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
  initAsync: false,
});

usePreferencesStore.subscribe(({ locale }) => {
  if (locale !== i18next.language) {
    void i18next.changeLanguage(locale);
  }
});
