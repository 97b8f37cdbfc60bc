import { useState } from 'react';

import { isHigherTier, type Tier } from '@/services/plan/tiers';

/** True once `tier` has risen since mounting: by a purchase, a restore or a late approval. */
export function useHasUpgraded(tier: Tier): boolean {
  const [lowestTier, setLowestTier] = useState(tier);
  // The first value may be a cached tier that has since expired.
  if (isHigherTier(lowestTier, tier)) {
    setLowestTier(tier);
  }
  return isHigherTier(tier, lowestTier);
}
