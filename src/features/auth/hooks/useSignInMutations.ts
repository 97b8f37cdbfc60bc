import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { useLocale } from '@/services/i18n/useLocale';
import { useServices } from '@/services/ServicesProvider';
import { startSession } from '@/services/session/sessionStore';

/** Call it only after the parent has ticked the consent box. */
export function useSendCodeMutation(
  method: 'phone' | 'email',
): UseMutationResult<Schemas['CodeSentResponse'], Error, string> {
  const { api } = useServices();
  const fields = { locale: useLocale(), hasAiConsent: true } as const;
  return useMutation({
    mutationFn: (contact) =>
      method === 'phone'
        ? unwrapResponse(api.POST('/auth/phone-code', { body: { ...fields, phone: contact } }))
        : unwrapResponse(api.POST('/auth/email-link', { body: { ...fields, email: contact } })),
  });
}

export function useVerifyCodeMutation(contact: string): UseMutationResult<void, Error, string> {
  const { api, secureStorage } = useServices();
  const locale = useLocale();
  return useMutation({
    mutationFn: async (code) => {
      const { token, account } = await unwrapResponse(
        api.POST('/auth/verify', { body: { contact, code, locale } }),
      );
      const isDeletionPending = Boolean(account.deletionRequestedAt);
      await startSession(secureStorage, { token, accountId: account.id, isDeletionPending });
    },
  });
}
