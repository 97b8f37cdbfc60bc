import AsyncStorage from '@react-native-async-storage/async-storage';

import { eraseAllData } from './localData';
import { queueRevocation, sendPendingRevocations } from './revocation';
import { useSession } from './SessionContext';
import { endSession, type Session } from './sessionStore';
import { useServices } from '../ServicesProvider';
import type { Services } from '../types';

// Holds the account's id while its data is being erased.
const PENDING_ERASURE_KEY = 'leklek.pendingErasure';

/** Ends the session first, so that nothing writes while its data is erased. It needs no connection. */
export async function signOut(services: Services, { accountId, token }: Session): Promise<void> {
  // A full disk must not prevent the erasure.
  await Promise.all([
    endSession(services.secureStorage),
    AsyncStorage.setItem(PENDING_ERASURE_KEY, accountId),
    queueRevocation(services, token),
  ]).catch(services.crashReporter.reportError);
  await completeErasure(services, accountId);
  await sendPendingRevocations(services);
}

/** Finishes a sign-out that the app's termination interrupted. */
export async function resumeErasure(services: Services): Promise<void> {
  const accountId = await AsyncStorage.getItem(PENDING_ERASURE_KEY);
  if (accountId) {
    await completeErasure(services, accountId);
  }
}

async function completeErasure(services: Services, accountId: string): Promise<void> {
  await eraseAllData(services, accountId);
  await AsyncStorage.removeItem(PENDING_ERASURE_KEY);
}

export function useSignOut(): () => void {
  const services = useServices();
  const session = useSession();
  return () => void signOut(services, session).catch(services.crashReporter.reportError);
}
