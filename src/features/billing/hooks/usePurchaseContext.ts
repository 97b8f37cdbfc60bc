import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session/SessionContext';

import type { PurchaseContext } from '../purchases';

export function usePurchaseContext(): PurchaseContext {
  const { api, billing } = useServices();
  const { accountId } = useSession();
  const queryClient = useQueryClient();
  return useMemo(() => ({ api, billing, queryClient, accountId }), [api, billing, queryClient, accountId]);
}
