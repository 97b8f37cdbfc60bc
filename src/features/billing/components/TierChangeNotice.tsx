import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/design-system';
import { isHigherTier, type TierLimits } from '@/services/plan/tiers';

import type { Offer } from '../offer';

/** Says, before the purchase, if a tier starts late or leaves a child read-only. */
export function TierChangeNotice({ offer, limits }: { offer: Offer; limits: TierLimits }): ReactElement {
  const { t } = useTranslation();
  const tier = t(`common.tier.${limits.tier}`);
  return (
    <>
      {isHigherTier(offer.plan.tier, limits.tier) && (
        <Notice tone="neutral" message={t('billing.paywall.downgradeNote', { tier })} />
      )}
      {limits.children < offer.childCount && (
        <Notice
          message={t('billing.paywall.tooFewChildren', {
            tier,
            limit: limits.children,
            total: offer.childCount,
          })}
        />
      )}
    </>
  );
}
