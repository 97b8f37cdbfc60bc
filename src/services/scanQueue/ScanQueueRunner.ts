import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useScanQueue, useUnsentScans } from './useScanQueue';
import { CHILDREN_QUERY_KEY, useChildrenQuery } from '../children/queries';
import { PLAN_QUERY_KEY, usePlanQuery } from '../plan/queries';
import { useServices } from '../ServicesProvider';

// Nothing tells this phone about the monthly reset or an upgrade on another phone.
const PLAN_POLL_INTERVAL_MS = 60_000;

function useQueueLifecycle(): void {
  const queue = useScanQueue();
  const { crashReporter } = useServices();

  useEffect(() => {
    queue.start().catch(crashReporter.reportError);
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && queue.resume());
    const unsubscribeFocus = focusManager.subscribe((isInForeground) => isInForeground && queue.resume());
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      queue.stop();
    };
  }, [queue, crashReporter]);
}

function usePlanPollingWhileBlocked(): void {
  const queryClient = useQueryClient();
  const hasBlockedScan = useUnsentScans().some(({ status }) => status === 'blocked');

  useEffect(() => {
    if (!hasBlockedScan) {
      return undefined;
    }
    function refreshPlan(): void {
      void queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: CHILDREN_QUERY_KEY });
    }
    refreshPlan();
    const timer = setInterval(refreshPlan, PLAN_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasBlockedScan, queryClient]);
}

/** Retries an active child's blocked scans each time that the server reports scans left. */
function useBlockedScanRetry(): void {
  const queue = useScanQueue();
  const planQuery = usePlanQuery();
  const childrenQuery = useChildrenQuery();
  // Data from before the refusal would retry the scan in a loop.
  const isUpToDate = [planQuery, childrenQuery].every(
    ({ isSuccess, isFetching }) => isSuccess && !isFetching,
  );
  const hasScansLeft = isUpToDate && planQuery.data?.scans.remaining !== 0;
  const children = childrenQuery.data;

  useEffect(() => {
    if (!hasScansLeft) {
      return;
    }
    for (const scan of queue.scans) {
      const isChildActive = children?.some(({ id, archived }) => id === scan.childId && !archived);
      if (scan.status === 'blocked' && isChildActive) {
        queue.retryScan(scan.id);
      }
    }
  }, [queue, hasScansLeft, planQuery.dataUpdatedAt, children]);
}

/** Deleting a child deletes their photos, the unsent ones too. */
function useDeletedChildCleanup(): void {
  const queue = useScanQueue();
  const scans = useUnsentScans();
  const { data: children, dataUpdatedAt: childrenUpdatedAt } = useChildrenQuery();

  useEffect(() => {
    for (const scan of scans) {
      const isChildMissing = children?.every(({ id }) => id !== scan.childId);
      // A list that is older than the scan may predate the child.
      if (isChildMissing && childrenUpdatedAt > Date.parse(scan.createdAt)) {
        void queue.removeScan(scan.id);
      }
    }
  }, [queue, scans, children, childrenUpdatedAt]);
}

/** Keeps the upload queue running while an account is signed in. */
export function ScanQueueRunner(): null {
  useQueueLifecycle();
  usePlanPollingWhileBlocked();
  useBlockedScanRetry();
  useDeletedChildCleanup();
  return null;
}
