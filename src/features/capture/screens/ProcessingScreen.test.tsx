import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProcessingScreen } from './ProcessingScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { renderScanScreen, storeUnsentScan } from '../../../../test-support/renderScanScreen';
import { createScanSummary } from '../../../../test-support/scanFixtures';

function renderProcessing(routes = {}) {
  renderScanScreen(ProcessingScreen, { routes, params: { scanId: 'scan-1' } });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});

test('opens the result when marking ends', async () => {
  const scan = createScanSummary({ status: 'processing' });
  renderProcessing({ 'GET /scans/scan-1': scan });
  await screen.findByText('Marking…');

  scan.status = 'marked';

  expect(await screen.findByText('Result screen')).toBeOnTheScreen();
});

test('an unreadable scan leads back to the camera', async () => {
  renderProcessing({ 'GET /scans/scan-1': createScanSummary({ status: 'unreadable' }) });

  await pressButton('Retake');

  expect(await screen.findByText('Capture screen')).toBeOnTheScreen();
});

test.each([
  ['Result screen', createScanSummary()],
  ['Paywall screen', createErrorResponse(429, 'quota_exceeded')],
  ['Leklek is busy right now. Try again in a moment.', createErrorResponse(503, 'service_unavailable')],
])('retrying failed marking can lead to "%s"', async (expectedText, retryResponse) => {
  renderProcessing({
    'GET /scans/scan-1': createScanSummary({ status: 'failed' }),
    'POST /scans/scan-1/retry': retryResponse,
  });

  await pressButton('Try again');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a plain-text 413 names the size limit', async () => {
  await storeUnsentScan();

  renderProcessing({ 'POST /scans': new Response('Content Too Large', { status: 413 }) });

  expect(await screen.findByText(/over the 10 MB limit/)).toBeOnTheScreen();
});

test('an upload that the quota refuses opens the paywall', async () => {
  let respond;
  await storeUnsentScan();
  renderProcessing({ 'POST /scans': () => new Promise((resolve) => (respond = resolve)) });
  await screen.findByText('Sending…');

  respond(createErrorResponse(429, 'quota_exceeded'));

  expect(await screen.findByText('Paywall screen')).toBeOnTheScreen();
});

test.each([
  ['quota_exceeded', 'No scans left'],
  ['child_archived', 'Marking is paused'],
])('a scan blocked earlier by %s says why, without the paywall', async (errorCode, expectedTitle) => {
  await storeUnsentScan({ status: 'blocked', errorCode });

  renderProcessing();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Paywall screen')).toBeNull();
});

test('discards a queued scan only after confirmation', async () => {
  onlineManager.setOnline(false);
  await storeUnsentScan();
  renderProcessing();

  await pressButton('Discard this homework');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);

  await pressButton('Discard');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
