import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { convertToUtterance } from '@/components/maths/convertToUtterance';
import { MathText } from '@/components/maths/MathText';
import { summarizeQuestion } from '@/components/questions/questionSummary';
import { getDisplayVerdict, VERDICT_TONES, VerdictIcon } from '@/components/questions/VerdictIcon';
import { Card, Row, spacing, Stack, Text, tones, useIsCompact, useTheme } from '@/design-system';
import { useLocale } from '@/services/i18n/useLocale';
import { getQuestionNumber, isChecked } from '@/services/scans/questions';
import type { Question } from '@/services/scans/types';
import { detectLocale } from '@/services/speech/language';

/** Describes every state that a tick or a cross does not already say. */
function getStatusNote(t: TFunction, question: Question): string {
  const verdict = getDisplayVerdict(question);
  const notes = [
    verdict !== 'correct' && verdict !== 'incorrect' && t(`results.verdict.${verdict}`),
    verdict === 'not_marked' &&
      question.notMarkedReason &&
      t(`results.notMarked.${question.notMarkedReason}.short`),
    question.verdictSource === 'parent' && t('results.question.markedByParent'),
    question.flaggedWrong && t('results.report.reported'),
  ];
  return notes.filter(Boolean).join(' · ');
}

interface QuestionRowProps {
  question: Question;
  onPress: () => void;
}

export function QuestionRow({ question, onPress }: QuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const locale = useLocale();
  const verdict = getDisplayVerdict(question);
  const number = getQuestionNumber(question);
  const summary = summarizeQuestion(question);
  const note = getStatusNote(t, question);
  const label = [
    t('results.question.title', { number }),
    convertToUtterance(summary, locale).text,
    note || t(`results.verdict.${verdict}`),
    isChecked(question) &&
      t('results.question.marks', { earned: question.marksEarned, count: question.marksAvailable }),
  ];
  return (
    <Card
      isRow
      aria-label={label.filter(Boolean).join(', ')}
      testID="question-row"
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs">
        <VerdictIcon verdict={verdict} />
        <Text variant="caption" isSecondary style={styles.number}>
          {t('results.question.shortTitle', { number })}
        </Text>
        <Stack flex={1}>
          <MathText variant={detectLocale(summary) ? 'body' : 'subheading'} weight="bold">
            {summary}
          </MathText>
          {note !== '' && (
            <Text variant="caption" color={tones[VERDICT_TONES[verdict]].text}>
              {note}
            </Text>
          )}
        </Stack>
        {isChecked(question) && (
          <Text variant="caption" isSecondary>
            {question.marksEarned}/{question.marksAvailable}
          </Text>
        )}
        {!isCompact && <ChevronRight color={colors.secondaryText} size={18} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  number: { minWidth: 28, maxWidth: 64 },
});
