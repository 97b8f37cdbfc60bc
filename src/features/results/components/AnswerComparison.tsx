import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { chooseTextVariant } from '@/components/maths/textSize';
import { VERDICT_TONES, VerdictIcon } from '@/components/questions/VerdictIcon';
import { Row, spacing, Stack, Text, tones, useIsCompact, useTheme } from '@/design-system';
import type { Question, Verdict } from '@/services/scans/types';

interface AnswerTileProps {
  label: string;
  answer: string;
  verdict: Verdict;
  testID: string;
}

function AnswerTile({ label, answer, verdict, testID }: AnswerTileProps): ReactElement {
  const { card } = useTheme();
  const variant = chooseTextVariant(answer, useIsCompact());
  const backgroundColor = tones[VERDICT_TONES[verdict]].tint;
  return (
    <Stack testID={testID} style={[styles.tile, { backgroundColor, borderRadius: card.rowRadius }]}>
      <Text variant="caption">{label}</Text>
      <Row gap="xxs" justify="space-between" style={styles.answer}>
        <MathText variant={variant}>{answer}</MathText>
        <VerdictIcon verdict={verdict} size={28} />
      </Row>
    </Stack>
  );
}

/** The two answers side by side, or one above the other when they need the width. */
export function AnswerComparison({ question }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  const { verdict, correctAnswer } = question;
  const studentAnswer = verdict === 'unanswered' ? t('results.question.leftBlank') : question.studentAnswer;
  const showsCorrectAnswer = correctAnswer !== '' && correctAnswer !== studentAnswer;
  if (studentAnswer === '' && !showsCorrectAnswer) {
    return null;
  }
  return (
    <Row canWrap gap="xs" align="stretch">
      {studentAnswer !== '' && (
        <AnswerTile
          label={t('results.question.youWrote')}
          answer={studentAnswer}
          verdict={verdict}
          testID="student-answer"
        />
      )}
      {showsCorrectAnswer && (
        <AnswerTile
          label={t('results.question.correctAnswer')}
          answer={correctAnswer}
          verdict="correct"
          testID="correct-answer"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '42%',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
  answer: { flexGrow: 1 },
});
