import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PracticeTopic, Worksheet, WorksheetSummary } from './types';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { getChildWorkKey } from '../children/queries';
import { useServices } from '../ServicesProvider';

export function getWorksheetListQueryKey(childId: string): string[] {
  return [...getChildWorkKey(childId), 'worksheets'];
}

export function getWorksheetQueryKey(childId: string, worksheetId: string): string[] {
  return [...getChildWorkKey(childId), 'worksheet', worksheetId];
}

function listWorksheets({ pages }: InfiniteData<Schemas['WorksheetListResponse']>): WorksheetSummary[] {
  return pages.flatMap(({ worksheets }) => worksheets);
}

/** The topics of each subject's next worksheet, the most useful first. */
export function usePracticeTopicsQuery(childId: string): UseQueryResult<PracticeTopic[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...getChildWorkKey(childId), 'practiceTopics'],
    queryFn: () =>
      unwrapResponse(
        api.GET('/children/{child_id}/practice-topics', { params: { path: { child_id: childId } } }),
      ),
  });
}

/** A child's worksheets, newest first. */
export function useWorksheetListQuery(childId: string): UseInfiniteQueryResult<WorksheetSummary[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: getWorksheetListQueryKey(childId),
    queryFn: ({ pageParam: offset }) =>
      unwrapResponse(
        api.GET('/children/{child_id}/worksheets', {
          params: { path: { child_id: childId }, query: { offset } },
        }),
      ),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: listWorksheets,
  });
}

export function useWorksheetQuery(childId: string, worksheetId: string): UseQueryResult<Worksheet> {
  const { api } = useServices();
  return useQuery({
    queryKey: getWorksheetQueryKey(childId, worksheetId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/worksheets/{worksheet_id}', { params: { path: { worksheet_id: worksheetId } } }),
      ),
  });
}
