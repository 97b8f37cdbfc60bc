import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorCode } from '@/services/api/ApiError';

import { CODE_LENGTH, extractCodeDigits } from './CodeInput';

interface CodeEntryOptions<Result> {
  /** Shown, but not submitted. */
  initialCode?: string;
  onVerified?: (result: Result) => void;
}

interface CodeEntry {
  code: string;
  isCodeInvalid: boolean;
  changeCode: (digits: string) => void;
  submitCode: () => void;
}

/** Holds a one-time code, submits it at its last digit, and clears it if the server rejects it. */
export function useCodeEntry<Result>(
  verifyMutation: UseMutationResult<Result, Error, string>,
  { initialCode = '', onVerified }: CodeEntryOptions<Result>,
): CodeEntry {
  const [code, setCode] = useState(extractCodeDigits(initialCode));

  function verifyCode(digits: string): void {
    verifyMutation.mutate(digits, {
      onSuccess: onVerified,
      onError: (error) => getErrorCode(error) === 'invalid_code' && setCode(''),
    });
  }

  function changeCode(digits: string): void {
    if (verifyMutation.isPending) {
      return;
    }
    setCode(digits);
    verifyMutation.reset();
    if (digits.length === CODE_LENGTH) {
      verifyCode(digits);
    }
  }

  return {
    code,
    isCodeInvalid: getErrorCode(verifyMutation.error) === 'invalid_code',
    changeCode,
    submitCode: () => verifyCode(code),
  };
}
