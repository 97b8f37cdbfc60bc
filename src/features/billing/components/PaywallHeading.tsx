import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Mascot, type MascotExpression, Row, Stack, Text, useIsCompact } from '@/design-system';
import { formatDate } from '@/services/i18n/dates';

import type { Offer } from '../offer';

function formatReason(t: TFunction, { reason, plan }: Offer): string {
  if (reason === 'lessons' || reason === 'upgrade') {
    return t(`billing.paywall.reason.${reason}`);
  }
  const limit = reason === 'children' ? plan.childLimit : plan[reason].limit;
  return limit === null
    ? t('billing.paywall.reason.upgrade')
    : t(`billing.paywall.reason.${reason}`, { count: limit, date: formatDate(t, plan.resetsAt) });
}

interface PaywallHeadingProps {
  title: string;
  offer: Offer;
  expression: MascotExpression;
}

export function PaywallHeading({ title, offer, expression }: PaywallHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Row gap="xs">
      <Stack flex={1} gap="xxs">
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant="caption" isSecondary>
          {formatReason(t, offer)}
        </Text>
      </Stack>
      <Mascot expression={expression} size={isCompact ? 60 : 92} isAnimated />
    </Row>
  );
}
