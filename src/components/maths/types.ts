/** A node that is drawn as its `text`. `other` is one character of punctuation or Chinese, or a date. */
interface TextNode {
  kind: 'number' | 'word' | 'operator' | 'space' | 'other';
  text: string;
}

export interface FractionNode {
  kind: 'fraction';
  /** The whole part of a mixed number. */
  whole?: string;
  numerator: MathNode[];
  denominator: MathNode[];
}

/** `group` is a pair of round brackets. An `exponent` follows its base as a sibling. */
interface ParentNode {
  kind: 'group' | 'exponent' | 'root';
  children: MathNode[];
}

export type MathNode = TextNode | FractionNode | ParentNode | { kind: 'blank' };
