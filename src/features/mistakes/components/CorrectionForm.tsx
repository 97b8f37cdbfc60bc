import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmLeaveSheet } from '@/components/confirmation/ConfirmLeaveSheet';
import { Button, Screen, Stack, StateView, useAnnouncement } from '@/design-system';

import { AnswerControls } from './AnswerControls';
import { MistakePrompt } from './MistakePrompt';
import { RoundHeader } from './RoundHeader';
import { SelfCheckSheet } from './SelfCheckSheet';
import { useCorrection } from '../hooks/useCorrection';
import type { Mistake } from '../types';

// In characters. A shorter answer is quicker to type again than to be asked about.
const MIN_PROTECTED_ANSWER_LENGTH = 8;

interface CorrectionFormProps {
  mistake: Mistake;
  index: number;
  total: number;
  onNext: (isCorrected: boolean) => void;
}

export function CorrectionForm({ mistake, index, total, onNext }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const correction = useCorrection(mistake);
  const isCorrected = correction.result?.outcome === 'corrected';
  useAnnouncement(isCorrected ? t('mistakes.fix.corrected') : undefined);

  const header = (
    <RoundHeader
      index={index}
      total={total}
      isCorrected={isCorrected}
      onSkip={() => !correction.isChecking && onNext(false)}
    />
  );
  const footer = isCorrected ? (
    <Button
      label={t(index + 1 < total ? 'mistakes.fix.next' : 'mistakes.fix.finish')}
      onPress={() => onNext(true)}
    />
  ) : (
    <AnswerControls mistake={mistake} correction={correction} />
  );
  return (
    <Screen header={header} footer={footer}>
      <MistakePrompt mistake={mistake} correctedAnswer={isCorrected ? correction.answer : undefined} />
      {isCorrected && (
        <Stack role="alert" style={styles.feedback}>
          <StateView expression="cheer" title={t('mistakes.fix.corrected')} />
        </Stack>
      )}
      <SelfCheckSheet correction={correction} />
      <ConfirmLeaveSheet
        hasUnsavedWork={!isCorrected && correction.answer.length >= MIN_PROTECTED_ANSWER_LENGTH}
        title={t('mistakes.leave.title')}
        message={t('mistakes.leave.message')}
        confirmLabel={t('mistakes.leave.confirm')}
        cancelLabel={t('mistakes.leave.cancel')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ feedback: { flexGrow: 1 } });
