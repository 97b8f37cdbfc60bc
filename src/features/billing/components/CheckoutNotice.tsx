import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, Notice, type Tone } from '@/design-system';
import type { Plan } from '@/services/api/types';
import { useServices } from '@/services/ServicesProvider';

import { formatPlanStatus } from '../formatPlanStatus';
import type { Checkout } from '../hooks/useCheckout';
import type { PurchaseResult } from '../purchases';

const APPEARANCE_BY_RESULT: Record<PurchaseResult, { tone: Tone; icon?: LucideIcon }> = {
  confirmed: { tone: 'correct', icon: CircleCheck },
  unconfirmed: { tone: 'attention', icon: Hourglass },
  pending: { tone: 'attention', icon: Hourglass },
  cancelled: { tone: 'neutral' },
  failed: { tone: 'incorrect', icon: CircleAlert },
  nothingToRestore: { tone: 'neutral' },
};

export function CheckoutNotice({ checkout, plan }: { checkout: Checkout; plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices().billing;
  const { result, error, retryConfirmation } = checkout;
  if (!result) {
    return <ErrorNotice error={error} />;
  }
  return (
    <Notice
      {...APPEARANCE_BY_RESULT[result]}
      message={t(`billing.result.${result}`, {
        store: t(`billing.store.${store}`),
        status: formatPlanStatus(t, plan),
      })}
      action={
        result === 'unconfirmed' && (
          <Button variant="link" label={t('common.retry')} onPress={retryConfirmation} />
        )
      }
    />
  );
}
