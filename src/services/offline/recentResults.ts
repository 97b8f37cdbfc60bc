import type { QueryClient } from '@tanstack/react-query';

import { replaceSavedPages, type SaveContext } from './savedPages';
import { unwrapResponse } from '../api/client';
import type { Child } from '../api/types';
import { CHILDREN_QUERY_KEY } from '../children/queries';
import { getCachedHistory, type ScanSummary } from '../history/queries';
import { getScanQueryKey } from '../scans/queries';
import type { Scan } from '../scans/types';

// About a week of one child's homework.
export const SAVED_RESULTS_PER_CHILD = 10;

/** The newest marked scans in each child's cached history. */
export function listRecentScans(queryClient: QueryClient): ScanSummary[] {
  const children = queryClient.getQueryData<Child[]>(CHILDREN_QUERY_KEY) ?? [];
  return children.flatMap(({ id }) =>
    getCachedHistory(queryClient, id)
      .filter(({ status }) => status === 'marked')
      .slice(0, SAVED_RESULTS_PER_CHILD),
  );
}

/** Fetches whatever the recent results still need in order to open offline. */
export async function saveRecentResults(context: SaveContext, queryClient: QueryClient): Promise<void> {
  const { api, signal } = context;
  const scans = listRecentScans(queryClient);
  await replaceSavedPages(
    context,
    scans.flatMap(({ id, pages }) => pages.map((_, pageIndex) => ({ scanId: id, pageIndex }))),
  );
  for (const { id } of scans) {
    if (queryClient.getQueryData<Scan>(getScanQueryKey(id))?.status !== 'marked') {
      const scan = await unwrapResponse(
        api.GET('/scans/{scan_id}', { params: { path: { scan_id: id } }, signal }),
      );
      queryClient.setQueryData(getScanQueryKey(id), scan);
    }
  }
}
