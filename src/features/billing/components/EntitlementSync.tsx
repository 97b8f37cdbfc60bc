import { useEffect, useRef } from 'react';

import { CHILDREN_QUERY_KEY } from '@/services/children/queries';
import { useIsOnline } from '@/services/network/network';
import { usePaidTiersQuery, usePlanQuery } from '@/services/plan/queries';

import { usePurchaseContext } from '../hooks/usePurchaseContext';
import { recheckEntitlement, submitPurchase } from '../purchases';

/** Keeps the plan in step with the store, and the archived children in step with the plan. */
export function EntitlementSync(): null {
  const context = usePurchaseContext();
  const isOnline = useIsOnline();
  const childLimit = usePlanQuery().data?.childLimit;
  const previousChildLimit = useRef(childLimit);
  // Loaded ahead, so that the paywall opens at once and offline.
  usePaidTiersQuery();

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    void recheckEntitlement(context);
    // A purchase that fails to submit stays unfinished, so the store reports it again.
    return context.billing.subscribeToPurchases(
      (token) => void submitPurchase(context, token).catch(() => null),
    );
  }, [context, isOnline]);

  useEffect(() => {
    if (previousChildLimit.current !== undefined && previousChildLimit.current !== childLimit) {
      void context.queryClient.invalidateQueries({ queryKey: CHILDREN_QUERY_KEY });
    }
    previousChildLimit.current = childLimit;
  }, [context, childLimit]);

  return null;
}
