import '@/services/i18n/i18n';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/status/OfflineBanner';
import { childTheme, ScreenBannerContext } from '@/design-system';
import { signInLinking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { deleteStoredCache } from '@/services/query/persistence';
import { QueryProvider } from '@/services/query/QueryProvider';
import { ServicesProvider } from '@/services/ServicesProvider';
import { SessionContext } from '@/services/session/SessionContext';
import { useSessionStore } from '@/services/session/sessionStore';
import { useSessionCleanup } from '@/services/session/useSessionCleanup';
import type { Services } from '@/services/types';

import { ErrorBoundary } from './ErrorBoundary';
import { useIsAppReady } from './useIsAppReady';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: childTheme.colors.background },
};

/** Remounts for each account, so that no query or screen state outlives its session. */
function AccountScope(): ReactElement {
  const session = useSessionStore((state) => state.session);
  const accountId = session?.accountId ?? null;
  return (
    <SessionContext key={accountId} value={session}>
      <QueryProvider accountId={accountId}>
        <NavigationContainer
          theme={NAVIGATION_THEME}
          linking={session ? undefined : signInLinking}
          documentTitle={{ enabled: false }}
        >
          <RootNavigator />
        </NavigationContainer>
      </QueryProvider>
    </SessionContext>
  );
}

/** Cached data that crashed a screen would crash it again. Offline, the cache is all that the app has. */
function discardCacheIfOnline(): void {
  const { session } = useSessionStore.getState();
  if (session && onlineManager.isOnline()) {
    void deleteStoredCache(session.accountId);
  }
}

export function App({ services }: { services: Services }): ReactElement | null {
  useSessionCleanup(services);
  if (!useIsAppReady(services)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary onError={services.crashReporter.reportError} onRestart={discardCacheIfOnline}>
            <ServicesProvider services={services}>
              <ScreenBannerContext value={<OfflineBanner />}>
                <AccountScope />
              </ScreenBannerContext>
            </ServicesProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
