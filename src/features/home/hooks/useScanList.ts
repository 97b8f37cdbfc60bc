import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useActiveChild } from '@/services/children/activeChild';
import { type ScanSummary, useHistoryQuery } from '@/services/history/queries';
import type { UnsentScan } from '@/services/scanQueue/types';
import { useUnsentScans } from '@/services/scanQueue/useScanQueue';

export type ListedScan = UnsentScan | ScanSummary;

interface ScanList {
  /** The active child's unsent scans, then those on the server, each newest first. */
  scans: ListedScan[];
  historyQuery: UseInfiniteQueryResult<ScanSummary[]>;
}

export function useScanList(): ScanList {
  const child = useActiveChild();
  const historyQuery = useHistoryQuery(child.id);
  const sentScans = historyQuery.data ?? [];
  // The server may list a scan whose upload response was lost.
  const unsentScans = useUnsentScans().filter(
    ({ id, childId }) => childId === child.id && !sentScans.some((scan) => scan.id === id),
  );
  return { scans: [...unsentScans.reverse(), ...sentScans], historyQuery };
}
