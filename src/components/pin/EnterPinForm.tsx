import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/services/api/useErrorMessage';
import { readLocalPin } from '@/services/parentPin/localPin';
import { useVerifyPinMutation } from '@/services/parentPin/mutations';
import { unlockParentSide } from '@/services/parentPin/parentLock';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session/SessionContext';

import { LockoutCountdown } from './LockoutCountdown';
import { PinPad } from './PinPad';

export function EnterPinForm({ onForgot }: { onForgot: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { secureStorage, crashReporter } = useServices();
  const { accountId } = useSession();
  const verifyMutation = useVerifyPinMutation();
  const [lockedUntilMs, setLockedUntilMs] = useState<number | null>(null);

  useEffect(() => {
    readLocalPin(secureStorage, accountId)
      .then((localPin) => localPin.lockedUntilMs > Date.now() && setLockedUntilMs(localPin.lockedUntilMs))
      .catch(crashReporter.reportError);
  }, [secureStorage, crashReporter, accountId]);

  function submitPin(pin: string): void {
    verifyMutation.mutate(pin, {
      onSuccess: (verdict) => {
        if (verdict.status === 'correct') {
          unlockParentSide(pin);
        } else if (verdict.status === 'locked') {
          setLockedUntilMs(verdict.lockedUntilMs);
        }
      },
    });
  }

  function getFailureMessage(): string | undefined {
    const { data: verdict, error } = verifyMutation;
    if (verdict?.status === 'incorrect') {
      return t('parent.pin.incorrect', { count: verdict.remainingAttempts });
    }
    if (verdict?.status === 'unverifiable') {
      return t('parent.pin.needsConnection');
    }
    return error ? getErrorMessage(error) : undefined;
  }

  if (lockedUntilMs !== null) {
    return (
      <LockoutCountdown
        lockedUntilMs={lockedUntilMs}
        onEnd={() => setLockedUntilMs(null)}
        onForgot={onForgot}
      />
    );
  }
  return (
    <PinPad
      title={t('parent.pin.enterTitle')}
      hint={t('parent.pin.enterHint')}
      errorMessage={getFailureMessage()}
      isBusy={verifyMutation.isPending}
      onComplete={submitPin}
      onForgot={onForgot}
    />
  );
}
