import type { Scan } from '@/services/scans/types';

export type Outcome =
  | 'readingsToConfirm'
  | 'nothingMarked'
  | 'nothingAnswered'
  | 'allCorrect'
  | 'correctSoFar'
  | 'allCorrected'
  | 'highScore'
  | 'middleScore'
  | 'lowScore';

// Shares of the available marks. Half is the usual pass mark in Hong Kong schools.
const HIGH_SCORE_RATIO = 0.75;
const PASS_SCORE_RATIO = 0.5;

export function countCheckedQuestions({ verdictCounts: counts }: Scan): number {
  return counts.correct + counts.partial + counts.incorrect + counts.unanswered;
}

function getScoreOutcome({ scoreEarned, scoreAvailable }: Scan): Outcome {
  if (scoreEarned >= scoreAvailable * HIGH_SCORE_RATIO) {
    return 'highScore';
  }
  return scoreEarned >= scoreAvailable * PASS_SCORE_RATIO ? 'middleScore' : 'lowScore';
}

/** The headline of a marked scan. `allCorrect` requires every page read and every question checked. */
export function getOutcome(scan: Scan): Outcome {
  const { correct, unanswered, unsure, notMarked } = scan.verdictCounts;
  const checkedCount = countCheckedQuestions(scan);
  if (unsure > 0) {
    return 'readingsToConfirm';
  }
  if (checkedCount === 0) {
    return 'nothingMarked';
  }
  if (unanswered === checkedCount && notMarked === 0) {
    return 'nothingAnswered';
  }
  if (correct === checkedCount) {
    return notMarked === 0 && scan.pages.every((page) => page.isReadable) ? 'allCorrect' : 'correctSoFar';
  }
  return scan.openMistakeCount === 0 ? 'allCorrected' : getScoreOutcome(scan);
}
