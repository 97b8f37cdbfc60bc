import { getAuthHeaders } from './sessionStore';
import type { Services } from '../types';

const PENDING_REVOCATIONS_KEY = 'leklek.pendingRevocations';
// Keeps the value under the 2,048 bytes that some keychains accept.
const MAX_PENDING_TOKEN_COUNT = 5;

async function readPendingTokens({ secureStorage }: Services): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(PENDING_REVOCATIONS_KEY)) ?? '[]') as string[];
}

async function updatePendingTokens(
  services: Services,
  update: (tokens: string[]) => string[],
): Promise<void> {
  const tokens = update(await readPendingTokens(services)).slice(-MAX_PENDING_TOKEN_COUNT);
  await services.secureStorage.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(tokens));
}

/** Returns false if the server must be asked again. The API client would send the current session's token. */
async function revokeToken({ apiUrl, fetch }: Services, token: string): Promise<boolean> {
  try {
    const headers = getAuthHeaders({ token });
    const response = await fetch(new Request(`${apiUrl}/auth/sign-out`, { method: 'POST', headers }));
    return response.ok || response.status === 401;
  } catch {
    return false;
  }
}

/** Keeps `token` until the server has revoked it, so that a sign-out made offline still takes effect there. */
export function queueRevocation(services: Services, token: string): Promise<void> {
  return updatePendingTokens(services, (tokens) => [...tokens, token]);
}

export async function sendPendingRevocations(services: Services): Promise<void> {
  for (const token of await readPendingTokens(services)) {
    if (await revokeToken(services, token)) {
      await updatePendingTokens(services, (tokens) =>
        tokens.filter((pendingToken) => pendingToken !== token),
      );
    }
  }
}
