import { tierValues } from '../api/schema';
import type { Schemas } from '../api/types';

export type Tier = Schemas['Tier'];
export type PaidTier = Exclude<Tier, 'free'>;
export type TierLimits = Schemas['TierResponse'] & { tier: PaidTier };

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return tierValues.indexOf(tier) > tierValues.indexOf(otherTier);
}

export function selectPaidTiers(tiers: Schemas['TierResponse'][]): TierLimits[] {
  return tiers.filter((limits): limits is TierLimits => limits.tier !== 'free');
}
