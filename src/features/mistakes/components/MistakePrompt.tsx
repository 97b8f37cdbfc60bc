import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { chooseTextVariant } from '@/components/maths/textSize';
import { QuestionCrop } from '@/components/questions/QuestionCrop';
import { VerdictIcon } from '@/components/questions/VerdictIcon';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Badge, Card, Row, spacing, Stack, subjectColors, Text, tones, useIsCompact } from '@/design-system';
import { useTopicName } from '@/services/scans/useTopicName';

import type { Mistake } from '../types';

function EarlierAnswer({ mistake: { verdict, studentAnswer } }: { mistake: Mistake }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row canWrap gap="xs">
      <VerdictIcon verdict={verdict} size={24} />
      <Text isSecondary>
        {t(verdict === 'unanswered' ? 'mistakes.fix.earlierBlank' : 'mistakes.fix.earlierAnswer')}
      </Text>
      {studentAnswer !== '' && (
        <MathText testID="earlier-answer" weight="bold" style={styles.answer}>
          {studentAnswer}
        </MathText>
      )}
    </Row>
  );
}

function CorrectedAnswer({ answer }: { answer: string }): ReactElement {
  return (
    <Card isRow backgroundColor={tones.correct.tint}>
      <Row gap="xs">
        <VerdictIcon verdict="correct" />
        <Stack flex={1}>
          <MathText variant={chooseTextVariant(answer, useIsCompact())}>{answer}</MathText>
        </Stack>
      </Row>
    </Card>
  );
}

interface MistakePromptProps {
  mistake: Mistake;
  /** Once set, it replaces the earlier answer and the photo. */
  correctedAnswer: string | undefined;
}

export function MistakePrompt({ mistake, correctedAnswer }: MistakePromptProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const isCompact = useIsCompact();
  const { subject, topic, instruction, questionText } = mistake;
  return (
    <Card isRow={isCompact} style={{ gap: isCompact ? spacing.xxs : spacing.sm }}>
      {topic && !isCompact && (
        <Row>
          <Badge label={getTopicName(topic)} backgroundColor={subjectColors[subject].tint} />
        </Row>
      )}
      <Stack gap="xxs" style={isCompact && styles.questionFirst}>
        {instruction !== null && <MathText isSecondary>{instruction}</MathText>}
        <Row gap="xxs">
          <Stack flex={1}>
            <MathText variant={chooseTextVariant(questionText, isCompact)}>{questionText}</MathText>
          </Stack>
          <ReadAloudButton
            label={t('results.readAloud.question')}
            text={[instruction, questionText].join('\n')}
          />
        </Row>
      </Stack>
      {correctedAnswer ? (
        <CorrectedAnswer answer={correctedAnswer} />
      ) : (
        <>
          <EarlierAnswer mistake={mistake} />
          <QuestionCrop cropPath={mistake.cropPath} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { maxWidth: '100%' },
  // Above a small phone's keyboard there is room for the question or its instruction, not both.
  questionFirst: { flexDirection: 'column-reverse' },
});
