import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createTimedFetch, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { useActiveChild } from '@/services/children/activeChild';
import { getChildWorkKey } from '@/services/children/queries';
import { getScanQueryKey, MARKING_TIMEOUT_MS } from '@/services/scans/queries';
import { useServices } from '@/services/ServicesProvider';

import type { CorrectionResult, Mistake } from '../types';

// In characters. A wrong answer this short is cleared, because young children type on without deleting.
const MAX_CLEARED_ANSWER_LENGTH = 4;

export interface Correction {
  answer: string;
  /** The result of the last try, until `answer` is edited. */
  result: CorrectionResult | undefined;
  wrongTryCount: number;
  isChecking: boolean;
  error: Error | null;
  changeAnswer: (answer: string) => void;
  checkAnswer: () => void;
  confirmSelfCheck: () => void;
  dismissResult: () => void;
}

/** The child's tries at one mistake. */
export function useCorrection(mistake: Mistake): Correction {
  const { api, fetch } = useServices();
  const queryClient = useQueryClient();
  const child = useActiveChild();
  const [answer, setAnswer] = useState('');
  const [result, setResult] = useState<CorrectionResult>();
  const [wrongTryCount, setWrongTryCount] = useState(0);

  const mutation = useMutation({
    mutationFn: (body: Schemas['CorrectionInput']) =>
      unwrapResponse(
        api.POST('/questions/{question_id}/correction', {
          params: { path: { question_id: mistake.id } },
          body,
          fetch: createTimedFetch(fetch, MARKING_TIMEOUT_MS),
        }),
      ),
    onSuccess: (newResult) => {
      setResult(newResult);
      if (newResult.outcome === 'incorrect') {
        setWrongTryCount((count) => count + 1);
        setAnswer((wrongAnswer) => (wrongAnswer.length > MAX_CLEARED_ANSWER_LENGTH ? wrongAnswer : ''));
      } else if (newResult.outcome === 'corrected') {
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        void queryClient.invalidateQueries({ queryKey: getChildWorkKey(child.id) });
        void queryClient.invalidateQueries({ queryKey: getScanQueryKey(mistake.scanId) });
      }
    },
  });

  function submitAnswer(isSelfChecked: boolean): void {
    if (answer.trim() !== '' && !mutation.isPending) {
      Keyboard.dismiss();
      mutation.mutate({ answer, isSelfChecked });
    }
  }

  function dismissResult(): void {
    setResult(undefined);
    mutation.reset();
  }

  function changeAnswer(newAnswer: string): void {
    // The pending result would otherwise be shown against a different answer.
    if (!mutation.isPending) {
      setAnswer(newAnswer);
      dismissResult();
    }
  }

  return {
    answer,
    result,
    wrongTryCount,
    isChecking: mutation.isPending,
    error: mutation.error,
    changeAnswer,
    checkAnswer: () => submitAnswer(false),
    confirmSelfCheck: () => submitAnswer(true),
    dismissResult,
  };
}
