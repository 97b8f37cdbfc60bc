import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { getChildWorkKey } from '../children/queries';
import { useServices } from '../ServicesProvider';

export type ScanSummary = Schemas['ScanSummary'];

type History = InfiniteData<Schemas['ScanListResponse']>;

function getHistoryQueryKey(childId: string): string[] {
  return [...getChildWorkKey(childId), 'history'];
}

function listScans({ pages }: History): ScanSummary[] {
  return pages.flatMap(({ scans }) => scans);
}

/** A child's scans on the server, newest first. */
export function useHistoryQuery(childId: string): UseInfiniteQueryResult<ScanSummary[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: getHistoryQueryKey(childId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/children/{child_id}/scans', { params: { path: { child_id: childId }, query: { cursor } } }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listScans,
  });
}

export function getCachedHistory(queryClient: QueryClient, childId: string): ScanSummary[] {
  const history = queryClient.getQueryData<History>(getHistoryQueryKey(childId));
  return history ? listScans(history) : [];
}

/** Lists a new scan in the cached history without waiting for a refetch. */
export function addScanToHistory(queryClient: QueryClient, scan: ScanSummary): void {
  queryClient.setQueryData<History>(getHistoryQueryKey(scan.childId), (history) => {
    if (!history || listScans(history).some(({ id }) => id === scan.id)) {
      return history;
    }
    const pages = history.pages.map((page, index) =>
      index === 0 ? { ...page, scans: [scan, ...page.scans] } : page,
    );
    return { ...history, pages };
  });
}
