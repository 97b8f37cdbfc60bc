import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { LabelledAnswer } from '@/components/questions/LabelledAnswer';
import { QuestionCrop } from '@/components/questions/QuestionCrop';
import { VERDICT_TONES } from '@/components/questions/VerdictIcon';
import { SubjectIcon } from '@/components/SubjectIcon';
import { Badge, Card, Row, spacing, Stack, Text, tones } from '@/design-system';
import { formatRelativeDate } from '@/services/i18n/dates';
import { getQuestionNumber, hasReliableText } from '@/services/scans/questions';

import type { ReviewQuestion } from '../hooks/useReviewQuery';

function describeReason(t: TFunction, { flaggedWrong, flagReason, notMarkedReason }: ReviewQuestion): string {
  return flaggedWrong
    ? t(`review.flag.${flagReason ?? 'other'}`)
    : t(`review.notMarked.${notMarkedReason ?? 'no_model'}`);
}

interface ReviewCardProps {
  question: ReviewQuestion;
  /** The verdict buttons. */
  children: ReactNode;
}

export function ReviewCard({ question, children }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { subject, instruction, questionText, studentAnswer, correctAnswer, flaggedWrong } = question;
  return (
    <Card testID="review-card" style={styles.card}>
      <Row gap="sm">
        <SubjectIcon subject={subject} size={40} />
        <Row flex={1} canWrap gap="xxs" justify="space-between">
          <Stack>
            <Text role="heading" weight="bold">
              {t('results.question.title', { number: getQuestionNumber(question) })}
            </Text>
            <Text variant="caption" isSecondary>
              {t(`common.subject.${subject}`)} · {formatRelativeDate(t, question.scannedAt)}
            </Text>
          </Stack>
          <Badge tone={VERDICT_TONES[question.verdict]} label={t(`review.status.${question.verdict}`)} />
        </Row>
      </Row>
      <Text
        variant="caption"
        weight={flaggedWrong ? 'bold' : 'regular'}
        isSecondary
        color={flaggedWrong ? tones.attention.text : undefined}
      >
        {describeReason(t, question)}
      </Text>
      {instruction !== null && <MathText>{instruction}</MathText>}
      <QuestionCrop cropPath={question.cropPath} />
      {hasReliableText(question) && <MathText>{questionText}</MathText>}
      <Row canWrap gap="sm" align="flex-start">
        {studentAnswer !== '' && <LabelledAnswer label={t('review.readAs')} answer={studentAnswer} />}
        {correctAnswer !== '' && <LabelledAnswer label={t('review.expected')} answer={correctAnswer} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
