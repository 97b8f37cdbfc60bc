import type { UseQueryResult } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import { useMarkingProgress } from '@/services/history/markingProgress';
import { useIsOnline } from '@/services/network/network';
import type { UnsentScan } from '@/services/scanQueue/types';
import { useScanQueue, useUnsentScans } from '@/services/scanQueue/useScanQueue';
import type { Scan } from '@/services/scans/types';
import { useImageSource } from '@/services/scans/useImageSource';

import { getMarkingStage, getUploadStage, type Stage } from '../processingStage';

interface ScanProgress {
  /** Undefined until a scan that is not in the queue has loaded. */
  progress?: { stage: Stage; pageCount: number; photo: ImageSource | null };
  unsentScan?: UnsentScan;
  scanQuery: UseQueryResult<Scan>;
}

function useUnsentPhoto(scanId: string | undefined): ImageSource | null {
  const queue = useScanQueue();
  const [photo, setPhoto] = useState<ImageSource | null>(null);

  useEffect(() => {
    if (scanId) {
      // The lookup fails if the upload has just deleted the page; the server's copy then takes over.
      queue.getPageUri(scanId, 0).then(
        (uri) => setPhoto({ uri }),
        () => setPhoto(null),
      );
    }
  }, [queue, scanId]);

  return photo;
}

/** Follows a scan from the phone's queue to the end of its marking on the server. */
export function useScanProgress(scanId: string): ScanProgress {
  const isOnline = useIsOnline();
  const unsentScan = useUnsentScans().find(({ id }) => id === scanId);
  const unsentPhoto = useUnsentPhoto(unsentScan?.id);
  const scanQuery = useMarkingProgress(scanId, { enabled: !unsentScan });
  const sentScan = scanQuery.data;
  const sentPhoto = useImageSource(sentScan?.pages[0]?.imagePath);

  if (unsentScan) {
    const stage = getUploadStage(unsentScan, isOnline);
    return {
      progress: { stage, pageCount: unsentScan.pageCount, photo: unsentPhoto },
      unsentScan,
      scanQuery,
    };
  }
  if (sentScan) {
    const stage = getMarkingStage(sentScan);
    return { progress: { stage, pageCount: sentScan.pages.length, photo: sentPhoto }, scanQuery };
  }
  return { scanQuery };
}
