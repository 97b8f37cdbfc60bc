import { useMutation } from '@tanstack/react-query';

import type { PaidTier } from '@/services/plan/tiers';

import { usePurchaseContext } from './usePurchaseContext';
import {
  buyTier,
  confirmPurchase,
  manageSubscription,
  type PurchaseResult,
  restorePurchase,
} from '../purchases';

type CheckoutAction = { type: 'buy' | 'confirm'; tier: PaidTier } | { type: 'restore' | 'manage' };

/** Buying, restoring and managing, with the outcome of whichever ran last. */
export interface Checkout {
  result?: PurchaseResult;
  error: Error | null;
  isBusy: boolean;
  buyTier: (tier: PaidTier) => void;
  restorePurchase: () => void;
  manageSubscription: () => void;
  retryConfirmation: () => void;
  clearResult: () => void;
}

export function useCheckout(): Checkout {
  const context = usePurchaseContext();
  const { data, error, isPending, variables, mutate, reset } = useMutation({
    mutationFn: (action: CheckoutAction): Promise<PurchaseResult | undefined> => {
      switch (action.type) {
        case 'buy':
          return buyTier(context, action.tier);
        case 'confirm':
          return confirmPurchase(context, action.tier);
        case 'restore':
          return restorePurchase(context);
        case 'manage':
          return manageSubscription(context);
      }
    },
  });
  return {
    result: data,
    error,
    isBusy: isPending,
    buyTier: (tier) => mutate({ type: 'buy', tier }),
    restorePurchase: () => mutate({ type: 'restore' }),
    manageSubscription: () => mutate({ type: 'manage' }),
    retryConfirmation: () => {
      if (variables && 'tier' in variables) {
        mutate({ type: 'confirm', tier: variables.tier });
      }
    },
    clearResult: reset,
  };
}
