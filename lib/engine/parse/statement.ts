import type { LineError } from '../errors';
import type { SumLabel } from '../mark/extractSumLabel';
import type { Assignment } from '../tokenize/lineStructure';
import type { Token } from '../tokenize/token';
import type { Span } from '../types';

import type { Expression } from './expression';
import type { Label } from './readLabel';

/** A line after its text has been marked and its expression selected. */
export type MarkedLine = {
  tokens: Token[];
  /** The tokens that are calculated. */
  run: Token[];
  label: Label;
  sumLabel: SumLabel | null;
  assignment: Assignment | null;
};

export type Condition =
  | 'hasValues'
  | 'isBelowItem'
  | 'isBelowTotal'
  | 'isBelowTypedTotal'
  | 'hasDashedLabels'
  | 'hasMarkedPrices';

/**
 * A marked amount has a currency mark or a unit, and a plain one has neither. A list of counts,
 * and a bare number among a few words or in a whole sentence, may be no amount at all.
 */
export type PriceStyle = 'marked' | 'plain' | 'counts' | 'inPhrase' | 'inSentence';

/** What a line does once it is evaluated. */
export type Action =
  /** Adds to the sums. */
  | { type: 'value'; expression: Expression }
  | { type: 'assignment'; expression: Expression }
  /** Shows a result that no sum includes. */
  | { type: 'total'; expression: Expression }
  /** An amount that restates `sum`. `fallback` replaces it when the two differ. */
  | { type: 'typedTotal'; expression: Expression; sum: Expression; fallback: Action | null }
  /** Depends on other lines: 消費税 is a heading at the top of a note. */
  | { type: 'conditional'; condition: Condition; action: Action | null; fallback: Action | null }
  | { type: 'error'; error: LineError };

export type Statement = {
  /** Null for a line without arithmetic. */
  action: Action | null;
  label: string;
  expressionText: string;
  expressionSpan: Span;
  /** The normalized name by which later lines refer to this one. */
  name: string | null;
  bindingKind: 'variable' | 'label' | 'dashedLabel';
  /** Null unless the line is a labelled item with a price. */
  priceStyle: PriceStyle | null;
  /** The range of lines that ends here, even if this line fails. */
  closes: 'section' | 'subtotal' | null;
};

export function createConditional(
  condition: Condition,
  action: Action | null,
  fallback: Action | null,
): Action {
  return { type: 'conditional', condition, action, fallback };
}

/** Runs `action` if the section has values above the line, and `fallback` otherwise. */
export function requireValues(action: Action, fallback: Action | null): Action {
  return createConditional('hasValues', action, fallback);
}
