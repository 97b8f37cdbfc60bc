import type { CorrectionRound, RoundFilter } from './types';

export interface RoundOutcome {
  correctedCount: number;
  remainingCount: number;
  /** Whether every remaining mistake has been offered and skipped. */
  areOnlySkippedLeft: boolean;
  nextOffset: number;
}

export function getRoundOutcome(
  round: CorrectionRound,
  filter: RoundFilter,
  correctedCount: number,
): RoundOutcome {
  const remainingCount = round.openCount - correctedCount;
  // A single question can lie anywhere in the order, so an offset cannot pass over it.
  const skippedCount = filter.questionId ? 0 : filter.offset + round.mistakes.length - correctedCount;
  const areOnlySkippedLeft = skippedCount >= remainingCount;
  return {
    correctedCount,
    remainingCount,
    areOnlySkippedLeft,
    nextOffset: areOnlySkippedLeft ? 0 : skippedCount,
  };
}
