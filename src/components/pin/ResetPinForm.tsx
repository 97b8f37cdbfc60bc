import { type ReactElement, useState } from 'react';

import { getErrorCode } from '@/services/api/ApiError';
import { useResetPinMutation } from '@/services/parentPin/mutations';

import { NewPinForm } from './NewPinForm';
import { ResetCodeForm } from './ResetCodeForm';

/** "Forgot PIN": a sign-in code, then a new PIN. */
export function ResetPinForm({ contact }: { contact: string }): ReactElement {
  const [resetToken, setResetToken] = useState('');
  const resetMutation = useResetPinMutation(resetToken);

  function acceptResetToken(token: string): void {
    resetMutation.reset();
    setResetToken(token);
  }

  if (resetToken === '') {
    return (
      <ResetCodeForm contact={contact} previousError={resetMutation.error} onVerified={acceptResetToken} />
    );
  }
  return (
    <NewPinForm
      saveMutation={resetMutation}
      onError={(error) => getErrorCode(error) === 'invalid_code' && setResetToken('')}
    />
  );
}
