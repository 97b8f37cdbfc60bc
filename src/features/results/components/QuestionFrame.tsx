import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { IconButton, Row, Screen, Stack, Text } from '@/design-system';
import { getQuestionNumber } from '@/services/scans/questions';
import type { Question, Scan } from '@/services/scans/types';

import { ReportButton } from './ReportButton';

export interface QuestionViewProps {
  scan: Scan;
  question: Question;
  onOpenQuestion: (question: Question) => void;
}

interface QuestionFrameProps extends QuestionViewProps {
  children: ReactNode;
  /** The main action, between the previous and next buttons. */
  action?: ReactElement;
  /** A full-width button under the main action. */
  secondaryAction?: ReactElement;
  /** Stays in view above the action and the keyboard. */
  controls?: ReactNode;
}

/** The header and footer that a question has in every state. */
export function QuestionFrame({
  scan,
  question,
  onOpenQuestion,
  children,
  action,
  secondaryAction,
  controls,
}: QuestionFrameProps): ReactElement {
  const { t } = useTranslation();
  const index = scan.questions.indexOf(question);
  const previousQuestion = scan.questions[index - 1];
  const nextQuestion = scan.questions[index + 1];

  const header = (
    <ScreenHeader
      title={t('results.question.title', { number: getQuestionNumber(question) })}
      trailing={<ReportButton questions={[question]} />}
    />
  );
  const footer = (
    <>
      {controls}
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          label={t('results.question.previous')}
          disabled={!previousQuestion}
          onPress={() => previousQuestion && onOpenQuestion(previousQuestion)}
        />
        <Stack flex={1}>
          {action ?? (
            <Text weight="bold" isSecondary align="center">
              {t('results.question.position', { number: index + 1, total: scan.questions.length })}
            </Text>
          )}
        </Stack>
        <IconButton
          icon={ChevronRight}
          label={t('results.question.next')}
          disabled={!nextQuestion}
          onPress={() => nextQuestion && onOpenQuestion(nextQuestion)}
        />
      </Row>
      {secondaryAction}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
