import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useUnsentScanCount } from './useScanQueue';
import { createErrorResponse } from '../../../test-support/fakeApi';
import { renderScanScreen, storeUnsentScan } from '../../../test-support/renderScanScreen';
import { AMY, createScanPlan, createScanSummary } from '../../../test-support/scanFixtures';
import { PLAN_QUERY_KEY } from '../plan/queries';

let routes;

function UnsentCount() {
  return <Text>{`${useUnsentScanCount()} unsent`}</Text>;
}

// The default is shorter than the first retry delay.
function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startWithScan(scanFields) {
  await storeUnsentScan(scanFields);
  const { queryClient } = renderScanScreen(UnsentCount, { routes });
  await advanceTime();
  return queryClient;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  routes = {
    'GET /plan': createScanPlan(0),
    'GET /children': [AMY],
    'POST /scans': jest.fn(() => createScanSummary({ status: 'processing' })),
  };
});

test('sends on reconnect', async () => {
  onlineManager.setOnline(false);
  await startWithScan();
  expect(screen.getByText('1 unsent')).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  await advanceTime();

  expect(screen.getByText('0 unsent')).toBeOnTheScreen();
});

test('sends on return to the foreground', async () => {
  routes['POST /scans'].mockReturnValueOnce(createErrorResponse(503, 'service_unavailable'));
  await startWithScan();

  act(() => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));
  await advanceTime();

  expect(screen.getByText('0 unsent')).toBeOnTheScreen();
});

test.each([
  ['no scans are left', {}],
  [
    'the child is archived',
    { 'GET /plan': createScanPlan(5), 'GET /children': [{ ...AMY, archived: true }] },
  ],
])('holds a blocked scan while %s', async (_, routeOverrides) => {
  Object.assign(routes, routeOverrides);
  await startWithScan({ status: 'blocked' });

  await advanceTime(120_000);

  expect(routes['POST /scans']).not.toHaveBeenCalled();
});

test('sends a blocked scan after an upgrade', async () => {
  const queryClient = await startWithScan({ status: 'blocked' });

  queryClient.setQueryData(PLAN_QUERY_KEY, createScanPlan(5));

  expect(await screen.findByText('0 unsent')).toBeOnTheScreen();
});

test('sends a blocked scan within a minute of the monthly reset', async () => {
  await startWithScan({ status: 'blocked' });

  routes['GET /plan'] = createScanPlan(10);
  await advanceTime(60_000);

  expect(await screen.findByText('0 unsent')).toBeOnTheScreen();
});

test('removes the scan of a deleted child', async () => {
  await startWithScan({ status: 'blocked', childId: 'deleted-child' });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('keeps every scan while the children fail to load', async () => {
  delete routes['GET /children'];

  await startWithScan({ status: 'blocked' });

  expect(screen.getByText('1 unsent')).toBeOnTheScreen();
});
