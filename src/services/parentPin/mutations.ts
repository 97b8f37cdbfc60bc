import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { saveAcceptedPin } from './localPin';
import { usePinHeaders } from './parentLock';
import { type PinVerdict, verifyPin } from './verifyPin';
import { ACCOUNT_QUERY_KEY } from '../account/queries';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesProvider';
import { useSession } from '../session/SessionContext';

export type SavePinMutation = UseMutationResult<void, Error, string>;

// A cached mutation would keep the PIN in its variables after the parent side locks.
const UNCACHED = { gcTime: 0 };

export function useVerifyPinMutation(): UseMutationResult<PinVerdict, Error, string> {
  const services = useServices();
  const { accountId } = useSession();
  return useMutation({ ...UNCACHED, mutationFn: (pin) => verifyPin(services, accountId, pin) });
}

function useSavePinMutation(sendPin: (pin: string) => Promise<unknown>): SavePinMutation {
  const { secureStorage } = useServices();
  const { accountId } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    ...UNCACHED,
    mutationFn: async (pin) => {
      await sendPin(pin);
      await saveAcceptedPin(secureStorage, accountId, pin);
    },
    // After a failure too: another phone, or a request whose response was lost, may have set the PIN.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}

export function useSetFirstPinMutation(): SavePinMutation {
  const { api } = useServices();
  return useSavePinMutation((pin) => unwrapResponse(api.POST('/parent-pin', { body: { pin } })));
}

export function useChangePinMutation(): SavePinMutation {
  const { api } = useServices();
  const headers = usePinHeaders();
  return useSavePinMutation((pin) => unwrapResponse(api.PUT('/parent-pin', { body: { pin }, headers })));
}

export function useResetPinMutation(resetToken: string): SavePinMutation {
  const { api } = useServices();
  return useSavePinMutation((pin) =>
    unwrapResponse(api.POST('/parent-pin/reset', { body: { pin, resetToken } })),
  );
}

export function useSendResetCodeMutation(): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useMutation({ mutationFn: () => unwrapResponse(api.POST('/parent-pin/reset-code')) });
}

export function useExchangeResetCodeMutation(): UseMutationResult<
  Schemas['ResetTokenResponse'],
  Error,
  string
> {
  const { api } = useServices();
  return useMutation({
    ...UNCACHED,
    mutationFn: (code) => unwrapResponse(api.POST('/parent-pin/reset-token', { body: { code } })),
  });
}
