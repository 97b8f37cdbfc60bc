import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Skeleton, Text } from '@/design-system';

export function TierPrice({ price, isLoading }: { price?: string; isLoading: boolean }): ReactElement | null {
  const { t } = useTranslation();
  if (price === undefined) {
    return isLoading ? <Skeleton width={104} height={22} /> : null;
  }
  return (
    <Row gap="xxs" align="baseline">
      <Text variant="subheading">{price}</Text>
      <Text variant="caption" isSecondary>
        {t('billing.paywall.perMonth')}
      </Text>
    </Row>
  );
}
