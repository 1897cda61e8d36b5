import { LineError } from '../errors';
import type { SumLabel } from '../mark/extractSumLabel';
import { isSumKind, setKind, type SumKind, type Token, type TokenKind } from '../tokenize/token';
import { endsOperand, getSpan, isMoney } from '../tokenize/tokenQueries';

import { createSum, type SumRange } from './expression';
import { parseExpression } from './parseExpression';
import { type Action, createConditional, type MarkedLine, requireValues } from './statement';

/** Alone on a line, these cover only the lines not yet summed, even if there are none. */
const OPEN_RANGES: Partial<Record<SumKind, SumRange>> = {
  total: 'openSection',
  subtotal: 'openSubtotal',
};

/** Operations whose result includes the sum that they apply to. */
const RESTATING_KINDS = new Set<TokenKind>([
  'plus',
  'minus',
  'divide',
  'off',
  'markup',
  'discount',
]);

/** Parses a line that a sum keyword labels: 合計, Food total, 合計 6,622円. */
export function parseLabelledSum(
  { run }: MarkedLine,
  { kind, token, mayBeItem, isVariable }: SumLabel,
): Action {
  if (run.length === 0) {
    const total: Action = {
      type: 'total',
      expression: createSum(OPEN_RANGES[kind] ?? kind, token),
    };
    if (!isVariable) return mayBeItem ? requireValues(total, null) : total;
    return requireValues(total, {
      type: 'total',
      expression: { ...getSpan([token]), type: 'name', name: token.text },
    });
  }

  const expression = parseExpression(run);
  const value: Action = { type: 'value', expression };
  if (run.filter(endsOperand).length > 1) {
    return requireValues({ type: 'total', expression }, value);
  }
  return {
    type: 'typedTotal',
    expression,
    sum: createSum(kind, token),
    fallback: mayBeItem ? value : null,
  };
}

/** In "小計 + 送料" the keyword means the subtotal line above, not the lines since it. */
export function referToLastSubtotal(run: Token[]): void {
  for (const token of run) if (token.kind === 'subtotal') setKind(token, 'lastSubtotal');
}

/** Whether `run` is a fee or a discount on the subtotal, such as 小計 × 10%. */
function isShareOfSubtotal(run: Token[], sums: Token[]): boolean {
  return (
    sums.every((token) => token.kind === 'subtotal') &&
    run.some((token) => token.kind === 'taxAmount' || token.value?.amount.lessThan(1)) &&
    !run.some((token, index) => RESTATING_KINDS.has(token.kind) && endsOperand(run[index - 1]))
  );
}

/** Without earlier lines of those names, both sides of 収入合計 − 支出合計 would be the same sum. */
function checkSumNames(sums: Token[]): void {
  const compound = sums.find((sum) =>
    sums.some(
      (other) =>
        other.kind === sum.kind && other.text !== sum.text && other.text.length <= sum.text.length,
    ),
  );
  if (compound) throw new LineError('undefinedName', [compound]);
}

/** The dash of "Total - $45" is a separator if the items above have one, or if the sum is $45. */
function parseDashedTotal([sumToken, , amount]: Token[], subtraction: Action): Action {
  const typedTotal = {
    type: 'typedTotal',
    expression: parseExpression([amount]),
    sum: parseExpression([sumToken]),
  } as const;
  return createConditional(
    'hasDashedLabels',
    { ...typedTotal, fallback: null },
    { ...typedTotal, fallback: subtraction },
  );
}

/** Parses a line that has a sum as an operand: 合計 ÷ 3. */
export function parseSumArithmetic({ run, label }: MarkedLine): Action {
  const sums = run.filter((token) => isSumKind(token.kind));
  checkSumNames(sums);
  const isShare = isShareOfSubtotal(run, sums);
  if (isShare || label.name !== '' || run.some((token) => token.kind === 'name')) {
    referToLastSubtotal(run);
  }
  const action: Action = { type: isShare ? 'value' : 'total', expression: parseExpression(run) };
  const isDashed = run.length === 3 && run[1].text === '-' && isMoney(run[2]);
  return isDashed && !label.name.includes(' ') ? parseDashedTotal(run, action) : action;
}
