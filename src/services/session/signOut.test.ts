import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { sendPendingRevocations } from './revocation';
import { startSession, useSessionStore } from './sessionStore';
import { resumeErasure, signOut } from './signOut';
import { createErrorResponse } from '../../../test-support/fakeApi';
import { createMemoryFileStore } from '../../../test-support/memoryFileStore';
import { createTestServices } from '../../../test-support/render';
import { readLocalPin, saveAcceptedPin } from '../parentPin/localPin';

const SESSION = { token: 'token-1', accountId: 'account-1' };

async function signIn(routes = { 'POST /auth/sign-out': {} }) {
  const files = createMemoryFileStore(['account-1/scans/1/0.jpg', 'account-2/scans/2/0.jpg']);
  const services = createTestServices(routes, { files });
  await startSession(services.secureStorage, SESSION);
  return services;
}

function listSentTokens(services) {
  return services.fetch.mock.calls.map(([request]) => request.headers.get('Authorization'));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(Image, 'clearMemoryCache').mockReset().mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockReset().mockResolvedValue(true);
});

test('only the account’s own storage keys are erased', async () => {
  await AsyncStorage.setItem('leklek.account-1.scanQueue.v1.1', '{}');
  await AsyncStorage.setItem('leklek.account-2.scanQueue.v1.2', '{}');

  await signOut(await signIn(), SESSION);

  expect(await AsyncStorage.getAllKeys()).toEqual(['leklek.account-2.scanQueue.v1.2', 'leklek.preferences']);
});

test('only the account’s own files are erased', async () => {
  const services = await signIn();

  await signOut(services, SESSION);

  expect(services.files.listPaths()).toEqual(['account-2/scans/2/0.jpg']);
});

test('cached images and temporary photos are erased', async () => {
  const services = await signIn();

  await signOut(services, SESSION);

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(services.files.deleteTemporaryPhotos).toHaveBeenCalled();
});

test('the PIN hash is erased even when a file cannot be', async () => {
  const services = await signIn();
  await saveAcceptedPin(services.secureStorage, 'account-1', '2468');
  services.files.deleteDirectory = () => Promise.reject(new Error('directory is busy'));

  await signOut(services, SESSION);

  expect((await readLocalPin(services.secureStorage, 'account-1')).saltedHash).toBeNull();
});

test('a full disk does not prevent the erasure', async () => {
  const services = await signIn();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await signOut(services, SESSION);

  expect(services.files.listPaths('account-1')).toEqual([]);
});

test('an interrupted erasure finishes at the next launch', async () => {
  const services = await signIn();
  await new Promise((notifyInterrupted) => {
    const deleteDirectory = () => new Promise(() => notifyInterrupted());
    void signOut({ ...services, files: { ...services.files, deleteDirectory } }, SESSION);
  });

  await resumeErasure(services);

  expect(services.files.listPaths('account-1')).toEqual([]);
});

test('the session ends without a connection', async () => {
  await signOut(await signIn({}), SESSION);

  expect(useSessionStore.getState().session).toBeNull();
});

test.each([
  ['a server error', createErrorResponse(500, 'internal_error'), 2],
  ['a token that was already revoked', createErrorResponse(401, 'unauthenticated'), 1],
  ['success', {}, 1],
])('the revocation is repeated only if needed after %s', async (_, response, expectedCount) => {
  const services = await signIn({ 'POST /auth/sign-out': response });
  await signOut(services, SESSION);
  await startSession(services.secureStorage, { token: 'token-2', accountId: 'account-2' });

  await sendPendingRevocations(services);

  expect(listSentTokens(services)).toEqual(Array(expectedCount).fill('Bearer token-1'));
});
