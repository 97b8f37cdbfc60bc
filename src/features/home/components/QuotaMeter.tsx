import type { TFunction } from 'i18next';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, ProgressBar, Row, Skeleton, spacing, Stack, Text } from '@/design-system';
import { formatDate } from '@/services/i18n/dates';
import { usePlanQuery } from '@/services/plan/queries';
import { getRemainingScanCount } from '@/services/scanQueue/remainingScans';

function describeQuota(t: TFunction, count: number | null, resetsAt: string): string {
  if (count === null) {
    return t('home.quota.unlimited');
  }
  return count > 0
    ? t('home.quota.remaining', { count })
    : t('home.quota.usedUp', { date: formatDate(t, resetsAt) });
}

export function QuotaMeter(): ReactElement | null {
  const { t } = useTranslation();
  const { data: plan, isLoading } = usePlanQuery();
  if (!plan) {
    return isLoading ? <Skeleton height={34} /> : null;
  }
  const { limit } = plan.scans;
  const count = getRemainingScanCount(plan);
  const isUnlimited = count === null || limit === null;
  const label = describeQuota(t, count, plan.resetsAt);
  return (
    <Stack gap="xxs" style={styles.meter}>
      <Row gap="xs">
        {isUnlimited && <InfinityIcon color={palette.purple} size={20} strokeWidth={2.4} />}
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" isSecondary>
          {t(`common.tier.${plan.tier}`)}
        </Text>
      </Row>
      {!isUnlimited && <ProgressBar fraction={count / limit} label={label} trackColor={palette.white} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ meter: { paddingHorizontal: spacing.xxs }, label: { flex: 1 } });
