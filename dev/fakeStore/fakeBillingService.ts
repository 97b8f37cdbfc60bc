import { ApiError } from '@/services/api/ApiError';
import type { BillingService, Product, PurchaseOutcome } from '@/services/billing/types';
import { isHigherTier, type PaidTier } from '@/services/plan/tiers';
import { Platform } from 'react-native';

import { openControls } from './controls';
import { createPurchaseToken, type FakeSubscription, purchaseListeners, useFakeStore } from './state';

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const PRODUCTS: Product[] = [
  { tier: 'basic', price: 'HK$48' },
  { tier: 'pro', price: 'HK$98' },
  { tier: 'ultra', price: 'HK$198' },
];

function waitForStateChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useFakeStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function connectToStore(): Promise<void> {
  while (useFakeStore.getState().connection === 'unresponsive') {
    await waitForStateChange();
  }
  if (useFakeStore.getState().connection === 'unreachable') {
    throw new ApiError('store_unavailable');
  }
}

function getActiveSubscription(): FakeSubscription | null {
  const { subscription } = useFakeStore.getState();
  return subscription?.status === 'inactive' ? null : subscription;
}

/** As in the real stores, an upgrade starts now and a downgrade at the next renewal. */
function createSubscription(tier: PaidTier, accountId: string): FakeSubscription {
  const activeSubscription = getActiveSubscription();
  return activeSubscription && isHigherTier(activeSubscription.tier, tier)
    ? { ...activeSubscription, renewalTier: tier }
    : { accountId, tier, renewalTier: tier, status: 'active', expiresAtMs: Date.now() + PERIOD_MS };
}

function showPurchaseDialog(tier: PaidTier, accountId: string): Promise<PurchaseOutcome> {
  const subscription = createSubscription(tier, accountId);
  return new Promise((resolve) => {
    const actions = {
      Subscribe: () => {
        useFakeStore.setState({ subscription });
        resolve({ status: 'purchased', purchaseToken: createPurchaseToken(subscription) });
      },
      'Wait for approval': () => {
        useFakeStore.setState({ pendingSubscription: subscription });
        resolve({ status: 'pending' });
      },
      'Decline the payment': () => resolve({ status: 'failed' }),
    };
    const onCancel = (): void => resolve({ status: 'cancelled' });
    useFakeStore.setState({ dialog: { title: `Fake store: ${tier}, at no charge`, actions, onCancel } });
  });
}

async function getEntitlement(): Promise<string | null> {
  await connectToStore();
  const subscription = getActiveSubscription();
  return subscription && createPurchaseToken(subscription);
}

export const fakeBillingService: BillingService = {
  store: Platform.OS === 'android' ? 'google' : 'apple',
  getProducts: async () => {
    await connectToStore();
    return PRODUCTS;
  },
  getEntitlement,
  purchase: async (tier, accountId) => {
    await connectToStore();
    return showPurchaseDialog(tier, accountId);
  },
  restore: getEntitlement,
  openManage: async () => {
    await connectToStore();
    openControls();
  },
  finishPurchase: async () => undefined,
  subscribeToPurchases: (listener) => {
    purchaseListeners.add(listener);
    return () => void purchaseListeners.delete(listener);
  },
};
