import type { Question } from './types';

export function isMistake({ verdict }: Pick<Question, 'verdict'>): boolean {
  return verdict === 'incorrect' || verdict === 'partial' || verdict === 'unanswered';
}

export function isOpenMistake(question: Question): boolean {
  return isMistake(question) && !question.isCorrected;
}

/** Whether the question counts toward the score. */
export function isChecked(question: Pick<Question, 'verdict'>): boolean {
  return question.verdict === 'correct' || isMistake(question);
}

export function getQuestionNumber({
  numberLabel,
  position,
}: Pick<Question, 'numberLabel' | 'position'>): string {
  return numberLabel ?? String(position + 1);
}

export function isUnsure({ verdict }: Pick<Question, 'verdict'>): boolean {
  return verdict === 'unsure';
}

/** False when `questionText` is raw OCR output, which is often garbled. The crop is shown alone then. */
export function hasReliableText({ notMarkedReason }: Pick<Question, 'notMarkedReason'>): boolean {
  return notMarkedReason !== 'no_model' && notMarkedReason !== 'illegible';
}
