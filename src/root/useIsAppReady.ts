import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/design-system';
import { startNetworkMonitoring } from '@/services/network/network';
import { restoreSession } from '@/services/session/sessionStore';
import { usePreferencesStore } from '@/services/storage/preferencesStore';
import type { Services } from '@/services/types';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the preferences and the session have loaded or failed. */
export function useIsAppReady({ secureStorage, crashReporter }: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startNetworkMonitoring();
    Promise.all([usePreferencesStore.persist.rehydrate(), restoreSession(secureStorage)])
      .catch(crashReporter.reportError)
      .finally(() => setIsStateRestored(true));
  }, [secureStorage, crashReporter]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
