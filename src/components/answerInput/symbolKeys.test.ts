import { findVariables, selectSymbolKeys } from './symbolKeys';

test.each([
  ['36 + 47 = _', 'P2', []],
  ['52 − 18 = _', 'P2', []],
  ['29 ÷ 4 = _', 'P3', ['remainder', 'decimalPoint']],
  ['45 _ 54', 'P1', ['lessThan', 'equals', 'greaterThan']],
  ['1.5 + 2.25 = _', 'P4', ['decimalPoint']],
  ['1/2 ÷ 1/3 = _', 'P5', ['decimalPoint', 'fraction', 'mixedNumber']],
  ['3 − 5 = _', 'S1', ['minus', 'decimalPoint', 'fraction']],
])('%s at %s gets the keys %j', (questionText, grade, expected) => {
  expect(selectSymbolKeys(questionText, grade)).toEqual(expected);
});

test('secondary algebra gets brackets and powers', () => {
  expect(selectSymbolKeys('(x + 2)(x − 3)', 'S2')).toEqual(
    expect.arrayContaining(['plus', 'minus', 'power', 'openBracket', 'closeBracket']),
  );
});

test.each([
  ['3x + 5 = 20', ['x']],
  ['2ab − b^2', ['a', 'b']],
  ['y ÷ 4 = 3', ['y']],
  ['3 m + 40 cm = _', []],
  ['6 × 4 = _ cm^2', []],
  ['Tom has a bag of 12 sweets.', []],
])('the variables of %s are %j', (questionText, expected) => {
  expect(findVariables(questionText)).toEqual(expected);
});
