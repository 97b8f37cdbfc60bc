import { getOutcome } from './outcome';

function createScan(counts, overrides = {}) {
  const verdictCounts = {
    correct: 0,
    partial: 0,
    incorrect: 0,
    unanswered: 0,
    unsure: 0,
    notMarked: 0,
    ...counts,
  };
  const openMistakeCount = verdictCounts.incorrect + verdictCounts.unanswered;
  return {
    verdictCounts,
    openMistakeCount,
    scoreEarned: verdictCounts.correct,
    scoreAvailable: verdictCounts.correct + openMistakeCount,
    pages: [{ isReadable: true }],
    ...overrides,
  };
}

test.each([
  [{ correct: 10 }, 'allCorrect'],
  [{ correct: 9, notMarked: 1 }, 'correctSoFar'],
  [{ correct: 9, unsure: 1 }, 'readingsToConfirm'],
  [{ correct: 6, incorrect: 2 }, 'highScore'],
  [{ correct: 5, unanswered: 5 }, 'middleScore'],
  [{ correct: 4, incorrect: 6 }, 'lowScore'],
  [{ unanswered: 10 }, 'nothingAnswered'],
  [{ notMarked: 3 }, 'nothingMarked'],
  [{}, 'nothingMarked'],
])('a scan with %j is %s', (counts, expected) => {
  expect(getOutcome(createScan(counts))).toBe(expected);
});

test('a scan with an unreadable page is not all correct', () => {
  const pages = [{ isReadable: true }, { isReadable: false }];
  expect(getOutcome(createScan({ correct: 10 }, { pages }))).toBe('correctSoFar');
});

test('correcting every mistake replaces the low score headline', () => {
  expect(getOutcome(createScan({ correct: 1, incorrect: 9 }, { openMistakeCount: 0 }))).toBe('allCorrected');
});
