import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ParentTabHeader } from '@/components/headers/ParentTabHeader';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Screen } from '@/design-system';
import { usePlanQuery } from '@/services/plan/queries';

import { CheckoutNotice } from '../components/CheckoutNotice';
import { PlanCard } from '../components/PlanCard';
import { PlanCoverage } from '../components/PlanCoverage';
import { StoreActions } from '../components/StoreActions';
import { UsageSection } from '../components/UsageSection';
import { useCheckout } from '../hooks/useCheckout';
import { usePurchaseContext } from '../hooks/usePurchaseContext';
import { recheckEntitlement } from '../purchases';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const context = usePurchaseContext();
  const checkout = useCheckout();
  const planQuery = usePlanQuery();
  const plan = planQuery.data;
  const header = <ParentTabHeader title={t('common.tab.Plan')} />;

  // Neither store reports a cancellation to the app.
  useFocusEffect(useCallback(() => void recheckEntitlement(context), [context]));

  if (!plan) {
    return (
      <Screen isTab header={header}>
        <QueryFallback query={planQuery} skeletonHeights={[152, 200, 110]} />
      </Screen>
    );
  }
  const hasOutcome = checkout.result !== undefined || checkout.error !== null;
  return (
    <Screen isTab header={header} footer={hasOutcome && <CheckoutNotice checkout={checkout} plan={plan} />}>
      <PlanCard plan={plan} />
      <UsageSection plan={plan} />
      <PlanCoverage plan={plan} />
      <StoreActions plan={plan} checkout={checkout} />
    </Screen>
  );
}
