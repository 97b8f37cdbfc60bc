import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Notice, Row, spacing, Stack, Text, tones } from '@/design-system';
import type { Plan } from '@/services/api/types';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

import { formatPlanStatus } from '../formatPlanStatus';

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const showTiers = (): void => openPaywall('upgrade');
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <View style={styles.iconTile}>
          <Gem color={tones.accent.text} size={28} />
        </View>
        <Stack flex={1}>
          <Text role="heading" variant="title">
            {t(`billing.planName.${plan.tier}`)}
          </Text>
          <Text variant="caption" isSecondary>
            {formatPlanStatus(t, plan)}
          </Text>
        </Stack>
      </Row>
      {plan.subscription?.status === 'grace_period' && (
        <Notice
          message={t('billing.plan.paymentProblem', { store: t(`billing.store.${plan.subscription.store}`) })}
        />
      )}
      {plan.tier === 'ultra' ? (
        <Button variant="tinted" label={t('billing.plan.change')} onPress={showTiers} />
      ) : (
        <Button label={t('billing.plan.upgrade')} onPress={showTiers} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  iconTile: { padding: spacing.sm, borderRadius: 14, backgroundColor: tones.accent.tint },
});
