import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text, tones } from '@/design-system';

export function LessonsNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" justify="center">
      <CirclePlay color={tones.accent.text} size={18} />
      <Text variant="caption" isSecondary style={styles.label}>
        {t('billing.paywall.lessonsNote')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
