import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/design-system';
import { startNetworkMonitoring } from '@/services/network/network';
import { limitImageCache } from '@/services/offline/imageCache';
import { restoreSession } from '@/services/session/sessionStore';
import { resumeErasure } from '@/services/session/signOut';
import { usePreferencesStore } from '@/services/storage/preferencesStore';
import type { Services } from '@/services/types';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the preferences and the session have loaded or failed. */
export function useIsAppReady(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startNetworkMonitoring();
    limitImageCache();
    Promise.all([
      usePreferencesStore.persist.rehydrate(),
      restoreSession(services.secureStorage),
      resumeErasure(services),
    ])
      .catch(services.crashReporter.reportError)
      .finally(() => setIsStateRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
