import { uploadScan } from './uploadScan';
import { createTestServices } from '../../../test-support/render';
import { createApiClient } from '../api/client';
import { useSessionStore } from '../session/sessionStore';

const UPLOAD = {
  accountId: 'account-1',
  scan: { id: 'scan-1', childId: 'child-1', subject: 'maths' },
  pages: [],
};

function createServices(fetch) {
  const services = createTestServices({}, { fetch });
  return { ...services, api: createApiClient(services) };
}

test('sends nothing under the token of another account', async () => {
  useSessionStore.setState({ session: { token: 'token-2', accountId: 'account-2' } });
  const fetch = jest.fn();

  await expect(uploadScan(createServices(fetch), UPLOAD)).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(fetch).not.toHaveBeenCalled();
});

test('times out after 60 seconds', async () => {
  jest.useFakeTimers();
  useSessionStore.setState({ session: { token: 'token-1', accountId: 'account-1' } });
  const stalledFetch = (_request, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const onError = jest.fn();
  uploadScan(createServices(stalledFetch), UPLOAD).catch(onError);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
});
