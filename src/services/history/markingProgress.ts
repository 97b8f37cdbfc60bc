import { type QueryClient, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { addScanToHistory } from './queries';
import { getChildWorkKey } from '../children/queries';
import { PLAN_QUERY_KEY } from '../plan/queries';
import { getScanQueryKey, useScanQuery } from '../scans/queries';
import type { Scan } from '../scans/types';
import { useServices } from '../ServicesProvider';

export async function refreshPlanAndWork(queryClient: QueryClient, childId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY }),
    queryClient.invalidateQueries({ queryKey: getChildWorkKey(childId) }),
  ]);
}

/** Updates the caches with a scan that the server has just accepted for marking. */
export function cacheAcceptedScan(queryClient: QueryClient, scan: Scan): void {
  queryClient.setQueryData(getScanQueryKey(scan.id), scan);
  addScanToHistory(queryClient, scan);
  void refreshPlanAndWork(queryClient, scan.childId);
}

/** Polls a scan, and refreshes the plan and the child's work when its marking has ended. */
export function useMarkingProgress(scanId: string, { enabled = true } = {}): UseQueryResult<Scan> {
  const queryClient = useQueryClient();
  const scanQuery = useScanQuery(scanId, { enabled });
  const { crashReporter } = useServices();
  const { childId, status, failureReason } = scanQuery.data ?? {};

  useEffect(() => {
    if (childId && status !== 'processing') {
      void refreshPlanAndWork(queryClient, childId);
    }
  }, [childId, status, queryClient]);

  useEffect(() => {
    if (status === 'failed' || status === 'unreadable') {
      crashReporter.recordScanFailure(failureReason ?? status);
    }
  }, [status, failureReason, crashReporter]);

  return scanQuery;
}
