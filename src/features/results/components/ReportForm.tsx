import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import { summarizeQuestion } from '@/components/questions/questionSummary';
import { getDisplayVerdict, VerdictIcon } from '@/components/questions/VerdictIcon';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, Card, Row, SelectionMark, Stack, StateView, Text } from '@/design-system';
import type { Question } from '@/services/scans/types';

import { type FlagReason, useFlagQuestionMutation } from '../hooks/useQuestionMutations';

interface ReportFormProps {
  question: Question;
  onChangeQuestion?: () => void;
  onDone: () => void;
}

export function ReportForm({ question, onChangeQuestion, onDone }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState(question.flagReason);
  const flagMutation = useFlagQuestionMutation(question);
  const reasons: FlagReason[] = [
    'answer_misread',
    question.isCorrect ? 'answer_is_wrong' : 'answer_is_right',
    'question_misread',
    'other',
  ];

  if (flagMutation.isSuccess) {
    return (
      <>
        <StateView
          isSmall
          expression="smile"
          title={t('results.report.sentTitle')}
          hint={t('results.report.sentHint')}
        />
        <Button label={t('common.done')} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Row gap="xs">
        <VerdictIcon verdict={getDisplayVerdict(question)} />
        <MathText variant="subheading" style={styles.fill}>
          {summarizeQuestion(question)}
        </MathText>
        {onChangeQuestion && (
          <Button variant="link" label={t('results.report.changeQuestion')} onPress={onChangeQuestion} />
        )}
      </Row>
      <Stack gap="xs" role="radiogroup" aria-label={t('results.report.chooseReason')}>
        {reasons.map((reason) => (
          <Card
            key={reason}
            isRow
            role="radio"
            aria-checked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          >
            <Row gap="sm">
              <SelectionMark shape="radio" isSelected={reason === selectedReason} />
              <Text weight="bold" style={styles.fill}>
                {t(`results.report.reason.${reason}`)}
              </Text>
            </Row>
          </Card>
        ))}
      </Stack>
      <ErrorNotice error={flagMutation.error} />
      <Button
        label={t('results.report.send')}
        disabled={selectedReason === null}
        isLoading={flagMutation.isPending}
        onPress={() => selectedReason && flagMutation.mutate(selectedReason)}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
