import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { Button, Screen, StateView } from '@/design-system';

import { Celebration } from './Celebration';
import type { RoundOutcome } from '../roundOutcome';

function OutcomeMessage({ correctedCount, remainingCount }: RoundOutcome): ReactElement {
  const { t } = useTranslation();
  const remainingHint = t('mistakes.summary.remaining', { count: remainingCount });
  if (correctedCount > 0) {
    return remainingCount > 0 ? (
      <Celebration
        correctedCount={correctedCount}
        title={t('mistakes.summary.progress')}
        hint={remainingHint}
      />
    ) : (
      <Celebration
        correctedCount={correctedCount}
        title={t('mistakes.allFixed')}
        hint={t('mistakes.summary.allFixedHint')}
      />
    );
  }
  return remainingCount > 0 ? (
    <StateView expression="smile" title={t('mistakes.summary.later')} hint={remainingHint} />
  ) : (
    <StateView expression="smile" title={t('mistakes.empty.title')} />
  );
}

interface RoundSummaryProps {
  outcome: RoundOutcome;
  onContinue: () => void;
}

export function RoundSummary({ outcome, onContinue }: RoundSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMore = outcome.remainingCount > 0;
  const footer = (
    <>
      {hasMore && (
        <Button
          label={t(
            outcome.areOnlySkippedLeft ? 'mistakes.summary.retrySkipped' : 'mistakes.summary.continue',
          )}
          onPress={onContinue}
        />
      )}
      <Button
        variant={hasMore ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader leftAction="close" />} footer={footer}>
      <OutcomeMessage {...outcome} />
    </Screen>
  );
}
