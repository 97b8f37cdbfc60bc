import { type ReactElement, useEffect } from 'react';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Screen } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useChildrenQuery } from '@/services/children/queries';
import { PLAN_QUERY_KEY, usePaidTiersQuery, usePlanQuery } from '@/services/plan/queries';

import { Paywall } from '../components/Paywall';
import { usePurchaseContext } from '../hooks/usePurchaseContext';
import { recheckEntitlement } from '../purchases';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const context = usePurchaseContext();
  const planQuery = usePlanQuery();
  const tiersQuery = usePaidTiersQuery();
  const childCount = useChildrenQuery().data?.length ?? 0;

  useEffect(() => {
    // The refusal that opened the paywall may be newer than the cached plan.
    void context.queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY });
    return () => void recheckEntitlement(context);
  }, [context]);

  if (!planQuery.data || !tiersQuery.data) {
    return (
      <Screen header={<ScreenHeader leftAction="close" />}>
        <QueryFallback
          query={planQuery.data ? tiersQuery : planQuery}
          skeletonHeights={[84, 106, 106, 106]}
        />
      </Screen>
    );
  }
  return (
    <Paywall
      offer={{ reason: route.params.reason, plan: planQuery.data, tiers: tiersQuery.data, childCount }}
    />
  );
}
