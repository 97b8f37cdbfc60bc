import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { unwrapResponse } from '@/services/api/client';
import { getChildWorkKey } from '@/services/children/queries';
import type { Subject } from '@/services/scans/subjects';
import { useServices } from '@/services/ServicesProvider';

import type { CorrectionRound, Mistake, MistakeSummary, RoundFilter } from '../types';

export function useMistakeSummaryQuery(childId: string): UseQueryResult<MistakeSummary> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...getChildWorkKey(childId), 'mistakeSummary'],
    queryFn: () =>
      unwrapResponse(
        api.GET('/children/{child_id}/mistakes/summary', { params: { path: { child_id: childId } } }),
      ),
  });
}

export function useMistakesQuery(
  childId: string,
  subject: Subject | null,
): UseInfiniteQueryResult<Mistake[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...getChildWorkKey(childId), 'mistakes', subject],
    queryFn: ({ pageParam: offset }) => {
      const params = { path: { child_id: childId }, query: { subject, offset } };
      return unwrapResponse(api.GET('/children/{child_id}/mistakes', { params }));
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ mistakes }) => mistakes),
  });
}

/** Fetches a round once and holds it, so that its mistakes stay in order while they are corrected. */
export function useCorrectionRound(
  childId: string,
  filter: RoundFilter,
): { round: CorrectionRound | undefined; roundQuery: UseQueryResult<CorrectionRound> } {
  const { api } = useServices();
  const [round, setRound] = useState<CorrectionRound>();
  const params = { path: { child_id: childId }, query: filter };
  const roundQuery = useQuery({
    queryKey: [...getChildWorkKey(childId), 'correctionRound', filter],
    queryFn: () => unwrapResponse(api.GET('/children/{child_id}/mistakes/round', { params })),
    enabled: !round,
    staleTime: 0,
    gcTime: 0,
  });
  // A cached round may list mistakes that have since been corrected.
  if (!round && roundQuery.isSuccess && roundQuery.isFetchedAfterMount) {
    setRound(roundQuery.data);
  }
  return { round, roundQuery };
}
