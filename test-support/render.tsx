import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import '@/services/i18n/i18n';
import { ServicesProvider } from '@/services/ServicesProvider';
import { SessionContext } from '@/services/session/SessionContext';
import { useSessionStore } from '@/services/session/sessionStore';

import { createFakeFetch } from './fakeApi';

const Stack = createNativeStackNavigator();

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createTestServices(routes = {}, overrides = {}) {
  return {
    apiUrl: 'http://api.test',
    fetch: createFakeFetch(routes),
    secureStorage: createMemoryStorage(),
    crashReporter: { reportError: jest.fn(), recordScanFailure: jest.fn() },
    openSystemSettings: jest.fn(),
    ...overrides,
  };
}

/** Renders one screen inside the app's providers. `otherScreens` maps route names to components. */
export function renderScreen(Screen, options = {}) {
  const { routes, params, otherScreens = {}, session = { token: 'token', accountId: 'account-1' } } = options;
  const services = createTestServices(routes, options.services);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
  useSessionStore.setState({ session, hasExpired: false });
  render(
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>
        <SessionContext value={session}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
              {Object.entries(otherScreens).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </SessionContext>
      </QueryClientProvider>
    </ServicesProvider>,
  );
  return { services, queryClient };
}
