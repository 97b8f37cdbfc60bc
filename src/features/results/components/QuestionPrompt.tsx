import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MathText } from '@/components/maths/MathText';
import { chooseTextVariant } from '@/components/maths/textSize';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Badge, Row, Stack, subjectColors, Text, useIsCompact } from '@/design-system';
import { hasReliableText, isChecked } from '@/services/scans/questions';
import type { Subject } from '@/services/scans/subjects';
import type { Question } from '@/services/scans/types';
import { useTopicName } from '@/services/scans/useTopicName';

// In characters. A longer question takes the card's whole width, with the read-aloud button above it.
const MAX_SHORT_LENGTH = 15;

interface QuestionPromptProps {
  question: Question;
  subject: Subject;
}

/** The topic, the marks and the typeset question. */
export function QuestionPrompt({ question, subject }: QuestionPromptProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const { topic, instruction, questionText } = question;
  const variant = chooseTextVariant(questionText, useIsCompact());
  const isTextShown = hasReliableText(question);
  const isButtonAbove = !isTextShown || instruction !== null || questionText.length > MAX_SHORT_LENGTH;
  const readAloudButton = (
    <ReadAloudButton label={t('results.readAloud.question')} text={[instruction, questionText].join('\n')} />
  );
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Row flex={1} gap="xs" canWrap justify={isButtonAbove ? 'flex-start' : 'space-between'}>
          <Badge
            label={topic ? getTopicName(topic) : t(`common.subject.${subject}`)}
            backgroundColor={subjectColors[subject].tint}
          />
          <Stack>
            <Text variant="caption" isSecondary>
              {isChecked(question)
                ? t('results.question.marks', {
                    earned: question.marksEarned,
                    count: question.marksAvailable,
                  })
                : t('results.verdict.not_marked')}
            </Text>
          </Stack>
        </Row>
        {isButtonAbove && readAloudButton}
      </Row>
      {instruction !== null && <MathText isSecondary>{instruction}</MathText>}
      {isTextShown && (
        <Row gap="xxs">
          <Stack flex={1}>
            <MathText variant={variant}>{questionText}</MathText>
          </Stack>
          {!isButtonAbove && readAloudButton}
        </Row>
      )}
    </Stack>
  );
}
