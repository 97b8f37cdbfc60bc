import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useActiveChild } from '@/services/children/activeChild';
import type { NewScan } from '@/services/scanQueue/types';
import { useScanQueue } from '@/services/scanQueue/useScanQueue';

type ScanInput = Pick<NewScan, 'subject' | 'pageUris'>;

/** Queues the pages in place of `retakenScanId`, if given, then replaces the screen with Processing. */
export function useSubmitScan(retakenScanId?: string): UseMutationResult<void, Error, ScanInput> {
  const navigation = useNavigation();
  const queue = useScanQueue();
  const child = useActiveChild();
  const [scanId] = useState(() => randomUUID());
  const submitMutation = useMutation({
    mutationFn: async (input: ScanInput) => {
      await queue.enqueue({ id: scanId, childId: child.id, ...input });
      if (retakenScanId) {
        await queue.removeScan(retakenScanId);
      }
    },
  });

  // After the render in which the discard guard is lifted.
  useEffect(() => {
    if (submitMutation.isSuccess) {
      navigation.dispatch(StackActions.replace('Processing', { scanId }));
    }
  }, [submitMutation.isSuccess, navigation, scanId]);

  return submitMutation;
}
