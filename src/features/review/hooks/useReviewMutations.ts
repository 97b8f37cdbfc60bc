import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { getChildWorkKey } from '@/services/children/queries';
import { refreshPlanAndWork } from '@/services/history/markingProgress';
import type { ScanSummary } from '@/services/history/queries';
import { usePinHeaders } from '@/services/parentPin/parentLock';
import { getScanQueryKey, isScanDeleted } from '@/services/scans/queries';
import type { Scan } from '@/services/scans/types';
import { useServices } from '@/services/ServicesProvider';

import type { ReviewQuestion } from './useReviewQuery';

export type ParentVerdict = Schemas['VerdictInput']['verdict'];

export interface VerdictChange {
  question: ReviewQuestion;
  verdict: ParentVerdict;
}

/** Stays pending until the lists have refetched, so that a marked question cannot be pressed again. */
export function useVerdictMutation(): UseMutationResult<Scan, Error, VerdictChange> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const headers = usePinHeaders();
  return useMutation({
    mutationFn: ({ question, verdict }) => {
      const params = { path: { question_id: question.id } };
      return unwrapResponse(
        api.PUT('/questions/{question_id}/verdict', { params, headers, body: { verdict } }),
      );
    },
    onSuccess: (scan) => {
      queryClient.setQueryData(getScanQueryKey(scan.id), scan);
      return queryClient.invalidateQueries({ queryKey: getChildWorkKey(scan.childId) });
    },
  });
}

export function useDeleteScanMutation(): UseMutationResult<void, Error, ScanSummary> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const headers = usePinHeaders();
  return useMutation({
    mutationFn: async (scan) => {
      try {
        await unwrapResponse(
          api.DELETE('/scans/{scan_id}', { params: { path: { scan_id: scan.id } }, headers }),
        );
      } catch (error) {
        // Another phone, or a request whose response was lost, may have deleted it already.
        if (!isScanDeleted({ error })) {
          throw error;
        }
      }
    },
    onSuccess: (_result, scan) => {
      queryClient.removeQueries({ queryKey: getScanQueryKey(scan.id) });
      // The image cache cannot drop single entries.
      void Image.clearDiskCache();
      return refreshPlanAndWork(queryClient, scan.childId);
    },
  });
}
