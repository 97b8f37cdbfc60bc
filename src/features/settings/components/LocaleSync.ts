import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACCOUNT_QUERY_KEY, useAccountQuery } from '@/services/account/queries';
import { unwrapResponse } from '@/services/api/client';
import type { Locale } from '@/services/api/types';
import { useLocale } from '@/services/i18n/useLocale';
import { useIsOnline } from '@/services/network/network';
import { useServices } from '@/services/ServicesProvider';

/** Saves this phone's language to the account whenever they differ, which covers a change made offline. */
export function LocaleSync(): null {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const phoneLocale = useLocale();
  const isOnline = useIsOnline();
  const { data: account, dataUpdatedAt } = useAccountQuery();
  const { mutate: saveLocale } = useMutation({
    // Quick switches reach the server in order.
    scope: { id: 'locale' },
    mutationFn: (locale: Locale) => unwrapResponse(api.PATCH('/account', { body: { locale } })),
    onSuccess: (savedAccount) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, savedAccount),
  });

  // `dataUpdatedAt` repeats a failed save after the account's next refetch.
  useEffect(() => {
    if (isOnline && account && account.locale !== phoneLocale) {
      saveLocale(phoneLocale);
    }
  }, [isOnline, account, dataUpdatedAt, phoneLocale, saveLocale]);

  return null;
}
