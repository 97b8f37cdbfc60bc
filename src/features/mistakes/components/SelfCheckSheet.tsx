import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirmation/ConfirmSheet';
import { LabelledAnswer } from '@/components/questions/LabelledAnswer';
import { Card, tones } from '@/design-system';

import type { Correction } from '../hooks/useCorrection';

/** For an answer that Leklek cannot judge: the child compares it with a sample, or shows it to a parent. */
export function SelfCheckSheet({ correction }: { correction: Correction }): ReactElement {
  const { t } = useTranslation();
  const sampleAnswer = correction.result?.sampleAnswer;
  const method = sampleAnswer ? 'compare' : 'askParent';
  return (
    <ConfirmSheet
      isVisible={correction.result?.outcome === 'needs_self_check'}
      title={t(`mistakes.selfCheck.${method}.title`)}
      message={t(`mistakes.selfCheck.${method}.message`)}
      confirmLabel={t(`mistakes.selfCheck.${method}.confirm`)}
      cancelLabel={t('mistakes.selfCheck.change')}
      isLoading={correction.isChecking}
      error={correction.error}
      onConfirm={correction.confirmSelfCheck}
      onCancel={correction.dismissResult}
    >
      <Card isRow>
        <LabelledAnswer label={t('mistakes.fix.label')} answer={correction.answer} />
      </Card>
      {typeof sampleAnswer === 'string' && (
        <Card isRow backgroundColor={tones.correct.tint}>
          <LabelledAnswer label={t('mistakes.selfCheck.sample')} answer={sampleAnswer} />
        </Card>
      )}
    </ConfirmSheet>
  );
}
