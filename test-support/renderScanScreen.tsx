import { useEffect } from 'react';
import { Text } from 'react-native';

import { ActiveChildContext } from '@/services/children/activeChild';
import { ScanQueueRunner } from '@/services/scanQueue/ScanQueueRunner';
import { ScanStorage } from '@/services/scanQueue/ScanStorage';

import { renderScreen } from './render';
import { AMY, createMemoryFileStore } from './scanFixtures';

function RouteName({ route }) {
  return <Text>{`${route.name} screen`}</Text>;
}

/** Stores an unsent scan with id "scan-1", as an earlier run of the app would have left it. */
export function storeUnsentScan(overrides = {}) {
  return new ScanStorage('account-1', createMemoryFileStore()).saveScan({
    id: 'scan-1',
    childId: AMY.id,
    subject: 'maths',
    pageCount: 1,
    createdAt: '2020-01-08T09:30:00Z',
    status: 'queued',
    retryCount: 0,
    errorCode: null,
    ...overrides,
  });
}

/** Runs the upload queue, and gives the screen under test a route to go back to. */
function RootScreen({ navigation, route }) {
  useEffect(() => navigation.navigate('ScanScreen', route.params), [navigation, route.params]);
  return <ScanQueueRunner />;
}

/** Renders a child's screen with the upload queue running. Another route shows as "<name> screen". */
export function renderScanScreen(Screen, { child = AMY, ...options } = {}) {
  function ScanScreen(props) {
    return (
      <ActiveChildContext value={child}>
        <Screen {...props} />
      </ActiveChildContext>
    );
  }
  const otherScreens = {
    ScanScreen,
    Capture: RouteName,
    Processing: RouteName,
    Result: RouteName,
    Paywall: RouteName,
    Worksheet: RouteName,
  };
  return renderScreen(RootScreen, { otherScreens, services: { files: createMemoryFileStore() }, ...options });
}
