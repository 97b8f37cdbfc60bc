import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { DeletedScanView } from '@/components/status/DeletedScanView';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Screen } from '@/design-system';
import { isScanDeleted } from '@/services/scans/queries';
import type { Scan } from '@/services/scans/types';

interface ScanFallbackProps {
  query: UseQueryResult<Scan>;
  skeletonHeights: number[];
}

/** The screen for a scan that is loading, failed to load, is not cached while offline, or was deleted. */
export function ScanFallback({ query, skeletonHeights }: ScanFallbackProps): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      {isScanDeleted(query) ? (
        <DeletedScanView />
      ) : (
        <QueryFallback query={query} skeletonHeights={skeletonHeights} />
      )}
    </Screen>
  );
}
