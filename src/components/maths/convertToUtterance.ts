import i18next, { type TFunction } from 'i18next';

import type { Locale } from '@/services/api/types';
import { detectLocale } from '@/services/speech/language';
import type { Utterance } from '@/services/speech/useSpeech';

import { isOperand, parseMath } from './parseMath';
import type { FractionNode, MathNode } from './types';

const COUNTING_DOT = '●';

const OPERATOR_NAMES = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'dividedBy',
  '=': 'equals',
  '<': 'lessThan',
  '>': 'greaterThan',
  '≤': 'atMost',
  '≥': 'atLeast',
  '≠': 'notEqual',
  '≈': 'approximately',
  '±': 'plusOrMinus',
  '…': 'remainder',
} as const;

/** A sign touches its operand and follows no operand: "is −3" and "2 × −3", but not "5 − 3" or "5−3". */
function isSignPosition(nodes: MathNode[], index: number): boolean {
  return nodes[index + 1]?.kind !== 'space' && !isOperand(nodes[index - 1]);
}

function describeFraction(t: TFunction, { whole, numerator, denominator }: FractionNode): string {
  const parts = { numerator: describeNodes(t, numerator), denominator: describeNodes(t, denominator) };
  return whole ? t('results.maths.mixedNumber', { whole, ...parts }) : t('results.maths.fraction', parts);
}

function describeExponent(t: TFunction, exponent: string): string {
  if (exponent === '2' || exponent === '3') {
    return t(exponent === '2' ? 'results.maths.squared' : 'results.maths.cubed');
  }
  return t('results.maths.power', { exponent });
}

function describeNode(t: TFunction, node: MathNode, canBeSign: boolean): string {
  switch (node.kind) {
    case 'operator': {
      const isSign = node.text === '−' && canBeSign;
      const name = isSign ? 'negative' : OPERATOR_NAMES[node.text as keyof typeof OPERATOR_NAMES];
      return ` ${t(`results.maths.${name}`)} `;
    }
    case 'blank':
      return ` ${t('results.maths.blank')} `;
    case 'fraction':
      return describeFraction(t, node);
    case 'exponent':
      return ` ${describeExponent(t, describeNodes(t, node.children))} `;
    case 'root':
      return ` ${t('results.maths.root', { radicand: describeNodes(t, node.children) })}`;
    case 'group': {
      const content = describeNodes(t, node.children);
      const isExpression = node.children.some(({ kind }) => kind === 'operator');
      return isExpression ? ` ${t('results.maths.brackets', { content })} ` : `(${content})`;
    }
    default:
      return node.text === COUNTING_DOT ? ` ${t('results.maths.dot')} ` : node.text;
  }
}

function describeNodes(t: TFunction, nodes: MathNode[]): string {
  return nodes
    .map((node, index) => describeNode(t, node, isSignPosition(nodes, index)))
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}

/** Spells out the maths in `text`, in the language of its words, or in `appLocale` if it has none. */
export function convertToUtterance(text: string, appLocale: Locale): Utterance {
  const locale = detectLocale(text) ?? appLocale;
  return { text: describeNodes(i18next.getFixedT(locale), parseMath(text)), locale };
}

/** One utterance for each line of `text` that is not blank, so that each gets its own language. */
export function convertLinesToUtterances(text: string, appLocale: Locale): Utterance[] {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => convertToUtterance(line, appLocale));
}
