import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnswerInput } from '@/components/answerInput/AnswerInput';
import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, Row } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';

import { RetryFeedback } from './RetryFeedback';
import type { Correction } from '../hooks/useCorrection';
import type { Mistake } from '../types';

interface AnswerControlsProps {
  mistake: Mistake;
  correction: Correction;
}

export function AnswerControls({ mistake, correction }: AnswerControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archived, grade } = useActiveChild();
  const { answer, result } = correction;

  if (archived) {
    return <ArchivedChildNotice />;
  }
  return (
    <>
      {result?.outcome === 'incorrect' && (
        <RetryFeedback mistake={mistake} hint={result.hint} wrongTryCount={correction.wrongTryCount} />
      )}
      {!result && <ErrorNotice error={correction.error} />}
      <AnswerInput
        label={t('mistakes.fix.label')}
        subject={mistake.subject}
        grade={grade}
        questionText={mistake.questionText}
        value={answer}
        onChange={correction.changeAnswer}
        onSubmit={correction.checkAnswer}
      />
      <Row gap="xs" align="stretch">
        <Button
          variant="secondary"
          label={t('results.actions.askWhy')}
          onPress={() => navigation.navigate('Tutor', { scanId: mistake.scanId, questionId: mistake.id })}
          style={styles.button}
        />
        <Button
          label={t('mistakes.fix.check')}
          disabled={answer.trim() === '' || result !== undefined}
          isLoading={correction.isChecking}
          onPress={correction.checkAnswer}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
