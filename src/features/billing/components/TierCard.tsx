import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Row, SelectionMark, spacing, Text, tones } from '@/design-system';
import type { TierLimits } from '@/services/plan/tiers';

import { TierAllowances } from './TierAllowances';

interface TierCardProps {
  limits: TierLimits;
  isCurrent: boolean;
  price?: ReactNode;
  isSelected?: boolean;
  /** Makes the card a radio button. */
  onSelect?: () => void;
}

export function TierCard({ limits, isCurrent, price, isSelected, onSelect }: TierCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      isRow
      role={onSelect && 'radio'}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row canWrap gap="xxs" justify="space-between">
        <Row gap="xs">
          {onSelect && <SelectionMark shape="radio" isSelected={isSelected === true} />}
          <Text variant="heading">{t(`common.tier.${limits.tier}`)}</Text>
          {isCurrent && <Badge tone="correct" label={t('billing.paywall.current')} />}
        </Row>
        {price}
      </Row>
      <TierAllowances limits={limits} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  // The shadow thickens the border without moving the content.
  selectedCard: {
    borderColor: tones.accent.solid,
    boxShadow: `0 0 0 1px ${tones.accent.solid}, 0 0 0 5px ${tones.accent.tint}`,
  },
});
