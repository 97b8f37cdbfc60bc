import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { getChildWorkKey } from '@/services/children/queries';
import { useServices } from '@/services/ServicesProvider';

export type ReviewQuestion = Schemas['ReviewQuestion'];

export function useReviewQuery(childId: string): UseInfiniteQueryResult<ReviewQuestion[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...getChildWorkKey(childId), 'review'],
    queryFn: ({ pageParam: offset }) => {
      const params = { path: { child_id: childId }, query: { offset } };
      return unwrapResponse(api.GET('/children/{child_id}/review', { params }));
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ questions }) => questions),
  });
}
