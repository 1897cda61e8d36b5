// Lines of a receipt that repeat an amount above them, and so are shown and not added.
import type { Token } from '../tokenize/token';
import { isPaymentLabel } from '../vocabulary/labels';

import { createSum, type Expression } from './expression';
import { type Action, createConditional } from './statement';

/** Below a total, "Cash" restates it. "Visa ending 0000" and "Card for Mum" do only if they equal it. */
export function parsePayment(label: string, expression: Expression): Action {
  const fallback: Action = { type: 'value', expression };
  if (isPaymentLabel(label)) {
    return createConditional('isBelowTotal', { type: 'total', expression }, fallback);
  }
  const sum = createSum('total', expression);
  return createConditional(
    'isBelowTypedTotal',
    { type: 'typedTotal', expression, sum, fallback },
    fallback,
  );
}

/** A receipt prints "(2点 @439)" below its item. */
export function isReceiptDetail(tokens: Token[]): boolean {
  return tokens[0].kind === 'open' && tokens[1].kind === 'count' && tokens.at(-1)?.kind === 'close';
}

/** The detail restates the item directly above if the two are equal. */
export function parseReceiptDetail(expression: Expression): Action {
  const fallback: Action = { type: 'value', expression };
  const sum: Expression = { type: 'previous', start: expression.start, end: expression.end };
  return createConditional(
    'isBelowItem',
    { type: 'typedTotal', expression, sum, fallback },
    fallback,
  );
}
