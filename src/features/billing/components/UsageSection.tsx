import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, palette, ProgressBar, Row, Stack, Text, tones } from '@/design-system';
import type { Plan, Schemas } from '@/services/api/types';
import { formatDate } from '@/services/i18n/dates';

const QUOTAS = ['scans', 'tutorTurns', 'worksheets'] as const;
// From this share of a quota the meter turns amber, while there is still time to act.
const WARNING_FRACTION = 0.8;

function getMeterColor(fraction: number): string {
  if (fraction >= 1) {
    return tones.incorrect.solid;
  }
  return fraction >= WARNING_FRACTION ? palette.amber : tones.accent.solid;
}

function UsageMeter({ label, usage }: { label: string; usage: Schemas['QuotaUsage'] }): ReactElement {
  const { t } = useTranslation();
  const { used, limit } = usage;
  return (
    <Stack gap="xxs">
      <Row canWrap gap="xs" justify="space-between">
        <Text weight="bold">{label}</Text>
        <Text variant="caption" isSecondary>
          {limit === null
            ? t('billing.plan.unlimitedUsage', { used })
            : t(used > limit ? 'billing.plan.usageOverLimit' : 'billing.plan.usage', { used, limit })}
        </Text>
      </Row>
      {limit !== null && (
        <ProgressBar label={label} fraction={used / limit} color={getMeterColor(used / limit)} />
      )}
    </Stack>
  );
}

export function UsageSection({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row canWrap gap="xs" align="baseline" justify="space-between">
        <Text role="heading" variant="subheading">
          {t('billing.plan.thisMonth')}
        </Text>
        <Text variant="caption" isSecondary>
          {t('billing.plan.resets', { date: formatDate(t, plan.resetsAt) })}
        </Text>
      </Row>
      <Card>
        <Stack gap="sm">
          {QUOTAS.map((quota) => (
            <UsageMeter key={quota} label={t(`billing.plan.quota.${quota}`)} usage={plan[quota]} />
          ))}
        </Stack>
      </Card>
    </Stack>
  );
}
