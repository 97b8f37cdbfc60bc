import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Child, Schemas } from '@/services/api/types';
import { CHILDREN_QUERY_KEY } from '@/services/children/queries';
import { useServices } from '@/services/ServicesProvider';

export type ChildInput = Schemas['ChildInput'];

/** Updates the child `childId`, or creates one when it is undefined. */
export function useSaveChildMutation(
  childId: string | undefined,
): UseMutationResult<Child, Error, ChildInput> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      childId
        ? unwrapResponse(api.PUT('/children/{child_id}', { params: { path: { child_id: childId } }, body }))
        : unwrapResponse(api.POST('/children', { body })),
    onSuccess: (savedChild) => {
      queryClient.setQueryData<Child[]>(CHILDREN_QUERY_KEY, (children = []) =>
        childId
          ? children.map((child) => (child.id === childId ? savedChild : child))
          : [...children, savedChild],
      );
    },
    // The server may have saved a request whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: CHILDREN_QUERY_KEY }),
  });
}
