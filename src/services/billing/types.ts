import type { Schemas } from '../api/types';
import type { PaidTier } from '../plan/tiers';

export interface Product {
  tier: PaidTier;
  /** One month's price, as the store formats it. */
  price: string;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchaseToken: string }
  /** Awaits approval or payment. Only Google Play issues a token before then. */
  | { status: 'pending'; purchaseToken?: string }
  | { status: 'cancelled' | 'failed' };

/**
 * The phone's app store. It supplies purchase tokens; only the server turns one into a tier.
 * A method rejects with the ApiError `store_unavailable` when the store cannot be reached.
 */
export interface BillingService {
  store: Schemas['Store'];
  getProducts: () => Promise<Product[]>;
  /** Resolves to the token of the store account's current subscription, without prompting. */
  getEntitlement: () => Promise<string | null>;
  /** Subscribes, or changes the tier of the current subscription. */
  purchase: (tier: PaidTier, accountId: string) => Promise<PurchaseOutcome>;
  /** As `getEntitlement`, after a refresh that may ask for the store's password. */
  restore: () => Promise<string | null>;
  openManage: () => Promise<void>;
  /** Tells the store that the server has recorded the purchase. */
  finishPurchase: (purchaseToken: string) => Promise<void>;
  /** Reports renewals, approvals and unfinished purchases. Returns the function that unsubscribes. */
  subscribeToPurchases: (listener: (purchaseToken: string) => void) => () => void;
}
