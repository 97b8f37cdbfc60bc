import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/design-system';
import { useErrorMessage } from '@/services/api/useErrorMessage';
import { useIsOnline } from '@/services/network/network';
import type { SavePinMutation } from '@/services/parentPin/mutations';
import { unlockParentSide } from '@/services/parentPin/parentLock';

import { PinPad } from './PinPad';

interface NewPinFormProps {
  isFirstPin?: boolean;
  saveMutation: SavePinMutation;
  onError?: (error: Error) => void;
}

/** Takes a PIN twice, saves it and unlocks the parent side with it. */
export function NewPinForm({ isFirstPin = false, saveMutation, onError }: NewPinFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function confirmPin(pin: string): void {
    setHasMismatch(pin !== firstEntry);
    if (pin !== firstEntry) {
      setFirstEntry(null);
      saveMutation.reset();
      return;
    }
    saveMutation.mutate(pin, { onSuccess: () => unlockParentSide(pin), onError });
  }

  if (!useIsOnline()) {
    return (
      <StateView
        expression="asleep"
        title={t('parent.pin.offlineTitle')}
        hint={t('parent.pin.offlineHint')}
      />
    );
  }
  if (firstEntry === null) {
    return (
      <PinPad
        title={t(isFirstPin ? 'parent.pin.setTitle' : 'parent.pin.newTitle')}
        hint={t(isFirstPin ? 'parent.pin.setHint' : 'parent.pin.newHint')}
        errorMessage={hasMismatch ? t('parent.pin.mismatch') : undefined}
        isBusy={false}
        onComplete={setFirstEntry}
      />
    );
  }
  return (
    <PinPad
      title={t('parent.pin.confirmTitle')}
      hint={t('parent.pin.confirmHint')}
      errorMessage={saveMutation.error ? getErrorMessage(saveMutation.error) : undefined}
      isBusy={saveMutation.isPending}
      onComplete={confirmPin}
    />
  );
}
