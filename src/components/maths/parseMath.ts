import { tokenizeMath } from './tokenizeMath';
import type { FractionNode, MathNode } from './types';

// After a slash, g, h, l, m and s are units: "km/h", "$5/g".
const DENOMINATOR_VARIABLE = /^(?![ghlms])[a-zπθ]$/;
// A longer run of letters is a word, not a product of variables such as "xyz".
const MAX_VARIABLE_COUNT = 3;

function hasText(node: MathNode | undefined, text: string): boolean {
  return node !== undefined && 'text' in node && node.text === text;
}

export function isOperand(node: MathNode | undefined): node is MathNode {
  return node !== undefined && !['operator', 'space', 'other'].includes(node.kind);
}

/** Stacking or raising an operand shows its extent, which makes its brackets redundant. */
function removeBrackets(nodes: MathNode[]): MathNode[] {
  const [first] = nodes;
  return nodes.length === 1 && first?.kind === 'group' ? first.children : nodes;
}

/** Removes the operand of `^` or `√` from the front of `queue`. It is empty in unfinished input. */
function takeOperand(queue: MathNode[]): MathNode[] {
  const operandIndex = hasText(queue[0], '−') ? 1 : 0;
  return isOperand(queue[operandIndex]) ? removeBrackets(queue.splice(0, operandIndex + 1)) : [];
}

function parseExponentsAndRoots(nodes: MathNode[]): MathNode[] {
  const queue = [...nodes];
  const parsed: MathNode[] = [];
  for (let node = queue.shift(); node; node = queue.shift()) {
    if (hasText(node, '^')) {
      parsed.push({ kind: 'exponent', children: takeOperand(queue) });
    } else if (hasText(node, '√')) {
      parsed.push({ kind: 'root', children: takeOperand(queue) });
    } else {
      parsed.push(node);
    }
  }
  return parsed;
}

function isFraction(numerator: MathNode[], denominator: MathNode): boolean {
  const letterCount = Math.max(0, ...numerator.map((node) => (node.kind === 'word' ? node.text.length : 0)));
  const hasOnlyVariables =
    denominator.kind === 'word'
      ? DENOMINATOR_VARIABLE.test(denominator.text) && letterCount <= 1
      : letterCount <= MAX_VARIABLE_COUNT;
  return numerator.length > 0 && hasOnlyVariables;
}

function isNumeric(nodes: MathNode[]): boolean {
  return nodes.every(({ kind }) => kind === 'number' || kind === 'blank');
}

/** Appends `fraction` to `parsed`, as a mixed number if a number and a space precede it. */
function appendFraction(parsed: MathNode[], fraction: FractionNode): void {
  const [whole, separator] = parsed.slice(-2);
  const isMixedNumber =
    hasText(separator, ' ') && isNumeric([...fraction.numerator, ...fraction.denominator]);
  if (whole?.kind === 'number' && isMixedNumber) {
    parsed.splice(-2, 2, { ...fraction, whole: whole.text });
  } else {
    parsed.push(fraction);
  }
}

function parseFractions(nodes: MathNode[]): MathNode[] {
  const queue = [...nodes];
  const parsed: MathNode[] = [];
  for (let node = queue.shift(); node; node = queue.shift()) {
    const [next, afterNext] = queue;
    const numeratorIndex = parsed.findLastIndex((previous) => !isOperand(previous)) + 1;
    if (hasText(node, '/') && isOperand(next) && isFraction(parsed.slice(numeratorIndex), next)) {
      const numerator = removeBrackets(parsed.splice(numeratorIndex));
      const denominator = removeBrackets(queue.splice(0, afterNext?.kind === 'exponent' ? 2 : 1));
      appendFraction(parsed, { kind: 'fraction', numerator, denominator });
    } else {
      parsed.push(node);
    }
  }
  return parsed;
}

function parseSiblings(nodes: MathNode[]): MathNode[] {
  return parseFractions(parseExponentsAndRoots(nodes));
}

/**
 * Parses a line of prose that may hold the server's notation: `3/4`, `2 1/3`, `x^2`, `√9`, `7…1` and `_`.
 * Any string parses; what is not notation, an unmatched bracket included, stays text.
 */
export function parseMath(line: string): MathNode[] {
  const nodes: MathNode[] = [];
  for (const token of tokenizeMath(line)) {
    const openingIndex = hasText(token, ')') ? nodes.findLastIndex((node) => hasText(node, '(')) : -1;
    if (openingIndex === -1) {
      nodes.push(token);
    } else {
      nodes.push({ kind: 'group', children: parseSiblings(nodes.splice(openingIndex).slice(1)) });
    }
  }
  return parseSiblings(nodes);
}
