import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { summarizeQuestion } from '@/components/questions/questionSummary';
import { getDisplayVerdict, VerdictIcon } from '@/components/questions/VerdictIcon';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Button, Card, Row, SCREEN_PADDING, Sheet, spacing, Stack, Text, useTheme } from '@/design-system';
import { getQuestionNumber } from '@/services/scans/questions';
import type { Question } from '@/services/scans/types';
import { detectLocale } from '@/services/speech/language';

function QuestionDetails({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { instruction, questionText, studentAnswer } = question;
  return (
    <Card style={styles.details}>
      <Row gap="xs" align="flex-start">
        <Stack flex={1} gap="xxs">
          {instruction !== null && <MathText isSecondary>{instruction}</MathText>}
          <MathText variant="subheading">{questionText}</MathText>
        </Stack>
        <ReadAloudButton text={[instruction, questionText].join('\n')} />
      </Row>
      {studentAnswer !== '' && (
        <Stack>
          <Text variant="caption" isSecondary>
            {t('tutor.yourAnswer', { verdict: t(`results.verdict.${getDisplayVerdict(question)}`) })}
          </Text>
          <MathText variant="subheading">{studentAnswer}</MathText>
        </Stack>
      )}
    </Card>
  );
}

/** A summary of the question above the thread. Pressing it shows the whole question. */
export function PinnedQuestion({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = summarizeQuestion(question);
  const number = getQuestionNumber(question);
  return (
    <>
      <Card
        isRow
        testID="pinned-question"
        accessibilityHint={t('tutor.showQuestion')}
        onPress={() => setIsExpanded(true)}
        style={styles.summary}
      >
        <Row gap="xs">
          <VerdictIcon verdict={getDisplayVerdict(question)} />
          <Text variant="caption" isSecondary>
            {t('results.question.shortTitle', { number })}
          </Text>
          <MathText variant={detectLocale(summary) ? 'body' : 'subheading'} weight="bold" style={styles.fill}>
            {summary}
          </MathText>
          <ChevronDown color={colors.secondaryText} size={18} />
        </Row>
      </Card>
      <Sheet
        isVisible={isExpanded}
        title={t('results.question.title', { number })}
        closeLabel={t('common.close')}
        onClose={() => setIsExpanded(false)}
      >
        <QuestionDetails question={question} />
        <Button variant="secondary" label={t('tutor.backToChat')} onPress={() => setIsExpanded(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: SCREEN_PADDING,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  details: { gap: spacing.sm },
  fill: { flex: 1 },
});
