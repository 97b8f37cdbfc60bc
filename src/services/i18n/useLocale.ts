import type { Locale } from '../api/types';
import { usePreferencesStore } from '../storage/preferencesStore';

export function useLocale(): Locale {
  return usePreferencesStore((preferences) => preferences.locale);
}
