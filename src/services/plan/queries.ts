import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { selectPaidTiers, type TierLimits } from './tiers';
import { unwrapResponse } from '../api/client';
import type { Plan } from '../api/types';
import { useServices } from '../ServicesProvider';

export const PLAN_QUERY_KEY = ['plan'];

export function usePlanQuery(): UseQueryResult<Plan> {
  const { api } = useServices();
  return useQuery({ queryKey: PLAN_QUERY_KEY, queryFn: () => unwrapResponse(api.GET('/plan')) });
}

export function usePaidTiersQuery(): UseQueryResult<TierLimits[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['tiers'],
    queryFn: () => unwrapResponse(api.GET('/tiers')),
    select: selectPaidTiers,
  });
}

/** False until the plan has loaded; the server enforces the limit. */
export function useAreLessonsLocked(): boolean {
  return usePlanQuery().data?.hasLessons === false;
}
