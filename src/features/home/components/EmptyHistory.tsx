import Camera from 'lucide-react-native/icons/camera';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, palette, Row, spacing, Stack, subjectColors, Text } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';

const STEPS = [
  { name: 'light', icon: Sun, color: palette.apricot },
  { name: 'snap', icon: Camera, color: subjectColors.maths.tint },
  { name: 'marks', icon: CheckCheck, color: subjectColors.english.tint },
] as const;

/** Explains the first photo, unless the child is archived and cannot take one. */
export function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  if (useActiveChild().archived) {
    return (
      <Text isSecondary align="center" style={styles.card}>
        {t('home.readOnly.noHomework')}
      </Text>
    );
  }
  return (
    <Card style={styles.card}>
      <Stack gap="xxs">
        <Text role="heading" variant="heading" align="center">
          {t('home.firstPhoto.title')}
        </Text>
        <Text isSecondary align="center">
          {t('home.firstPhoto.hint')}
        </Text>
      </Stack>
      <Row align="flex-start" gap="xs">
        {STEPS.map(({ name, icon: Icon, color }) => (
          <Stack key={name} flex={1} align="center" gap="xs">
            <Stack align="center" justify="center" style={[styles.tile, { backgroundColor: color }]}>
              <Icon color={palette.ink} size={28} strokeWidth={2.2} />
            </Stack>
            <Text variant="caption" weight="bold" align="center">
              {t(`home.firstPhoto.${name}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xl },
  tile: { width: 64, height: 64, borderRadius: 22 },
});
