import type { TFunction } from 'i18next';

import type { Plan } from '@/services/api/types';
import { formatDate } from '@/services/i18n/dates';

/** Describes what happens next to the plan, such as "Renews on 7 Feb". */
export function formatPlanStatus(t: TFunction, { tier, tierExpiresAt, subscription }: Plan): string {
  if (tierExpiresAt === null) {
    return t('billing.status.free');
  }
  const date = formatDate(t, tierExpiresAt);
  if (tier === 'free') {
    return t('billing.status.ended', { date });
  }
  if (!subscription?.renewalTier || subscription.status === 'grace_period') {
    return t('billing.status.ends', { date });
  }
  return subscription.renewalTier === tier
    ? t('billing.status.renews', { date })
    : t('billing.status.changes', { date, tier: t(`common.tier.${subscription.renewalTier}`) });
}
