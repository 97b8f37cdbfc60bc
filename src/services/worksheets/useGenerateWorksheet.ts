import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getWorksheetListQueryKey, getWorksheetQueryKey } from './queries';
import type { Worksheet, WorksheetChoice } from './types';
import { createTimedFetch, unwrapResponse } from '../api/client';
import { PLAN_QUERY_KEY } from '../plan/queries';
import { useServices } from '../ServicesProvider';

// The server gives the model 60 s to write questions before it falls back to other topics.
const GENERATION_TIMEOUT_MS = 75_000;

function getChoiceKey({ childId, subject, topicCount }: WorksheetChoice): string {
  return `${childId}/${subject}/${topicCount}`;
}

/** A failed choice keeps its worksheet id, so a retry after a lost response is not charged twice. */
export function useGenerateWorksheet(): UseMutationResult<Worksheet, Error, WorksheetChoice> {
  const { api, fetch } = useServices();
  const queryClient = useQueryClient();
  const [unconfirmedIds] = useState(() => new Map<string, string>());
  return useMutation({
    mutationFn: (choice) => {
      const id = unconfirmedIds.get(getChoiceKey(choice)) ?? randomUUID();
      unconfirmedIds.set(getChoiceKey(choice), id);
      return unwrapResponse(
        api.POST('/worksheets', {
          body: { ...choice, id },
          fetch: createTimedFetch(fetch, GENERATION_TIMEOUT_MS),
        }),
      );
    },
    onSuccess: (worksheet, choice) => {
      unconfirmedIds.delete(getChoiceKey(choice));
      queryClient.setQueryData(getWorksheetQueryKey(worksheet.childId, worksheet.id), worksheet);
    },
    onSettled: (_worksheet, _error, { childId }) => {
      void queryClient.invalidateQueries({ queryKey: getWorksheetListQueryKey(childId) });
      void queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY });
    },
  });
}
