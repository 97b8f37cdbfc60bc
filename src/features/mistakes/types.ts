import type { Schemas } from '@/services/api/types';

export type Mistake = Schemas['MistakeResponse'];
export type MistakeSummary = Schemas['MistakeSummaryResponse'];
export type CorrectionRound = Schemas['CorrectionRoundResponse'];
export type CorrectionResult = Schemas['CorrectionResponse'];

export interface RoundFilter {
  scanId?: string;
  questionId?: string;
  /** How many skipped mistakes to pass over. */
  offset: number;
}
