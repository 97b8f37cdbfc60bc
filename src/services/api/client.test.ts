import { createApiClient, createTimedFetch, unwrapResponse } from './client';
import { createErrorResponse } from '../../../test-support/fakeApi';
import { createTestServices } from '../../../test-support/render';
import { useSessionStore } from '../session/sessionStore';

const SESSION = { token: 'token-1', accountId: 'account-1' };
const TOKEN_REJECTION = new Response('', { status: 401, headers: { 'WWW-Authenticate': 'Bearer' } });

function requestPlan(route) {
  return unwrapResponse(createApiClient(createTestServices(route && { 'GET /plan': route })).GET('/plan'));
}

beforeEach(() => useSessionStore.setState({ session: SESSION, hasExpired: false }));

test('sends the session token', async () => {
  await expect(requestPlan((request) => request.headers.get('Authorization'))).resolves.toBe(
    'Bearer token-1',
  );
});

test.each([
  [createErrorResponse(429, 'quota_exceeded'), 'quota_exceeded', false],
  [new Response('Content Too Large', { status: 413 }), 'image_too_large', false],
  [new Response('<html>Bad Gateway</html>', { status: 502 }), 'internal_error', true],
  [undefined, 'network', true],
])('converts failure %# to an ApiError', async (response, code, isRetryable) => {
  await expect(requestPlan(response)).rejects.toMatchObject({ code, isRetryable });
});

test('a rejected token expires the session', async () => {
  await expect(requestPlan(TOKEN_REJECTION)).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
});

test('a late rejection of an earlier token keeps the new session', async () => {
  const newSession = { token: 'token-2', accountId: 'account-2' };
  const request = requestPlan(() => {
    useSessionStore.setState({ session: newSession });
    return TOKEN_REJECTION;
  });
  await expect(request).rejects.toThrow();

  expect(useSessionStore.getState().session).toBe(newSession);
});

test('a lost connection keeps the session', async () => {
  await expect(requestPlan(undefined)).rejects.toThrow();

  expect(useSessionStore.getState().session).toBe(SESSION);
});

test('a request that outlasts the timeout fails as a network error', async () => {
  const hangingFetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(createTimedFetch(hangingFetch, 0)(new Request('http://api.test'))).rejects.toMatchObject({
    code: 'network',
  });
});
