import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { parentTheme, Screen, StateView, ThemeContext } from '@/design-system';
import { useIsParentUnlocked } from '@/services/parentPin/parentLock';
import { useInterruptedActionStore } from '@/services/plan/useOpenPaywall';

import { ChildPaywall } from './ChildPaywall';
import { ParentPaywall } from './ParentPaywall';
import { UpgradeSuccess } from './UpgradeSuccess';
import { useCheckout } from '../hooks/useCheckout';
import { useHasUpgraded } from '../hooks/useHasUpgraded';
import { isFamilyFull, type Offer } from '../offer';

export function Paywall({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParentUnlocked = useIsParentUnlocked();
  const hasUpgraded = useHasUpgraded(offer.plan.tier);
  // Held above the PIN, because Google Play's sheet backgrounds the app and so relocks it mid-purchase.
  const checkout = useCheckout();

  function resumeInterruptedAction(): void {
    const { resumeAction } = useInterruptedActionStore.getState();
    useInterruptedActionStore.setState({ resumeAction: undefined });
    navigation.goBack();
    resumeAction?.();
  }

  if (hasUpgraded) {
    return (
      <ThemeContext value={parentTheme}>
        <UpgradeSuccess offer={offer} onContinue={resumeInterruptedAction} />
      </ThemeContext>
    );
  }
  if (isFamilyFull(offer)) {
    return (
      <Screen header={<ScreenHeader leftAction="close" />}>
        <StateView
          expression="think"
          title={t('billing.paywall.fullTitle')}
          hint={t('billing.paywall.fullHint', { limit: offer.plan.childLimit })}
        />
      </Screen>
    );
  }
  if (isParentUnlocked) {
    return (
      <ThemeContext value={parentTheme}>
        <ParentPaywall offer={offer} checkout={checkout} />
      </ThemeContext>
    );
  }
  return <ChildPaywall offer={offer} checkout={checkout} />;
}
