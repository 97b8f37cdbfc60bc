import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { ScanStorage } from '@/services/scanQueue/ScanStorage';

import { CaptureScreen } from './CaptureScreen';
import { renderScanScreen, storeUnsentScan } from '../../../../test-support/renderScanScreen';
import { useLastSubjectStore } from '../lastSubjectStore';

let mockPermissionStatus;
let mockCanAskAgain;

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const { createPermissionHook, PermissionStatus } = jest.requireActual('expo');
  const getPermission = async () => ({ status: mockPermissionStatus, canAskAgain: mockCanAskAgain });
  const useCameraPermissions = createPermissionHook({
    getMethod: getPermission,
    requestMethod: getPermission,
  });
  return { CameraView: 'CameraView', PermissionStatus, useCameraPermissions };
});
jest.mock('../preparePage', () => ({
  preparePage: (uri) =>
    uri === 'corrupt' ? Promise.reject(new Error('cannot decode')) : Promise.resolve(uri),
}));

async function renderCapture(params = {}) {
  const { services } = renderScanScreen(CaptureScreen, { params });
  await screen.findByText('Camera access is off');
  return services;
}

function pressControl(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function pickPhotos(uris, fileSize) {
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri, fileSize })) });
  return pressControl('Choose photos');
}

function countPages() {
  return screen.queryAllByLabelText(/^View page/).length;
}

beforeEach(async () => {
  mockPermissionStatus = 'denied';
  mockCanAskAgain = false;
  jest.replaceProperty(Platform, 'OS', 'ios');
  onlineManager.setOnline(false);
  useLastSubjectStore.setState({ subject: 'maths' });
  await AsyncStorage.clear();
});

test('queues the scan for the active child and the chosen subject', async () => {
  const { files } = await renderCapture();
  await pickPhotos(['a', 'b']);
  await pressControl('English');

  await pressControl('Mark it');

  expect(await screen.findByText('Processing screen')).toBeOnTheScreen();
  expect(await new ScanStorage('account-1', files).loadScans()).toMatchObject([
    { childId: 'child-1', subject: 'english', pageCount: 2 },
  ]);
});

test('starts with the last subject', async () => {
  await renderCapture();
  await pressControl('Chinese');
  screen.unmount();

  await renderCapture();

  expect(screen.getByRole('radio', { name: 'Chinese' })).toBeChecked();
});

test('starts with the subject of the worksheet that opened it', async () => {
  await renderCapture({ subject: 'english' });

  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('a retake replaces the rejected scan', async () => {
  await storeUnsentScan({ status: 'rejected', errorCode: 'invalid_image' });
  const { files } = await renderCapture({ retakenScanId: 'scan-1' });
  await pickPhotos(['a']);

  await pressControl('Mark it');

  await screen.findByText('Processing screen');
  expect(await new ScanStorage('account-1', files).loadScans()).toMatchObject([{ status: 'queued' }]);
});

test('leaves a removed page out of the scan', async () => {
  const { files } = await renderCapture();
  await pickPhotos(['a', 'b', 'c']);

  await pressControl('View page 2');
  await pressControl('Remove');
  await pressControl('Mark it');

  await screen.findByText('Processing screen');
  expect([...files.contents.values()]).toEqual(['a', 'c']);
});

test.each([
  [/up to 4 pages/, ['a', 'b', 'c', 'd', 'e'], undefined, 4],
  [/over 10 MB/, ['a'], 10 * 1024 * 1024 + 1, 0],
  [/can’t be opened/, ['corrupt', 'b'], undefined, 1],
])('says %s and keeps the usable photos', async (expectedMessage, uris, fileSize, expectedPageCount) => {
  await renderCapture();

  await pickPhotos(uris, fileSize);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(countPages()).toBe(expectedPageCount);
});

test('cannot submit without a page', async () => {
  await renderCapture();

  expect(screen.getByLabelText('Mark it')).toBeDisabled();
});

test('keeps the pages on screen when they cannot be saved', async () => {
  const { files } = await renderCapture();
  files.copyFile = () => Promise.reject(new Error('disk full'));
  await pickPhotos(['a']);

  await pressControl('Mark it');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(countPages()).toBe(1);
});

test('asks before closing with a photo', async () => {
  await renderCapture();
  await pickPhotos(['a']);

  await pressControl('Close');

  expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
});

test('links to the system settings when permission is denied', async () => {
  const { openSystemSettings } = await renderCapture();

  await pressControl('Open Settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

test('offers the system prompt again when Android allows it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockCanAskAgain = true;

  renderScanScreen(CaptureScreen);

  expect(await screen.findByText('Let’s use the camera')).toBeOnTheScreen();
});

test('starts the camera on return from the settings with permission', async () => {
  await renderCapture();
  focusManager.setFocused(false);

  mockPermissionStatus = 'granted';
  await act(async () => focusManager.setFocused(true));

  expect(screen.getByText('Fit the page in the frame')).toBeOnTheScreen();
});
