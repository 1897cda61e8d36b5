import type { ErrorCause } from '../errors';
import type { NormalizedLine } from '../normalize';
import type { Span } from '../types';
import type { Value } from '../values/value';
import type { Unit } from '../vocabulary/units';

/**
 * The role of each kind of token in the grammar. An operand is a value, an infix token stands
 * between two, a prefix before one and a postfix after one. Text takes no part in arithmetic.
 */
const SYNTAX_ROLE_BY_KIND = {
  /** A number, with any currency mark, unit or percent sign. */
  amount: 'operand',
  /** A number with a counter or another suffix. It is an operand only beside an operator. */
  count: 'operand',
  name: 'operand',
  previous: 'operand',
  total: 'operand',
  subtotal: 'operand',
  lastSubtotal: 'operand',
  grandTotal: 'operand',
  average: 'operand',

  plus: 'infix',
  minus: 'infix',
  times: 'infix',
  divide: 'infix',
  power: 'infix',
  at: 'infix',
  of: 'infix',
  discount: 'infix',

  open: 'prefix',
  function: 'prefix',
  /** Signs, which never take a word on their left as an operand. */
  positive: 'prefix',
  negative: 'prefix',

  close: 'postfix',
  superscript: 'postfix',
  /** The denominator of a rate: /h, /月. */
  per: 'postfix',
  conversion: 'postfix',
  tax: 'postfix',
  taxAdd: 'postfix',
  taxRemove: 'postfix',
  taxAmount: 'postfix',
  reducedRate: 'postfix',
  off: 'postfix',
  markup: 'postfix',
  half: 'postfix',
  roundDown: 'postfix',
  roundUp: 'postfix',
  roundHalfUp: 'postfix',

  word: 'text',
  /** A date, clock time, identifier or count that is not calculated. */
  literal: 'text',
  punctuation: 'text',
  equals: 'text',
  step: 'text',
} as const;

export type TokenKind = keyof typeof SYNTAX_ROLE_BY_KIND;
export type SumKind = 'total' | 'subtotal' | 'lastSubtotal' | 'grandTotal' | 'average';

const SUM_KINDS = new Set<unknown>([
  'total',
  'subtotal',
  'lastSubtotal',
  'grandTotal',
  'average',
] satisfies SumKind[]);

export type Token = Span & {
  kind: TokenKind;
  syntaxRole: (typeof SYNTAX_ROLE_BY_KIND)[TokenKind];
  /** Normalized. */
  text: string;
  /** The value of an amount or count, a tax phrase's explicit rate, or a rounding phrase's step. */
  value: Value | null;
  /** The unit that a conversion or a rate names. */
  unit: Unit | null;
  /** Set on a malformed amount, and raised only if that amount is calculated. */
  errorCause: ErrorCause | null;
};

/**
 * How a word is bound on a line: assigned above it, assigned only further down, or the label of
 * a line above it. A dashed label was followed by a dash or a sign there, as in "Tea - $3".
 */
export type BindingKind = 'variable' | 'forward' | 'label' | 'dashedLabel';

/** A line, and all that reading it may depend on. */
export type LineContext = NormalizedLine & {
  isFirstLine: boolean;
  getBindingKind: (name: string) => BindingKind | undefined;
};

export function createToken(kind: TokenKind, lineText: string, start: number, end: number): Token {
  const text = lineText.slice(start, end);
  const syntaxRole = SYNTAX_ROLE_BY_KIND[kind];
  return { kind, syntaxRole, text, start, end, value: null, unit: null, errorCause: null };
}

export function setKind(token: Token, kind: TokenKind): void {
  token.kind = kind;
  token.syntaxRole = SYNTAX_ROLE_BY_KIND[kind];
}

export function isSumKind(kind: TokenKind | undefined): kind is SumKind {
  return SUM_KINDS.has(kind);
}

export function isAssignedName(line: LineContext, name: string): boolean {
  const kind = line.getBindingKind(name);
  return kind === 'variable' || kind === 'forward';
}
