import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Scan } from './types';
import { getErrorCode } from '../api/ApiError';
import { unwrapResponse } from '../api/client';
import { getChildWorkKey } from '../children/queries';
import { PLAN_QUERY_KEY } from '../plan/queries';
import { useServices } from '../ServicesProvider';

// How long the server holds a poll open; it must stay below the API client's timeout.
const LONG_POLL_SECONDS = 10;
const POLL_INTERVAL_MS = 100;
// A failing server is not polled at the full rate.
const ERROR_POLL_INTERVAL_MS = 3_000;
// Marking a typed answer may take a model call, which the server allows 60 seconds.
export const MARKING_TIMEOUT_MS = 65_000;

export function getScanQueryKey(scanId: string): string[] {
  return ['scan', scanId];
}

/** A query keeps its cached data after a failure, so check this before showing `data`. */
export function isScanDeleted({ error }: { error: unknown }): boolean {
  return getErrorCode(error) === 'not_found';
}

/** Loads a scan, and long-polls while it is `processing`. */
export function useScanQuery(scanId: string, { enabled = true } = {}): UseQueryResult<Scan> {
  const { api } = useServices();
  return useQuery({
    queryKey: getScanQueryKey(scanId),
    enabled,
    queryFn: ({ client, queryKey, signal }) => {
      // The first request returns at once, so that a screen can show the scan while it is marked.
      const waitSeconds = client.getQueryData(queryKey) ? LONG_POLL_SECONDS : 0;
      const params = { path: { scan_id: scanId }, query: { waitSeconds } };
      return unwrapResponse(api.GET('/scans/{scan_id}', { params, signal }));
    },
    refetchInterval: ({ state }) => {
      if (state.data?.status !== 'processing' || isScanDeleted(state)) {
        return false;
      }
      return state.error ? ERROR_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    },
  });
}

/** Returns a function that caches a scan whose verdicts changed, and refreshes what derives from it. */
export function useCacheUpdatedScan(): (scan: Scan) => void {
  const queryClient = useQueryClient();
  return (scan) => {
    queryClient.setQueryData(getScanQueryKey(scan.id), scan);
    void queryClient.invalidateQueries({ queryKey: getChildWorkKey(scan.childId) });
    void queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY });
  };
}
