import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { getChildWorkKey } from '@/services/children/queries';
import { useServices } from '@/services/ServicesProvider';

import type { Report } from '../types';

export function useReportQuery(childId: string): UseQueryResult<Report> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...getChildWorkKey(childId), 'report'],
    queryFn: () =>
      unwrapResponse(api.GET('/children/{child_id}/report', { params: { path: { child_id: childId } } })),
  });
}
