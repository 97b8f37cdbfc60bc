import {
  findCurrentCaption,
  findNextCaption,
  getPreviousStartSeconds,
  keepCalculationsTogether,
  splitSpokenLines,
} from './captions';

const CAPTIONS = [{ startSeconds: 1.5 }, { startSeconds: 10 }, { startSeconds: 20 }];

test.each([
  [0, undefined, 1.5],
  [5, 1.5, 10],
  [9.97, 10, 20],
  [25, 20, undefined],
])('at %d seconds the current caption starts at %p and the next at %p', (seconds, current, next) => {
  expect(findCurrentCaption(CAPTIONS, seconds)?.startSeconds).toBe(current);
  expect(findNextCaption(CAPTIONS, seconds)?.startSeconds).toBe(next);
});

test.each([
  [25, 20],
  [21, 10],
  [2, 0],
])('the previous step from %d seconds is at %d', (seconds, expected) => {
  expect(getPreviousStartSeconds(CAPTIONS, seconds)).toBe(expected);
});

test.each([
  ['en', '因為 marks the reason. Books take 本.', ['因為', 'marks the reason. Books take', '本.']],
  ['zh-Hant', '要說 an egg。', ['要說 an egg。']],
])('splits a caption in %s into lines for one voice each', (locale, text, expected) => {
  expect(splitSpokenLines(text, locale)).toEqual(expected);
});

test('a suffix is spoken as its letters', () => {
  expect(splitSpokenLines('Add -s or -es.', 'en')).toEqual(['Add S or E S.']);
});

test('a calculation has no space that a line can break at', () => {
  expect(keepCalculationsTogether('So 8 − 2 = 6').split(' ')).toHaveLength(2);
});
