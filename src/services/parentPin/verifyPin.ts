import { type LocalPin, matchesLocalPin, readLocalPin, saveAcceptedPin, writeLocalPin } from './localPin';
import { ApiError } from '../api/ApiError';
import { createTimedFetch, unwrapResponse } from '../api/client';
import type { AppServices } from '../ServicesProvider';

// The server's limits, repeated because it cannot count offline attempts.
const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MINUTES = [1, 5, 15, 60];
const MAX_LOCKOUT_MINUTES = 24 * 60;
// On a weak signal, the parent waits this long before the phone's hash decides.
const VERIFY_TIMEOUT_MS = 5_000;

export type PinVerdict =
  | { status: 'correct' }
  | { status: 'incorrect'; remainingAttempts: number }
  | { status: 'locked'; lockedUntilMs: number }
  /** The server is unreachable and this phone has no hash to compare with. */
  | { status: 'unverifiable' };

async function fetchServerVerdict(services: AppServices, pin: string): Promise<PinVerdict> {
  const fetch = createTimedFetch(services.fetch, VERIFY_TIMEOUT_MS);
  try {
    await unwrapResponse(services.api.POST('/parent-pin/verify', { body: { pin }, fetch }));
    return { status: 'correct' };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code === 'pin_incorrect') {
      return { status: 'incorrect', remainingAttempts: Number(error.details.remainingAttempts) };
    }
    if (error.code === 'pin_locked') {
      return { status: 'locked', lockedUntilMs: Date.now() + Number(error.details.retryAfterSeconds) * 1000 };
    }
    if (error.isRetryable) {
      return { status: 'unverifiable' };
    }
    throw error;
  }
}

/** Counts one failure, and adopts the server's count or lockout where that is stricter. */
function addFailure(localPin: LocalPin, serverVerdict: PinVerdict): LocalPin {
  if (serverVerdict.status === 'locked') {
    const failureCount = Math.max(localPin.failureCount + 1, MAX_ATTEMPT_COUNT);
    return { ...localPin, failureCount, lockedUntilMs: serverVerdict.lockedUntilMs };
  }
  const serverCount =
    serverVerdict.status === 'incorrect' ? MAX_ATTEMPT_COUNT - serverVerdict.remainingAttempts : 0;
  const failureCount = Math.max(localPin.failureCount + 1, serverCount);
  if (failureCount < MAX_ATTEMPT_COUNT) {
    return { ...localPin, failureCount };
  }
  const lockoutMinutes = LOCKOUT_MINUTES[failureCount - MAX_ATTEMPT_COUNT] ?? MAX_LOCKOUT_MINUTES;
  return { ...localPin, failureCount, lockedUntilMs: Date.now() + lockoutMinutes * 60_000 };
}

function getFailureVerdict({ failureCount, lockedUntilMs }: LocalPin): PinVerdict {
  return failureCount < MAX_ATTEMPT_COUNT
    ? { status: 'incorrect', remainingAttempts: MAX_ATTEMPT_COUNT - failureCount }
    : { status: 'locked', lockedUntilMs };
}

/** Checks `pin` with the server, or with the phone's hash when the server is unreachable. */
export async function verifyPin(services: AppServices, accountId: string, pin: string): Promise<PinVerdict> {
  const { secureStorage } = services;
  const localPin = await readLocalPin(secureStorage, accountId);
  if (localPin.lockedUntilMs > Date.now()) {
    return getFailureVerdict(localPin);
  }
  const serverVerdict = await fetchServerVerdict(services, pin);
  const isOffline = serverVerdict.status === 'unverifiable';
  if (isOffline && localPin.saltedHash === null) {
    return serverVerdict;
  }
  const isLocalMatch = await matchesLocalPin(localPin, pin);
  if (isOffline ? isLocalMatch : serverVerdict.status === 'correct') {
    await saveAcceptedPin(secureStorage, accountId, pin);
    return { status: 'correct' };
  }
  // A local match that the server refused may have been changed on another phone.
  const failedPin = {
    ...addFailure(localPin, serverVerdict),
    saltedHash: isLocalMatch ? null : localPin.saltedHash,
  };
  await writeLocalPin(secureStorage, accountId, failedPin);
  return getFailureVerdict(failedPin);
}
