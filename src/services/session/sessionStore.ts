import { create } from 'zustand';

import type { SecureStorage } from '../storage/types';

const SESSION_KEY = 'leklek.session';

export interface Session {
  token: string;
  accountId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the server, not the parent, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getAuthHeaders(session: Session): { Authorization: string } {
  return { Authorization: `Bearer ${session.token}` };
}

export async function restoreSession(storage: SecureStorage): Promise<void> {
  const storedSession = await storage.getItem(SESSION_KEY);
  useSessionStore.setState({ session: storedSession ? (JSON.parse(storedSession) as Session) : null });
}

export async function startSession(storage: SecureStorage, session: Session): Promise<void> {
  await storage.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, hasExpired: false });
}

export async function endSession(storage: SecureStorage): Promise<void> {
  useSessionStore.setState({ session: null });
  await storage.removeItem(SESSION_KEY);
}

/** Returns to sign-in but keeps the account's queued scans, which are sent after the next sign-in. */
export async function expireSession(storage: SecureStorage): Promise<void> {
  useSessionStore.setState({ hasExpired: true });
  await endSession(storage);
}
