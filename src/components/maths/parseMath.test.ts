import fc from 'fast-check';

import { flattenGroups, splitIntoPhrases } from './lineBreaks';
import { parseMath } from './parseMath';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const notationArbitrary = fc.string({ unit: fc.constantFrom(...'0123 xab/^√*-−+=()_.…數，'), maxLength: 30 });

/** Writes the tree with braces around each typeset part. */
function formatNodes(nodes) {
  const formatters = {
    blank: () => '□',
    group: ({ children }) => `(${formatNodes(children)})`,
    exponent: ({ children }) => `sup{${formatNodes(children)}}`,
    root: ({ children }) => `root{${formatNodes(children)}}`,
    fraction: ({ whole = '', numerator, denominator }) =>
      `${whole}{${formatNodes(numerator)}|${formatNodes(denominator)}}`,
  };
  return nodes.map((node) => node.text ?? formatters[node.kind](node)).join('');
}

function typesetText(source) {
  return formatNodes(parseMath(source));
}

describe('parseMath', () => {
  test.each([
    ['3/4 + 1/8 = _', '{3|4} + {1|8} = □'],
    ['2 1/3', '2{1|3}'],
    ['2/3 = _/6', '{2|3} = {□|6}'],
    ['(x + 1)/(x − 2)', '{x + 1|x − 2}'],
    ['2x/3', '{2x|3}'],
    ['x^5/x^2', '{xsup{5}|xsup{2}}'],
    ['10^-3', '10sup{−3}'],
    ['2^(n + 1)', '2sup{n + 1}'],
    ['(1/2)^2', '({1|2})sup{2}'],
    ['√(9 + 16)', 'root{9 + 16}'],
    ['√(1/5)', 'root{{1|5}}'],
    ['12 cm^2', '12 cmsup{2}'],
    ['3*4-2', '3×4−2'],
    ['x - y', 'x − y'],
    ['吃了3/8個薄餅', '吃了{3|8}個薄餅'],
    ['She ____ (go) home.', 'She □ (go) home.'],
  ])('typesets %s', (source, expected) => {
    expect(typesetText(source)).toBe(expected);
  });

  test.each([
    'and/or',
    'Choose an/a, is/are or T/F.',
    '8/1/2027',
    '2027-01-08',
    '60 km/h, 5 m/s and $8/kg',
    'an e-mail about a 3-D T-shirt for a 7-year-old',
    'a) unmatched (brackets',
  ])('leaves %s as text', (source) => {
    expect(typesetText(source)).toBe(source);
  });

  test('never leaves a raw asterisk or caret', () => {
    fc.assert(fc.property(notationArbitrary, (source) => !/[*^]/.test(typesetText(source))));
  });

  test('keeps every digit, variable and Chinese character in order', () => {
    const getContent = (text) => text.replace(/[^\dxab數]/g, '');
    fc.assert(
      fc.property(notationArbitrary, (source) => getContent(typesetText(source)) === getContent(source)),
    );
  });

  test('returns any text without notation unchanged', () => {
    const proseArbitrary = fc.string({ unit: 'binary' }).filter((text) => !/[-*^/√_]/.test(text));
    fc.assert(fc.property(proseArbitrary, (source) => typesetText(source) === source));
  });
});

describe('splitIntoPhrases', () => {
  test.each([
    ['Work out 36 + 47 = _ now.', ['Work ', 'out ', '36 + 47 = □ ', 'now.']],
    ['Find log 100 + 1', ['Find ', 'log 100 + 1']],
    ['So (3 + 4) × 2, then stop', ['So ', '(3 + 4) × 2, ', 'then ', 'stop']],
    ['先算「6 + 7」，再進位。', ['先', '算', '「6 + 7」，', '再', '進', '位。']],
  ])('breaks %s only outside expressions', (source, expected) => {
    expect(splitIntoPhrases(parseMath(source)).map((phrase) => formatNodes(phrase.flat()))).toEqual(expected);
  });

  test('an expression wider than a line breaks before an operator, never before a sign', () => {
    const [phrase] = splitIntoPhrases(parseMath('12 × −3 + (−4) = _'));
    expect(phrase.map(formatNodes)).toEqual(['12 ', '× −3 ', '+ (−4) ', '= □']);
  });

  test('keeps every node', () => {
    fc.assert(
      fc.property(notationArbitrary.map(parseMath), (nodes) => {
        expect(splitIntoPhrases(nodes).flat(2)).toEqual(flattenGroups(nodes));
      }),
    );
  });
});
