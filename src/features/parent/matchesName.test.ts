import { matchesName } from './matchesName';

test.each([
  ['amy ', 'Amy', true],
  ['Ａｍｙ', 'Amy', true],
  ['陳\u3000晴晴', '陳晴晴', true],
  ["D'Arcy", 'D’Arcy', true],
  ['', 'Amy', false],
  ['Am', 'Amy', false],
])('typing %j for %j matches: %s', (typedText, name, expected) => {
  expect(matchesName(typedText, name)).toBe(expected);
});
