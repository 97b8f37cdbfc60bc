import type { MathNode } from './types';

const DATE = String.raw`\d{1,4}/\d{1,2}/\d{1,4}|\d{4}-\d{1,2}-\d{1,2}|\d{1,2}-\d{1,2}-\d{4}`;
// A hyphen is a minus sign before a number, bracket or variable, unless it continues a word: "e-mail", "3-D".
const MINUS_HYPHEN = String.raw`(?<![A-Za-z]{3})-(?= ?(?:[\d(√_]|[b-z](?![A-Za-z])))`;
const REMAINDER_DOTS = String.raw`(?<=\d)…(?=[\d_])`;

const TOKEN = new RegExp(
  [
    `(?<date>${DATE})`,
    String.raw`(?<number>\d+(?:\.\d+)?)`,
    '(?<word>[A-Za-zπθ]+)',
    `(?<operator>[+−×÷*=<>≤≥≠≈±]|${MINUS_HYPHEN}|${REMAINDER_DOTS})`,
    '(?<blank>_+)',
    String.raw`(?<space>\s+)`,
    '.',
  ].join('|'),
  'gu',
);

const TYPESET_OPERATORS: Record<string, string> = { '*': '×', '-': '−' };

export function tokenizeMath(source: string): MathNode[] {
  return Array.from(source.matchAll(TOKEN), ({ 0: text, groups = {} }): MathNode => {
    if (groups.blank) {
      return { kind: 'blank' };
    }
    if (groups.operator) {
      return { kind: 'operator', text: TYPESET_OPERATORS[text] ?? text };
    }
    const kind = (['number', 'word', 'space'] as const).find((name) => groups[name]);
    return { kind: kind ?? 'other', text };
  });
}
