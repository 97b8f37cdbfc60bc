import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/design-system';
import type { Plan } from '@/services/api/types';
import { useServices } from '@/services/ServicesProvider';

import type { Checkout } from '../hooks/useCheckout';

export function StoreActions({ plan, checkout }: { plan: Plan; checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices().billing;
  const billedStore = plan.subscription?.store ?? store;
  const isBilledHere = billedStore === store;
  return (
    <ListGroup>
      <ListRow
        icon={CreditCard}
        label={t('billing.plan.manage')}
        hint={
          isBilledHere
            ? undefined
            : t('billing.plan.manageElsewhere', { store: t(`billing.store.${billedStore}`) })
        }
        disabled={checkout.isBusy}
        onPress={isBilledHere ? checkout.manageSubscription : undefined}
      />
      <ListRow
        icon={RotateCcw}
        label={t('billing.plan.restore')}
        disabled={checkout.isBusy}
        onPress={checkout.restorePurchase}
      />
    </ListGroup>
  );
}
