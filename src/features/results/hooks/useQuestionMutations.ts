import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { createTimedFetch, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { getScanQueryKey, MARKING_TIMEOUT_MS, useCacheUpdatedScan } from '@/services/scans/queries';
import type { Question, Scan } from '@/services/scans/types';
import { useServices } from '@/services/ServicesProvider';

export type FlagReason = Schemas['FlagReason'];

export function useConfirmReadingMutation(question: Question): UseMutationResult<Scan, Error, string> {
  const { api, fetch } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer) =>
      unwrapResponse(
        api.POST('/questions/{question_id}/reading', {
          params: { path: { question_id: question.id } },
          body: { answer },
          fetch: createTimedFetch(fetch, MARKING_TIMEOUT_MS),
        }),
      ),
    onSuccess: useCacheUpdatedScan(),
    // The reading may have been confirmed on another phone, or by a request whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: getScanQueryKey(question.scanId) }),
  });
}

export function useFlagQuestionMutation(question: Question): UseMutationResult<Scan, Error, FlagReason> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (reason) =>
      unwrapResponse(
        api.POST('/questions/{question_id}/flag', {
          params: { path: { question_id: question.id } },
          body: { reason },
        }),
      ),
    onSuccess: useCacheUpdatedScan(),
  });
}
