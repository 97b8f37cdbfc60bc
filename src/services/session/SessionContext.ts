import { createContext, use } from 'react';

import type { Session } from './sessionStore';

/** Provided around the signed-in screens, which unmount before the session changes. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a signed-in SessionContext');
  }
  return session;
}
