import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { MAX_CACHE_BYTES } from './cacheLimit';
import { createPersistOptions } from './persistence';
import { ApiError } from '../api/ApiError';
import { useSessionStore } from '../session/sessionStore';

// Three bytes per character, so two of these fit and a third does not.
const LARGE_TEXT = '叻'.repeat(MAX_CACHE_BYTES / 8);

function createClient(dataByName = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(dataByName).forEach(([name, data], index) =>
    queryClient.setQueryData([name], data, { updatedAt: index + 1 }),
  );
  return queryClient;
}

function saveCache(queryClient, overrides = {}) {
  return persistQueryClientSave({
    queryClient,
    ...createPersistOptions(queryClient, 'account-1'),
    ...overrides,
  });
}

async function restoreCache(accountId = 'account-1') {
  const queryClient = createClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(queryClient, accountId) });
  return queryClient;
}

function listQueryNames(queryClient) {
  return queryClient
    .getQueriesData({})
    .map(([[name]]) => name)
    .sort();
}

function failRefetch(queryClient, error) {
  return queryClient.prefetchQuery({ queryKey: ['scan'], queryFn: () => Promise.reject(error) });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  useSessionStore.setState({ session: { token: 'token', accountId: 'account-1' } });
});

test('the stored value stays within the limit in bytes', async () => {
  await saveCache(createClient({ first: LARGE_TEXT, second: LARGE_TEXT, third: LARGE_TEXT }));

  expect(Buffer.byteLength(await AsyncStorage.getItem('leklek.account-1.queries'))).toBeLessThan(
    MAX_CACHE_BYTES,
  );
});

test('the least recently fetched query leaves storage and memory', async () => {
  const queryClient = createClient({ first: LARGE_TEXT, second: LARGE_TEXT, third: LARGE_TEXT });

  await saveCache(queryClient);

  expect(listQueryNames(await restoreCache())).toEqual(['second', 'third']);
  expect(listQueryNames(queryClient)).toEqual(['second', 'third']);
});

test('a query that a screen is using stays in memory', async () => {
  const queryClient = createClient({ first: LARGE_TEXT, second: LARGE_TEXT, third: LARGE_TEXT });
  new QueryObserver(queryClient, { queryKey: ['first'], staleTime: Infinity }).subscribe(jest.fn());

  await saveCache(queryClient);

  expect(listQueryNames(queryClient)).toContain('first');
});

test.each(['account', 'children', 'plan'])('%s is kept however old it is', async (name) => {
  await saveCache(createClient({ [name]: LARGE_TEXT, second: LARGE_TEXT, third: LARGE_TEXT }));

  expect(listQueryNames(await restoreCache())).toEqual([name, 'third']);
});

test('a long list keeps its first three pages', async () => {
  await saveCache(createClient({ history: { pages: ['a', 'b', 'c', 'd'], pageParams: [0, 1, 2, 3] } }));

  expect((await restoreCache()).getQueryData(['history'])).toEqual({
    pages: ['a', 'b', 'c'],
    pageParams: [0, 1, 2],
  });
});

test('data outlives a failed refetch, without the error', async () => {
  const queryClient = createClient({ scan: 'marked' });
  await failRefetch(queryClient, new ApiError('network'));

  await saveCache(queryClient);

  expect((await restoreCache()).getQueryState(['scan'])).toMatchObject({ data: 'marked', error: null });
});

test('data that the server has deleted is not stored', async () => {
  const queryClient = createClient({ scan: 'marked' });
  await failRefetch(queryClient, new ApiError('not_found', 404));

  await saveCache(queryClient);

  expect(listQueryNames(await restoreCache())).toEqual([]);
});

test('another build’s cache is discarded', async () => {
  await saveCache(createClient({ plan: 'free' }), { buster: '0.9.0+1' });

  expect(listQueryNames(await restoreCache())).toEqual([]);
});

test('another account starts with an empty cache', async () => {
  await saveCache(createClient({ plan: 'free' }));

  expect(listQueryNames(await restoreCache('account-2'))).toEqual([]);
});

test('a write that is pending at sign-out is dropped', async () => {
  const pendingWrite = saveCache(createClient({ plan: 'free' }));

  useSessionStore.setState({ session: null });
  await pendingWrite;

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
