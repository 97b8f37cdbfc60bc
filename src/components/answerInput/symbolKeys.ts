import type { Grade } from '@/services/api/types';
import { isSecondaryGrade } from '@/services/children/activeChild';

/** `input` is what the key types and `face` what it shows, both in maths notation. */
export const SYMBOL_KEYS = {
  lessThan: { input: '<', face: '<' },
  equals: { input: '=', face: '=' },
  greaterThan: { input: '>', face: '>' },
  remainder: { input: '…', face: '…' },
  plus: { input: '+', face: '+' },
  minus: { input: '−', face: '−' },
  decimalPoint: { input: '.', face: '.' },
  fraction: { input: '/', face: '_/_' },
  mixedNumber: { input: ' ', face: '1 _/_' },
  percent: { input: '%', face: '%' },
  power: { input: '^', face: 'x^n' },
  root: { input: '√', face: '√x' },
  openBracket: { input: '(', face: '(' },
  closeBracket: { input: ')', face: ')' },
  comma: { input: ',', face: ',' },
} as const;

export type SymbolKeyName = keyof typeof SYMBOL_KEYS;

const VARIABLES = new RegExp(
  [
    // Letters after a coefficient or before an exponent: "3xy" and "ab^2", but not "cm^2".
    String.raw`(?![ckm]m|kg)(?:(?<=\d)[a-z]{1,3}\b|\b[a-z]{1,3}(?=\^))`,
    // One letter beside an operator, unless it is a unit as in "3 m + 4 m".
    String.raw`(?<!\d )\b[a-z](?= ?[+−×÷=<>/])|(?<=[+−×÷=<>] ?)[a-z]\b`,
  ].join('|'),
  'g',
);

const KEYS_BY_PATTERN: { pattern: RegExp; names: SymbolKeyName[] }[] = [
  { pattern: /[\d)%] +_ +[\d(−]|[<>]/, names: ['lessThan', 'equals', 'greaterThan'] },
  { pattern: /^[^./]*÷[^./]*$|\d…\d/, names: ['remainder'] },
  { pattern: /\d\.\d|[÷$%]|[A-Za-z\u4E00-\u9FFF]/, names: ['decimalPoint'] },
  { pattern: /\//, names: ['fraction', 'mixedNumber', 'decimalPoint'] },
  { pattern: /%/, names: ['percent', 'fraction'] },
  { pattern: /(?<![\d)])−\d/, names: ['minus'] },
  { pattern: /\^/, names: ['power'] },
  { pattern: /√/, names: ['root'] },
];

const SECONDARY_KEYS: SymbolKeyName[] = ['minus', 'decimalPoint', 'fraction'];
const ALGEBRA_KEYS: SymbolKeyName[] = ['equals', 'plus', 'minus', 'fraction'];
const SECONDARY_ALGEBRA_KEYS: SymbolKeyName[] = ['power', 'openBracket', 'closeBracket', 'comma'];

export function findVariables(text: string): string[] {
  return [...new Set(text.match(VARIABLES)?.join(''))].sort();
}

/** Chooses keys from the question's `text` alone, so that the keypad says nothing about the correct answer. */
export function selectSymbolKeys(text: string, grade: Grade): SymbolKeyName[] {
  const isAlgebra = findVariables(text).length > 0;
  const isSecondary = isSecondaryGrade(grade);
  const selectedNames = new Set([
    ...KEYS_BY_PATTERN.flatMap(({ pattern, names }) => (pattern.test(text) ? names : [])),
    ...(isSecondary ? SECONDARY_KEYS : []),
    ...(isAlgebra ? ALGEBRA_KEYS : []),
    ...(isSecondary && isAlgebra ? SECONDARY_ALGEBRA_KEYS : []),
  ]);
  return (Object.keys(SYMBOL_KEYS) as SymbolKeyName[]).filter((name) => selectedNames.has(name));
}
