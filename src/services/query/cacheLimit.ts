import { type DehydratedState, hashKey, type InfiniteData } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '../account/queries';
import { CHILDREN_QUERY_KEY } from '../children/queries';
import { PLAN_QUERY_KEY } from '../plan/queries';

type StoredQuery = DehydratedState['queries'][number];

// Android cannot read a value over about 2 MB, and the upload queue shares its 6 MB database.
export const MAX_CACHE_BYTES = 1_000_000;
// Keeps one long list from displacing everything else.
const MAX_LIST_PAGE_COUNT = 3;
// Without these the app cannot open offline at all.
const REQUIRED_QUERY_HASHES = [ACCOUNT_QUERY_KEY, CHILDREN_QUERY_KEY, PLAN_QUERY_KEY].map((key) =>
  hashKey(key),
);

function isPagedList(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_LIST_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_LIST_PAGE_COUNT) };
}

/** Drops the last refetch's error as well: JSON cannot restore it, and the data is still good. */
function compactQuery(query: StoredQuery): StoredQuery {
  const data = isPagedList(query.state.data) ? truncatePages(query.state.data) : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function getPriority({ queryHash, state }: StoredQuery): number {
  return REQUIRED_QUERY_HASHES.includes(queryHash) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Returns what fits in `MAX_CACHE_BYTES` of UTF-8: the required queries, then the most recently fetched. */
export function selectQueriesToStore(queries: StoredQuery[]): StoredQuery[] {
  const encoder = new TextEncoder();
  const candidates = queries
    .map(compactQuery)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const selectedQueries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const sizeBytes = encoder.encode(JSON.stringify(query)).length;
    if (sizeBytes <= remainingBytes) {
      selectedQueries.push(query);
      remainingBytes -= sizeBytes;
    }
  }
  return selectedQueries;
}
