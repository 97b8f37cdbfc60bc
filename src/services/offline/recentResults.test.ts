import { QueryClient } from '@tanstack/react-query';

import { saveRecentResults } from './recentResults';
import { createErrorResponse } from '../../../test-support/fakeApi';
import { createMemoryFileStore } from '../../../test-support/memoryFileStore';
import { createTestServices } from '../../../test-support/render';
import { createApiClient } from '../api/client';
import { CHILDREN_QUERY_KEY, getChildWorkKey } from '../children/queries';

function createHistory(statuses, routeOverrides = {}) {
  const scans = statuses.map((status, index) => ({ id: `scan${index}`, status, pages: [{}] }));
  const routes = scans.flatMap((scan) => [
    [`GET /scans/${scan.id}`, scan],
    [`GET /scans/${scan.id}/pages/0/image`, new Response('jpeg')],
  ]);
  const services = createTestServices({ ...Object.fromEntries(routes), ...routeOverrides });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(CHILDREN_QUERY_KEY, [{ id: 'amy' }]);
  queryClient.setQueryData([...getChildWorkKey('amy'), 'history'], { pages: [{ scans }] });
  const abortController = new AbortController();
  const files = createMemoryFileStore();
  const context = {
    api: createApiClient(services),
    files,
    accountId: 'account',
    signal: abortController.signal,
  };
  return {
    files,
    fetch: services.fetch,
    queryClient,
    abortController,
    saveResults: () => saveRecentResults(context, queryClient),
  };
}

test('only a child’s ten newest results are saved', async () => {
  const { files, saveResults } = createHistory(Array(12).fill('marked'));

  await saveResults();

  expect(files.listPaths()).toEqual(
    Array.from({ length: 10 }, (_, index) => `account/pages/scan${index}-0.jpg`),
  );
});

test('a page is not saved while marking may still rotate it', async () => {
  const { files, saveResults } = createHistory(['processing']);

  await saveResults();

  expect(files.listPaths()).toEqual([]);
});

test('a saved result is not downloaded again', async () => {
  const { fetch, saveResults } = createHistory(['marked']);
  await saveResults();
  fetch.mockClear();

  await saveResults();

  expect(fetch).not.toHaveBeenCalled();
});

test('a deleted child’s pages are deleted', async () => {
  const { files, queryClient, saveResults } = createHistory(['marked']);
  await saveResults();
  queryClient.setQueryData(CHILDREN_QUERY_KEY, []);

  await saveResults();

  expect(files.listPaths()).toEqual([]);
});

test('a scan that another phone deleted does not hold up the others', async () => {
  const { files, saveResults } = createHistory(['marked', 'marked'], {
    'GET /scans/scan0/pages/0/image': createErrorResponse(404, 'not_found'),
  });

  await saveResults();

  expect(files.listPaths()).toEqual(['account/pages/scan1-0.jpg']);
});

test('a page that arrives after sign-out is not written', async () => {
  const { files, abortController, saveResults } = createHistory(['marked']);

  const pendingSave = saveResults();
  abortController.abort();
  await pendingSave;

  expect(files.listPaths()).toEqual([]);
});
