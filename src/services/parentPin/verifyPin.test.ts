import { clearLocalPin, readLocalPin, saveAcceptedPin } from './localPin';
import { verifyPin } from './verifyPin';
import { createErrorResponse } from '../../../test-support/fakeApi';
import { createMemoryStorage, createTestServices } from '../../../test-support/render';
import { createApiClient } from '../api/client';

const ACCOUNT_ID = 'account-1';
const PIN = '2468';
const WRONG_PIN = '0000';

let secureStorage;

beforeEach(() => {
  jest.useFakeTimers();
  secureStorage = createMemoryStorage();
});

afterEach(() => jest.useRealTimers());

/** Without `serverResponse`, the server is unreachable. Only the storage outlives a call, as across restarts. */
function submitPin(pin, serverResponse) {
  const routes = serverResponse ? { 'POST /parent-pin/verify': serverResponse } : {};
  const services = createTestServices(routes, { secureStorage });
  return verifyPin({ ...services, api: createApiClient(services) }, ACCOUNT_ID, pin);
}

async function failOffline(attemptCount) {
  await saveAcceptedPin(secureStorage, ACCOUNT_ID, PIN);
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await submitPin(WRONG_PIN);
  }
}

test.each([
  ['unreachable', undefined],
  ['failing', createErrorResponse(503, 'service_unavailable')],
])('a PIN that the server accepted works while the server is %s', async (_, serverResponse) => {
  await submitPin(PIN, {});

  expect(await submitPin(PIN, serverResponse)).toEqual({ status: 'correct' });
});

test('a cleared hash verifies nothing offline', async () => {
  await submitPin(PIN, {});

  await clearLocalPin(secureStorage, ACCOUNT_ID);

  expect(await submitPin(PIN)).toEqual({ status: 'unverifiable' });
});

test('equal PINs have different hashes', async () => {
  await saveAcceptedPin(secureStorage, 'a', PIN);
  await saveAcceptedPin(secureStorage, 'b', PIN);

  const [first, second] = await Promise.all(['a', 'b'].map((id) => readLocalPin(secureStorage, id)));
  expect(first.saltedHash.hash).not.toBe(second.saltedHash.hash);
});

test('an offline lockout refuses the correct PIN', async () => {
  await failOffline(5);

  expect(await submitPin(PIN)).toEqual({ status: 'locked', lockedUntilMs: Date.now() + 60_000 });
});

test('the offline lockout grows with each failure', async () => {
  await failOffline(4);

  const lockoutMinutes = [];
  while (lockoutMinutes.length < 6) {
    const { lockedUntilMs } = await submitPin(WRONG_PIN);
    lockoutMinutes.push((lockedUntilMs - Date.now()) / 60_000);
    jest.setSystemTime(lockedUntilMs);
  }

  expect(lockoutMinutes).toEqual([1, 5, 15, 60, 1440, 1440]);
});

test('the correct PIN resets the failure count', async () => {
  await failOffline(4);
  await submitPin(PIN);

  expect(await submitPin(WRONG_PIN)).toEqual({ status: 'incorrect', remainingAttempts: 4 });
});

test('going offline gives no extra attempts', async () => {
  await saveAcceptedPin(secureStorage, ACCOUNT_ID, PIN);
  await submitPin(WRONG_PIN, createErrorResponse(403, 'pin_incorrect', { remainingAttempts: 2 }));

  expect(await submitPin(WRONG_PIN)).toEqual({ status: 'incorrect', remainingAttempts: 1 });
});

test('the server’s lockout also holds offline', async () => {
  await submitPin(WRONG_PIN, createErrorResponse(423, 'pin_locked', { retryAfterSeconds: 900 }));

  expect(await submitPin(PIN)).toEqual({ status: 'locked', lockedUntilMs: Date.now() + 900_000 });
});

test('a PIN that the server has refused stops working offline', async () => {
  await saveAcceptedPin(secureStorage, ACCOUNT_ID, PIN);

  await submitPin(PIN, createErrorResponse(403, 'pin_incorrect', { remainingAttempts: 4 }));

  expect(await submitPin(PIN)).toEqual({ status: 'unverifiable' });
});
