import type { TFunction } from 'i18next';

import { getDisplayVerdict } from '@/components/questions/VerdictIcon';
import { getQuestionNumber } from '@/services/scans/questions';
import type { Question } from '@/services/scans/types';

/** For example "Question 3: Wrong". */
export function describeVerdict(t: TFunction, question: Question): string {
  return t('results.question.withVerdict', {
    number: getQuestionNumber(question),
    verdict: t(`results.verdict.${getDisplayVerdict(question)}`),
  });
}
