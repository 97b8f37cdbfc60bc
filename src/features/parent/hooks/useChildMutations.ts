import { type QueryClient, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { unwrapResponse } from '@/services/api/client';
import type { Child } from '@/services/api/types';
import { CHILDREN_QUERY_KEY, getChildWorkKey } from '@/services/children/queries';
import { usePinHeaders } from '@/services/parentPin/parentLock';
import type { Scan } from '@/services/scans/types';
import { useServices } from '@/services/ServicesProvider';

export function useChooseActiveChildrenMutation(): UseMutationResult<Child[], Error, string[]> {
  const { api } = useServices();
  const headers = usePinHeaders();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (childIds) => unwrapResponse(api.PUT('/active-children', { body: { childIds }, headers })),
    onSuccess: (children) => queryClient.setQueryData(CHILDREN_QUERY_KEY, children),
  });
}

async function removeCachedChild(queryClient: QueryClient, childId: string): Promise<void> {
  queryClient.setQueryData<Child[]>(CHILDREN_QUERY_KEY, (children) =>
    children?.filter(({ id }) => id !== childId),
  );
  queryClient.removeQueries({ queryKey: getChildWorkKey(childId) });
  // A scan is cached under its own id.
  queryClient.removeQueries({
    predicate: ({ state }) => (state.data as Partial<Scan> | undefined)?.childId === childId,
  });
  // expo-image cannot remove one entry; the other children's pages are downloaded again.
  await Image.clearDiskCache();
}

export function useDeleteChildMutation(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  const headers = usePinHeaders();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (childId) =>
      unwrapResponse(
        api.DELETE('/children/{child_id}', { params: { path: { child_id: childId } }, headers }),
      ),
    onSuccess: (_, childId) => removeCachedChild(queryClient, childId),
    // An archived sibling may have become active, and a lost response may hide a deletion.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: CHILDREN_QUERY_KEY }),
  });
}
