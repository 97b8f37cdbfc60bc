// The phone's own record of the PIN, which opens the parent area offline and authorises nothing.
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { SecureStorage } from '../storage/types';

export interface LocalPin {
  /** Null until the server has accepted a PIN on this phone. */
  saltedHash: { salt: string; hash: string } | null;
  failureCount: number;
  lockedUntilMs: number;
}

const EMPTY_LOCAL_PIN: LocalPin = { saltedHash: null, failureCount: 0, lockedUntilMs: 0 };

function getStorageKey(accountId: string): string {
  return `leklek.${accountId}.parentPin`;
}

function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

export async function readLocalPin(storage: SecureStorage, accountId: string): Promise<LocalPin> {
  const storedValue = await storage.getItem(getStorageKey(accountId));
  return storedValue ? (JSON.parse(storedValue) as LocalPin) : EMPTY_LOCAL_PIN;
}

export function writeLocalPin(storage: SecureStorage, accountId: string, localPin: LocalPin): Promise<void> {
  return storage.setItem(getStorageKey(accountId), JSON.stringify(localPin));
}

/** Stores the hash of an accepted `pin` and ends any lockout. */
export async function saveAcceptedPin(storage: SecureStorage, accountId: string, pin: string): Promise<void> {
  const salt = randomUUID();
  const saltedHash = { salt, hash: await hashPin(pin, salt) };
  await writeLocalPin(storage, accountId, { ...EMPTY_LOCAL_PIN, saltedHash });
}

export async function matchesLocalPin({ saltedHash }: LocalPin, pin: string): Promise<boolean> {
  return saltedHash !== null && saltedHash.hash === (await hashPin(pin, saltedHash.salt));
}

/** Call it at sign-out. */
export function clearLocalPin(storage: SecureStorage, accountId: string): Promise<void> {
  return storage.removeItem(getStorageKey(accountId));
}
