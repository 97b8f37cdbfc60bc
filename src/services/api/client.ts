import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createApiError } from './ApiError';
import type { paths } from './schema';
import { expireSession, getAuthHeaders, useSessionStore } from '../session/sessionStore';
import type { Services } from '../types';

export type ApiClient = Client<paths>;

const DEFAULT_TIMEOUT_MS = 15_000;

/** Returns a fetch that fails with `network` unless the response headers arrive within `timeoutMs`. */
export function createTimedFetch(
  baseFetch: typeof fetch,
  timeoutMs: number,
): (request: Request) => Promise<Response> {
  return async (request) => {
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
    try {
      return await baseFetch(request, {
        signal: AbortSignal.any([request.signal, timeoutController.signal]),
      });
    } catch {
      throw new ApiError('network');
    } finally {
      clearTimeout(timer);
    }
  };
}

export function createApiClient({ apiUrl, fetch, secureStorage }: Services): ApiClient {
  const client = createClient<paths>({ baseUrl: apiUrl, fetch: createTimedFetch(fetch, DEFAULT_TIMEOUT_MS) });
  client.use({
    onRequest({ request }) {
      const { session } = useSessionStore.getState();
      if (session) {
        request.headers.set('Authorization', getAuthHeaders(session).Authorization);
      }
    },
    async onResponse({ request, response }) {
      const { session } = useSessionStore.getState();
      // A wrong sign-in code is a 401 without the challenge header, and a late response may be an earlier session's.
      const isTokenRejected = response.status === 401 && response.headers.has('WWW-Authenticate');
      if (
        isTokenRejected &&
        session &&
        request.headers.get('Authorization') === getAuthHeaders(session).Authorization
      ) {
        await expireSession(secureStorage);
      }
    },
  });
  return client;
}

/** Returns the body of a successful response and throws an ApiError for any other. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw createApiError(response.status, error);
  }
  return data as Data;
}
