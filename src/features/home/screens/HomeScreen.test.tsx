import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useInterruptedActionStore } from '@/services/plan/useOpenPaywall';

import { HomeScreen } from './HomeScreen';
import { renderScanScreen, storeUnsentScan } from '../../../../test-support/renderScanScreen';
import { AMY, createScanPlan, createScanSummary } from '../../../../test-support/scanFixtures';

function renderHome({ plan = createScanPlan(10), scans = [], child } = {}) {
  const routes = { 'GET /plan': plan, 'GET /children/child-1/scans': { scans, nextCursor: null } };
  renderScanScreen(HomeScreen, { routes, child });
}

function pressSnap() {
  fireEvent.press(screen.getByRole('button', { name: 'Snap homework' }));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});

test('Snap with no scans left opens the paywall, and the camera only after an upgrade', async () => {
  renderHome({ plan: createScanPlan(0) });
  await screen.findByText('No scans left until 1 Feb 2099');

  pressSnap();
  expect(screen.getByText('Paywall screen')).toBeOnTheScreen();
  expect(screen.queryByText('Capture screen')).toBeNull();

  act(() => useInterruptedActionStore.getState().resumeAction());
  expect(screen.getByText('Capture screen')).toBeOnTheScreen();
});

test('Snap opens the camera when a used-up plan is past its reset date', async () => {
  renderHome({ plan: createScanPlan(0, { resetsAt: '2020-01-31T16:00:00Z' }) });
  await screen.findByText('10 scans left this month');

  pressSnap();

  expect(screen.getByText('Capture screen')).toBeOnTheScreen();
});

test('Snap opens the camera offline with no cached plan', async () => {
  onlineManager.setOnline(false);
  renderHome();

  pressSnap();

  expect(await screen.findByText('Capture screen')).toBeOnTheScreen();
});

test('an archived child sees past work and no Snap button', async () => {
  renderHome({ child: { ...AMY, archived: true }, scans: [createScanSummary()] });

  expect(await screen.findByTestId('scan-row')).toBeOnTheScreen();
  expect(screen.queryByText('Snap homework')).toBeNull();
});

test.each([
  ['All correct', { verdictCounts: { correct: 6 } }],
  ['2 to fix', { verdictCounts: { correct: 8, incorrect: 2 } }],
  ['All fixed', { verdictCounts: { correct: 8, incorrect: 2 }, openMistakeCount: 0 }],
  ['1 to confirm', { verdictCounts: { correct: 5, unsure: 1 } }],
  ['1 not marked', { verdictCounts: { correct: 5, notMarked: 1 } }],
  ['Nothing to mark', {}],
])('a marked row says "%s"', async (expectedOutcome, scanFields) => {
  renderHome({ scans: [createScanSummary(scanFields)] });

  expect(await screen.findByText(`Today · ${expectedOutcome}`)).toBeOnTheScreen();
});

test.each([
  ['row', 'Today · Unreadable'],
  ['quota', '10 scans left this month'],
])('the %s updates when marking ends', async (_element, expectedText) => {
  const scan = createScanSummary({ status: 'processing' });
  const routes = {
    'GET /plan': () => createScanPlan(scan.status === 'processing' ? 9 : 10),
    'GET /children/child-1/scans': { scans: [scan], nextCursor: null },
    'GET /scans/scan-1': scan,
  };
  renderScanScreen(HomeScreen, { routes });
  await screen.findByText('Marking');

  scan.status = 'unreadable';

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['belongs to a sibling', { id: 'scan-2', childId: 'child-2' }],
  ['the server already lists', { id: 'scan-1' }],
])('omits an unsent scan that %s', async (_, scanFields) => {
  await storeUnsentScan(scanFields);
  renderHome({ scans: [createScanSummary({ verdictCounts: { correct: 6 } })] });

  await screen.findByText('6/6');

  expect(screen.getAllByTestId('scan-row')).toHaveLength(1);
});
