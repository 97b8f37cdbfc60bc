import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { PinPrompt } from '@/components/pin/PinPrompt';
import { Button, Screen, Stack } from '@/design-system';

import { CheckoutNotice } from './CheckoutNotice';
import { LessonsNote } from './LessonsNote';
import { PaywallHeading } from './PaywallHeading';
import { TierCard } from './TierCard';
import type { Checkout } from '../hooks/useCheckout';
import type { Offer } from '../offer';

/** The paywall before the PIN: the reason and the tiers, with no price and nothing to buy. */
export function ChildPaywall({ offer, checkout }: { offer: Offer; checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const [isAskingParent, setIsAskingParent] = useState(false);
  if (isAskingParent) {
    return <PinPrompt onCancel={() => setIsAskingParent(false)} />;
  }
  const footer = (
    <>
      <CheckoutNotice checkout={checkout} plan={offer.plan} />
      <Button
        icon={LockKeyhole}
        label={t('billing.paywall.askParent')}
        onPress={() => setIsAskingParent(true)}
        isLoading={checkout.isBusy}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader leftAction="close" />} footer={footer}>
      <PaywallHeading title={t(`billing.paywall.title.${offer.reason}`)} offer={offer} expression="smile" />
      <Stack gap="sm">
        {offer.tiers.map((limits) => (
          <TierCard key={limits.tier} limits={limits} isCurrent={limits.tier === offer.plan.tier} />
        ))}
      </Stack>
      <LessonsNote />
    </Screen>
  );
}
