import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getErrorCode } from '@/services/api/ApiError';
import { unwrapResponse } from '@/services/api/client';
import { useLocale } from '@/services/i18n/useLocale';
import { useAreLessonsLocked } from '@/services/plan/queries';
import { useServices } from '@/services/ServicesProvider';

import type { Lesson } from '../types';

interface LessonQuery {
  query: UseQueryResult<Lesson>;
  isLocked: boolean;
}

export function useLessonQuery(topicCode: string): LessonQuery {
  const { api } = useServices();
  const locale = useLocale();
  const isLockedByPlan = useAreLessonsLocked();
  const query = useQuery({
    // With `isLockedByPlan` in the key, an upgrade discards the server's earlier refusal.
    queryKey: ['lesson', topicCode, locale, isLockedByPlan],
    queryFn: () =>
      unwrapResponse(
        api.GET('/topics/{code}/lesson', { params: { path: { code: topicCode }, query: { locale } } }),
      ),
    enabled: !isLockedByPlan,
    // The URLs expire, so they are never cached; new ones restart the video, so only a retry refetches.
    gcTime: 0,
    staleTime: 'static',
  });
  return { query, isLocked: isLockedByPlan || getErrorCode(query.error) === 'quota_exceeded' };
}
