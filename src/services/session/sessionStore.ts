import { create } from 'zustand';

import type { SecureStorage } from '../storage/types';

const SESSION_KEY = 'leklek.session';

export interface Session {
  token: string;
  accountId: string;
  /** A deletion request ends every session, so only a sign-in can find one pending. */
  isDeletionPending?: boolean;
}

interface SessionState {
  session: Session | null;
  /** True when the server, not the parent, ended the last session. */
  hasExpired: boolean;
  /** Set when a deletion request ended the last session. */
  deletionCancelDeadline: string | null;
}

const INITIAL_STATE: SessionState = { session: null, hasExpired: false, deletionCancelDeadline: null };

export const useSessionStore = create<SessionState>(() => INITIAL_STATE);

export function getAuthHeaders(session: Pick<Session, 'token'>): { Authorization: string } {
  return { Authorization: `Bearer ${session.token}` };
}

export async function restoreSession(storage: SecureStorage): Promise<void> {
  const storedSession = await storage.getItem(SESSION_KEY);
  useSessionStore.setState({ session: storedSession ? (JSON.parse(storedSession) as Session) : null });
}

export async function startSession(storage: SecureStorage, session: Session): Promise<void> {
  await storage.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ ...INITIAL_STATE, session });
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
