import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { LegalLinks } from '@/components/LegalLinks';
import { Button, Screen, Stack, Text } from '@/design-system';
import type { PaidTier } from '@/services/plan/tiers';
import { useServices } from '@/services/ServicesProvider';

import { BuyButton } from './BuyButton';
import { CheckoutNotice } from './CheckoutNotice';
import { LessonsNote } from './LessonsNote';
import { PaywallHeading } from './PaywallHeading';
import { TierCard } from './TierCard';
import { TierChangeNotice } from './TierChangeNotice';
import { TierPrice } from './TierPrice';
import type { Checkout } from '../hooks/useCheckout';
import { useProductsQuery } from '../hooks/useProductsQuery';
import { getSuggestedTier, type Offer } from '../offer';

/** The paywall after the PIN: the store's prices, its terms, and buying or restoring. */
export function ParentPaywall({ offer, checkout }: { offer: Offer; checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices().billing;
  const productsQuery = useProductsQuery();
  const [selectedTier, setSelectedTier] = useState(getSuggestedTier(offer));

  function selectTier(tier: PaidTier): void {
    if (!checkout.isBusy) {
      setSelectedTier(tier);
      checkout.clearResult();
    }
  }

  function getPrice(tier: PaidTier): string | undefined {
    return productsQuery.data?.find((product) => product.tier === tier)?.price;
  }

  const restoreButton = (
    <Button
      variant="link"
      label={t('billing.paywall.restore')}
      disabled={checkout.isBusy}
      onPress={checkout.restorePurchase}
    />
  );
  const footer = (
    <>
      <CheckoutNotice checkout={checkout} plan={offer.plan} />
      {checkout.result !== 'unconfirmed' && (
        <BuyButton
          tier={selectedTier}
          price={getPrice(selectedTier)}
          plan={offer.plan}
          productsQuery={productsQuery}
          checkout={checkout}
        />
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader leftAction="close" trailing={restoreButton} />} footer={footer}>
      <PaywallHeading title={t('billing.paywall.title.upgrade')} offer={offer} expression="cheer" />
      <Stack role="radiogroup" aria-label={t('common.tab.Plan')} gap="sm">
        {offer.tiers.map((limits) => (
          <Stack key={limits.tier} gap="xs">
            <TierCard
              limits={limits}
              isCurrent={limits.tier === offer.plan.tier}
              price={<TierPrice price={getPrice(limits.tier)} isLoading={productsQuery.isFetching} />}
              isSelected={limits.tier === selectedTier}
              onSelect={() => selectTier(limits.tier)}
            />
            {limits.tier === selectedTier && <TierChangeNotice offer={offer} limits={limits} />}
          </Stack>
        ))}
      </Stack>
      <LessonsNote />
      <Stack>
        <Text variant="footnote" isSecondary align="center">
          {t('billing.paywall.terms', { store: t(`billing.store.${store}`) })}
        </Text>
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
