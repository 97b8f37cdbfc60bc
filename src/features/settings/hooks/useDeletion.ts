import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { usePinHeaders } from '@/services/parentPin/parentLock';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session/SessionContext';
import { startSession, useSessionStore } from '@/services/session/sessionStore';
import { signOut } from '@/services/session/signOut';

export function useDeletionQuery(): UseQueryResult<Schemas['DeletionResponse']> {
  const { api } = useServices();
  // Never cached: until deletion is requested, the deadline moves each day.
  return useQuery({
    queryKey: ['deletion'],
    queryFn: () => unwrapResponse(api.GET('/account/deletion')),
    gcTime: 0,
  });
}

export function useRequestDeletionMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const session = useSession();
  const headers = usePinHeaders();
  return useMutation({
    mutationFn: async () => {
      const { cancelDeadline } = await unwrapResponse(services.api.DELETE('/account', { headers }));
      useSessionStore.setState({ deletionCancelDeadline: cancelDeadline });
      await signOut(services, session);
    },
  });
}

export function useCancelDeletionMutation(): UseMutationResult<void, Error, void> {
  const { api, secureStorage } = useServices();
  const session = useSession();
  return useMutation({
    mutationFn: async () => {
      await unwrapResponse(api.POST('/account/cancel-deletion'));
      await startSession(secureStorage, { ...session, isDeletionPending: false });
    },
  });
}
