import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, Stack, StateView, Text } from '@/design-system';

import { TierCard } from './TierCard';
import { formatPlanStatus } from '../formatPlanStatus';
import type { Offer } from '../offer';

export function UpgradeSuccess({
  offer,
  onContinue,
}: {
  offer: Offer;
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const limits = offer.tiers.find(({ tier }) => tier === offer.plan.tier);
  return (
    <Screen footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <Stack gap="sm" justify="center" style={styles.content}>
        <View>
          <StateView
            expression="cheer"
            title={t('billing.paywall.successTitle', { tier: t(`common.tier.${offer.plan.tier}`) })}
            hint={t('billing.paywall.successHint')}
          />
        </View>
        {limits && <TierCard limits={limits} isCurrent />}
        <Text variant="caption" isSecondary align="center">
          {formatPlanStatus(t, offer.plan)}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
