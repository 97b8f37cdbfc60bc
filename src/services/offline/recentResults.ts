import type { QueryClient } from '@tanstack/react-query';

import { ignoreDeletedScan, replaceSavedPages, type SaveContext } from './savedPages';
import { unwrapResponse } from '../api/client';
import type { Child } from '../api/types';
import { CHILDREN_QUERY_KEY } from '../children/queries';
import { getCachedHistory, type ScanSummary } from '../history/queries';
import { getScanQueryKey } from '../scans/queries';
import type { Scan } from '../scans/types';

// About a week of one child's homework.
const SAVED_RESULTS_PER_CHILD = 10;

/** The newest marked scans in each child's cached history. */
export function listRecentScans(queryClient: QueryClient): ScanSummary[] {
  const children = queryClient.getQueryData<Child[]>(CHILDREN_QUERY_KEY) ?? [];
  return children.flatMap(({ id }) =>
    getCachedHistory(queryClient, id)
      .filter(({ status }) => status === 'marked')
      .slice(0, SAVED_RESULTS_PER_CHILD),
  );
}

async function cacheScan(
  { api, signal }: SaveContext,
  queryClient: QueryClient,
  scanId: string,
): Promise<void> {
  const params = { path: { scan_id: scanId } };
  queryClient.setQueryData(
    getScanQueryKey(scanId),
    await unwrapResponse(api.GET('/scans/{scan_id}', { params, signal })),
  );
}

/** Fetches whatever the recent results still need in order to open offline. */
export async function saveRecentResults(context: SaveContext, queryClient: QueryClient): Promise<void> {
  const scans = listRecentScans(queryClient);
  await replaceSavedPages(
    context,
    scans.flatMap(({ id, pages }) => pages.map((_, pageIndex) => ({ scanId: id, pageIndex }))),
  );
  for (const { id } of scans) {
    if (queryClient.getQueryData<Scan>(getScanQueryKey(id))?.status !== 'marked') {
      await cacheScan(context, queryClient, id).catch(ignoreDeletedScan);
    }
  }
}
