import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/design-system';
import type { Plan } from '@/services/api/types';
import { formatDate } from '@/services/i18n/dates';
import { usePlanQuery } from '@/services/plan/queries';

function describeQuota(t: TFunction, { worksheets: { remaining }, resetsAt }: Plan): string {
  switch (remaining) {
    case null:
      return t('practice.quota.unlimited');
    case 0:
      return t('practice.quota.usedUp', { date: formatDate(t, resetsAt) });
    default:
      return t('practice.quota.remaining', { count: remaining });
  }
}

export function QuotaCaption(): ReactElement | undefined {
  const { t } = useTranslation();
  const plan = usePlanQuery().data;
  return (
    plan && (
      <Text variant="caption" weight="bold" align="center">
        {describeQuota(t, plan)}
      </Text>
    )
  );
}
