import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '../api/client';
import type { Child } from '../api/types';
import { useServices } from '../ServicesProvider';

export const CHILDREN_QUERY_KEY = ['children'];

/** The key prefix of everything derived from one child's work: history, mistakes, worksheets, reports. */
export function getChildWorkKey(childId: string): string[] {
  return ['childWork', childId];
}

export function useChildrenQuery(): UseQueryResult<Child[]> {
  const { api } = useServices();
  return useQuery({ queryKey: CHILDREN_QUERY_KEY, queryFn: () => unwrapResponse(api.GET('/children')) });
}
