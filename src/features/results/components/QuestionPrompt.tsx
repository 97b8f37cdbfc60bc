import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MathText } from '@/components/maths/MathText';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Badge, Row, Stack, subjectColors, Text } from '@/design-system';
import type { Schemas } from '@/services/api/types';
import { isChecked } from '@/services/scans/questions';
import type { Question } from '@/services/scans/types';
import { useTopicName } from '@/services/scans/useTopicName';

import { chooseTextVariant } from '../textSize';

interface QuestionPromptProps {
  question: Question;
  subject: Schemas['Subject'];
}

/** The topic, the marks and the typeset question. */
export function QuestionPrompt({ question, subject }: QuestionPromptProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const { topic, instruction, questionText } = question;
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Row flex={1} gap="xs" canWrap>
          <Badge
            label={topic ? getTopicName(topic) : t(`common.subject.${subject}`)}
            backgroundColor={subjectColors[subject].tint}
          />
          <Text variant="caption" isSecondary>
            {isChecked(question)
              ? t('results.question.marks', { earned: question.marksEarned, count: question.marksAvailable })
              : t('results.verdict.not_marked')}
          </Text>
        </Row>
        <ReadAloudButton
          label={t('results.readAloud.question')}
          text={[instruction, questionText].join('\n')}
        />
      </Row>
      {instruction !== null && <MathText isSecondary>{instruction}</MathText>}
      {questionText !== '' && (
        <MathText variant={chooseTextVariant(questionText)} testID="question-text">
          {questionText}
        </MathText>
      )}
    </Stack>
  );
}
