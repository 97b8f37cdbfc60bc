import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Mascot,
  type MascotExpression,
  palette,
  Row,
  ScoreRing,
  spacing,
  Stack,
  subjectColors,
  Text,
  tones,
  useIsCompact,
} from '@/design-system';
import { isSecondaryGrade, useActiveChild } from '@/services/children/activeChild';
import type { Scan } from '@/services/scans/types';

import { getOutcome, type Outcome } from '../outcome';

interface Appearance {
  backgroundColor: string;
  expression: MascotExpression;
}

const CELEBRATING: Appearance = { backgroundColor: subjectColors.english.tint, expression: 'cheer' };
const ENCOURAGING: Appearance = { backgroundColor: palette.apricot, expression: 'smile' };
const UNDECIDED: Appearance = { backgroundColor: tones.accent.tint, expression: 'think' };

const APPEARANCES: Record<Outcome, Appearance> = {
  allCorrect: CELEBRATING,
  allCorrected: CELEBRATING,
  highScore: CELEBRATING,
  correctSoFar: { ...CELEBRATING, expression: 'smile' },
  middleScore: ENCOURAGING,
  lowScore: ENCOURAGING,
  readingsToConfirm: UNDECIDED,
  nothingAnswered: UNDECIDED,
  nothingMarked: UNDECIDED,
};

export function ScoreCard({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const context = isSecondaryGrade(useActiveChild().grade) ? 'secondary' : undefined;
  const outcome = getOutcome(scan);
  const { backgroundColor, expression } = APPEARANCES[outcome];
  const hasScore = scan.scoreAvailable > 0 && outcome !== 'nothingAnswered';
  return (
    <Card accessible backgroundColor={backgroundColor} testID="score-card" style={styles.card}>
      <Row>
        {hasScore && (
          <ScoreRing
            isAnimated
            earned={scan.scoreEarned}
            available={scan.scoreAvailable}
            size={isCompact ? 60 : 72}
            trackColor={palette.white}
          />
        )}
        <Stack flex={1} style={hasScore && styles.besideRing}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            {t(`results.summary.${outcome}.title`, { context })}
          </Text>
          <Text variant="caption">
            {t(`results.summary.${outcome}.hint`, { context, mistakeCount: scan.openMistakeCount })}
          </Text>
        </Stack>
        <Mascot expression={expression} size={isCompact ? 52 : 72} isAnimated />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
  besideRing: { paddingLeft: spacing.sm },
});
