import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { selectQueriesToStore } from './cacheLimit';
import { getErrorCode } from '../api/ApiError';
import { APP_VERSION, BUILD_NUMBER } from '../release';
import { useSessionStore } from '../session/sessionStore';

function getStorageKey(accountId: string | null): string {
  return `leklek.${accountId}.queries`;
}

/** By default one failed refetch would drop a query. A `gcTime` of 0 opts out of storage. */
function isStorable({ state, gcTime }: Query): boolean {
  return state.data !== undefined && gcTime > 0 && getErrorCode(state.error) !== 'not_found';
}

/** Also evicts from memory what does not fit in storage, unless a screen is using it. */
function serializeWithinLimit(queryClient: QueryClient, client: PersistedClient): string {
  const queries = selectQueriesToStore(client.clientState.queries);
  const evictedHashes = new Set(client.clientState.queries.map(({ queryHash }) => queryHash));
  queries.forEach(({ queryHash }) => evictedHashes.delete(queryHash));
  queryClient.removeQueries({
    predicate: (query) => evictedHashes.has(query.queryHash) && query.getObserversCount() === 0,
  });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  queryClient: QueryClient,
  accountId: string | null,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  // Writes are throttled, so one may come due after sign-out has erased the key.
  async function writeWhileSignedIn(key: string, value: string): Promise<void> {
    if (useSessionStore.getState().session?.accountId === accountId) {
      await AsyncStorage.setItem(key, value);
    }
  }

  return {
    persister: createAsyncStoragePersister({
      key: getStorageKey(accountId),
      storage: accountId ? { ...AsyncStorage, setItem: writeWhileSignedIn } : null,
      serialize: (client) => serializeWithinLimit(queryClient, client),
    }),
    // Each build reads only its own cache, because another may expect other response shapes.
    buster: `${APP_VERSION}+${BUILD_NUMBER}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isStorable },
  };
}

export function deleteStoredCache(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}
