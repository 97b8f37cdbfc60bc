import type { Plan } from '@/services/api/types';
import { isHigherTier, type PaidTier, type TierLimits } from '@/services/plan/tiers';
import type { PaywallReason } from '@/services/plan/useOpenPaywall';

/** What the paywall shows on both sides of the PIN. */
export interface Offer {
  reason: PaywallReason;
  plan: Plan;
  /** In ascending order. */
  tiers: TierLimits[];
  childCount: number;
}

/** Returns the cheapest upgrade that covers every child, or the highest tier when there is none. */
export function getSuggestedTier({ plan, tiers, childCount }: Offer): PaidTier {
  return (
    tiers.find(({ tier, children }) => isHigherTier(tier, plan.tier) && children >= childCount)?.tier ??
    'ultra'
  );
}

/** True when the paywall opened for one more child than any tier allows. */
export function isFamilyFull({ reason, plan, tiers }: Offer): boolean {
  return reason === 'children' && tiers.every(({ children }) => children <= plan.childLimit);
}
