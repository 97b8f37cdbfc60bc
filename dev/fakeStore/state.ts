// The fake store's in-memory state. server/dev/fake_store.py reads the tokens that it issues.
import type { PaidTier } from '@/services/plan/tiers';
import { create } from 'zustand';

export interface FakeSubscription {
  accountId: string;
  tier: PaidTier;
  renewalTier: PaidTier | null;
  status: 'active' | 'grace_period' | 'inactive';
  expiresAtMs: number;
}

export interface FakeDialog {
  title: string;
  /** The buttons' handlers by label. Any button closes the dialog. */
  actions: Record<string, () => void>;
  onCancel?: () => void;
}

interface FakeStoreState {
  subscription: FakeSubscription | null;
  pendingSubscription: FakeSubscription | null;
  connection: 'connected' | 'unreachable' | 'unresponsive';
  dialog: FakeDialog | null;
}

export const useFakeStore = create<FakeStoreState>(() => ({
  subscription: null,
  pendingSubscription: null,
  connection: 'connected',
  dialog: null,
}));

export const purchaseListeners = new Set<(purchaseToken: string) => void>();

export function createPurchaseToken({
  accountId,
  tier,
  renewalTier,
  status,
  expiresAtMs,
}: FakeSubscription): string {
  return ['fake', accountId, tier, renewalTier ?? '', status, expiresAtMs].join('.');
}

/** Changes the subscription outside a purchase, and reports it to the app. */
export function publishSubscription(subscription: FakeSubscription): void {
  useFakeStore.setState({ subscription, pendingSubscription: null });
  purchaseListeners.forEach((listener) => listener(createPurchaseToken(subscription)));
}
