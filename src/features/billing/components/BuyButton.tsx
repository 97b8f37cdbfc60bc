import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, Notice, Text } from '@/design-system';
import { ApiError } from '@/services/api/ApiError';
import type { Plan } from '@/services/api/types';
import type { Product } from '@/services/billing/types';
import { useIsOnline } from '@/services/network/network';
import type { PaidTier } from '@/services/plan/tiers';
import { useServices } from '@/services/ServicesProvider';

import type { Checkout } from '../hooks/useCheckout';

interface BuyButtonProps {
  tier: PaidTier;
  price?: string;
  plan: Plan;
  productsQuery: UseQueryResult<Product[]>;
  checkout: Checkout;
}

/** The button that buys `tier`, or the reason why it cannot be bought now. */
export function BuyButton({ tier, price, plan, productsQuery, checkout }: BuyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices().billing;
  const isOnline = useIsOnline();
  const { subscription } = plan;
  const buyTier = (): void => checkout.buyTier(tier);

  if (subscription?.renewalTier && subscription.store !== store) {
    return (
      <Notice
        message={t('billing.paywall.otherStore', { store: t(`billing.store.${subscription.store}`) })}
      />
    );
  }
  if (tier === plan.tier) {
    return <Button disabled label={t('billing.paywall.currentPlan')} onPress={buyTier} />;
  }
  if (tier === subscription?.renewalTier) {
    return <Button disabled label={t('billing.paywall.scheduledPlan')} onPress={buyTier} />;
  }
  if (!isOnline) {
    return <OfflineNotice message={t('billing.paywall.offline')} />;
  }
  if (price !== undefined) {
    const label = t('billing.paywall.buy', { tier: t(`common.tier.${tier}`) });
    return (
      <>
        <Button label={label} isLoading={checkout.isBusy} onPress={buyTier} />
        <Text variant="caption" isSecondary align="center">
          {t('billing.paywall.renewal', { price })}
        </Text>
      </>
    );
  }
  if (productsQuery.isFetching) {
    return <Button isLoading label={t('billing.paywall.loadingPrices')} onPress={buyTier} />;
  }
  const error = productsQuery.error ?? new ApiError('store_unavailable');
  return <ErrorNotice error={error} onRetry={productsQuery.refetch} />;
}
