import { chooseAxisMinimum, findScoredRanges, getHeadline } from './trend';

/** Consecutive weeks of Maths, the last of which began today. */
function createWeeks(scores) {
  return scores.map((score, index) => ({
    startsAt: new Date(Date.now() - (scores.length - 1 - index) * 7 * 86_400_000).toISOString(),
    overall: score,
    maths: score,
    english: null,
    chinese: null,
  }));
}

test('a week without work breaks the line', () => {
  expect(findScoredRanges(createWeeks([70, null, 60, 80, null]), 'maths')).toEqual([
    { startIndex: 0, endIndex: 0 },
    { startIndex: 2, endIndex: 3 },
  ]);
});

test('a score of zero does not break the line', () => {
  expect(findScoredRanges(createWeeks([70, 0, 80]), 'maths')).toEqual([{ startIndex: 0, endIndex: 2 }]);
});

test.each([
  [[78, null, 82], { score: 82, change: 4, isCurrentWeek: true }],
  [[80, 0, null], { score: 0, change: -80, isCurrentWeek: false }],
  [[null, 60], { score: 60, change: null }],
])('the headline of %j is %j', (scores, expected) => {
  expect(getHeadline(createWeeks(scores))).toMatchObject(expected);
});

test('weeks without any score have no headline', () => {
  expect(getHeadline(createWeeks([null, null]))).toBeNull();
});

test.each([
  [[50, null, 100], 50],
  [[49, 100], 0],
])('the axis for %j starts at %d', (scores, expected) => {
  expect(chooseAxisMinimum(createWeeks(scores))).toBe(expected);
});
