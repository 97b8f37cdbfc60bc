import { containsChinese } from '@/services/speech/language';

import type { MathNode } from './types';

/** Nodes that never break: a word, or an operator with its operand. */
type Term = MathNode[];
/** A word or a whole expression. It breaks between its terms only when it is wider than a line. */
type Phrase = Term[];

const FUNCTION_NAMES = ['log', 'sin', 'cos', 'tan'];
const OPENING_PUNCTUATION = /[(（「『《“$]$/;
const CLOSING_PUNCTUATION = /^[)）」』》”，。、；：？！…,.;:?!%]/;

function getText(node: MathNode | undefined): string {
  return node && 'text' in node ? node.text : '';
}

/** Replaces each bracket group with its brackets and children, so that bracketed prose can wrap. */
export function flattenGroups(nodes: MathNode[]): MathNode[] {
  return nodes.flatMap((node): MathNode[] =>
    node.kind === 'group'
      ? [{ kind: 'other', text: '(' }, ...flattenGroups(node.children), { kind: 'other', text: ')' }]
      : [node],
  );
}

function splitBefore(nodes: MathNode[], isBoundary: (nodes: MathNode[], index: number) => boolean): Term[] {
  const startIndexes = nodes.flatMap((_, index) => (index === 0 || isBoundary(nodes, index) ? [index] : []));
  return startIndexes.map((startIndex, partIndex) => nodes.slice(startIndex, startIndexes[partIndex + 1]));
}

function getPreviousNonSpace(nodes: MathNode[], index: number): MathNode | undefined {
  return nodes[index - 1]?.kind === 'space' ? nodes[index - 2] : nodes[index - 1];
}

function isPhraseStart(nodes: MathNode[], index: number): boolean {
  const [previous, node] = [nodes[index - 1], nodes[index]];
  const isBesideOperator =
    node?.kind === 'operator' || getPreviousNonSpace(nodes, index)?.kind === 'operator';
  const isWordStart = previous?.kind === 'space' || containsChinese(getText(previous) + getText(node));
  return (
    isWordStart &&
    node?.kind !== 'space' &&
    !isBesideOperator &&
    !FUNCTION_NAMES.includes(getText(getPreviousNonSpace(nodes, index))) &&
    !OPENING_PUNCTUATION.test(getText(previous)) &&
    !CLOSING_PUNCTUATION.test(getText(node))
  );
}

function isBinaryOperator(nodes: MathNode[], index: number): boolean {
  const previous = getPreviousNonSpace(nodes, index);
  return nodes[index]?.kind === 'operator' && previous?.kind !== 'operator' && getText(previous) !== '(';
}

export function splitIntoPhrases(nodes: MathNode[]): Phrase[] {
  return splitBefore(flattenGroups(nodes), isPhraseStart).map((phrase) =>
    splitBefore(phrase, isBinaryOperator),
  );
}
