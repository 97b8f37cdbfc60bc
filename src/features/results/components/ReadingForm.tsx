import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnswerInput } from '@/components/answerInput/AnswerInput';
import { QuestionCrop } from '@/components/questions/QuestionCrop';
import { VerdictIcon } from '@/components/questions/VerdictIcon';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, Card, Row, spacing, Stack, Text, useAnnouncement, useIsCompact } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import type { Question, Scan } from '@/services/scans/types';

import { MascotSpacer } from './MascotSpacer';
import { QuestionFrame, type QuestionViewProps } from './QuestionFrame';
import { describeVerdict } from '../describeVerdict';
import { useConfirmReadingMutation } from '../hooks/useQuestionMutations';

// Leaves the keypad in view on a small phone.
const COMPACT_CROP_HEIGHT = 110;

/** The server takes one line: the result of a calculation's working, or a whole sentence. */
function getInitialAnswer({ subject }: Scan, { studentAnswer }: Question): string {
  const lines = studentAnswer.trim().split('\n');
  return (subject === 'maths' ? lines.slice(-1) : lines).join(' ');
}

function ConfirmedVerdict({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const description = describeVerdict(t, question);
  useAnnouncement(description);
  return (
    <Row role="status" gap="xxs" justify="center">
      <VerdictIcon verdict={question.verdict} size={24} />
      <Text weight="bold">{description}</Text>
    </Row>
  );
}

interface ReadingFormProps extends QuestionViewProps {
  /** The reading confirmed just before this one, whose verdict the child has not seen yet. */
  confirmedQuestion: Question | undefined;
  onConfirmed: (updatedScan: Scan) => void;
}

/** Asks what the child wrote where the handwriting was doubtful. The correct answer is not known to it. */
export function ReadingForm({
  confirmedQuestion,
  onConfirmed,
  ...viewProps
}: ReadingFormProps): ReactElement {
  const { t } = useTranslation();
  const { scan, question } = viewProps;
  const { archived, grade } = useActiveChild();
  const isCompact = useIsCompact();
  const [answer, setAnswer] = useState(getInitialAnswer(scan, question));
  const confirmMutation = useConfirmReadingMutation(question);
  const isBlank = answer.trim() === '';

  function confirmReading(): void {
    confirmMutation.mutate(answer.trim(), { onSuccess: onConfirmed });
  }

  const controls = archived ? (
    <ArchivedChildNotice />
  ) : (
    <>
      <ErrorNotice error={confirmMutation.error} />
      <AnswerInput
        label={t('results.reading.label')}
        subject={scan.subject}
        grade={grade}
        questionText={question.questionText}
        value={answer}
        onChange={setAnswer}
        onSubmit={() => !isBlank && confirmReading()}
      />
    </>
  );
  const confirmButton = (
    <Button
      variant={isBlank ? 'secondary' : 'primary'}
      label={t(isBlank ? 'results.reading.confirmBlank' : 'results.reading.confirm')}
      isLoading={confirmMutation.isPending}
      onPress={confirmReading}
    />
  );
  return (
    <QuestionFrame {...viewProps} action={archived ? undefined : confirmButton} controls={controls}>
      {confirmedQuestion && <ConfirmedVerdict question={confirmedQuestion} />}
      <MascotSpacer />
      <Card isRow={isCompact} style={styles.card}>
        <Row gap="xs">
          <Stack flex={1}>
            <Text role="heading" variant={isCompact ? 'subheading' : 'title'}>
              {t('results.reading.title')}
            </Text>
            <Text variant="caption" isSecondary>
              {t('results.reading.hint')}
            </Text>
          </Stack>
          <ReadAloudButton text={`${t('results.reading.title')}\n${t('results.reading.hint')}`} />
        </Row>
        <QuestionCrop cropPath={question.cropPath} maxHeight={isCompact ? COMPACT_CROP_HEIGHT : undefined} />
      </Card>
    </QuestionFrame>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
