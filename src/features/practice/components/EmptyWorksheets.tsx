import Camera from 'lucide-react-native/icons/camera';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, palette, Row, spacing, Stack, subjectColors, Text } from '@/design-system';

const STEPS = [
  { name: 'print', Icon: Printer, tint: subjectColors.maths.tint },
  { name: 'write', Icon: PencilLine, tint: subjectColors.english.tint },
  { name: 'snap', Icon: Camera, tint: subjectColors.chinese.tint },
] as const;

export function EmptyWorksheets(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="subheading" align="center">
        {t('practice.empty.title')}
      </Text>
      <Row align="flex-start" gap="xs">
        {STEPS.map(({ name, Icon, tint }) => (
          <Stack key={name} flex={1} gap="xs" align="center">
            <View style={[styles.tile, { backgroundColor: tint }]}>
              <Icon color={palette.ink} size={24} strokeWidth={2.2} />
            </View>
            <Text variant="caption" isSecondary align="center">
              {t(`practice.empty.${name}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tile: { padding: spacing.sm, borderRadius: spacing.md },
});
