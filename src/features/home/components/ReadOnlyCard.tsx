import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Mascot, Row, spacing, Stack, Text, tones } from '@/design-system';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

/** Replaces `CaptureCard` for an archived child. */
export function ReadOnlyCard(): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <Card backgroundColor={tones.accent.tint} style={styles.card}>
      <Row gap="xs">
        <Stack flex={1} gap="xxs">
          <Text role="heading" variant="heading">
            {t('home.readOnly.title')}
          </Text>
          <Text variant="caption" isSecondary>
            {t('common.archivedChild')}
          </Text>
        </Stack>
        <Mascot expression="asleep" size={88} isAnimated />
      </Row>
      <Button variant="secondary" label={t('common.seePlans')} onPress={() => openPaywall('children')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
