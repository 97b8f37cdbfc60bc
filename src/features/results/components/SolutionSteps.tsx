import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Card, PILL_RADIUS, Row, spacing, Stack, Text, tones } from '@/design-system';
import type { Question } from '@/services/scans/types';

export function SolutionSteps({ steps }: Pick<Question, 'steps'>): ReactElement {
  const { t } = useTranslation();
  const spokenText = steps.flatMap(({ explanation, calculation }) => [explanation, calculation]).join('\n');
  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {t('results.question.steps')}
        </Text>
        <ReadAloudButton label={t('results.readAloud.steps')} text={spokenText} />
      </Row>
      <Stack gap="sm" role="list">
        {steps.map(({ explanation, calculation }, index) => (
          <Row key={index} role="listitem" gap="sm" align="flex-start">
            <Stack align="center" justify="center" style={styles.number}>
              <Text variant="caption" weight="bold">
                {index + 1}
              </Text>
            </Stack>
            <Stack flex={1} style={styles.step}>
              <MathText isSecondary>{explanation}</MathText>
              {calculation !== null && <MathText variant="heading">{calculation}</MathText>}
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.sm },
  number: { width: 32, height: 32, borderRadius: PILL_RADIUS, backgroundColor: tones.accent.tint },
  step: { paddingTop: spacing.xxs },
});
