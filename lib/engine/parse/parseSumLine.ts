import { LineError } from '../errors';
import type { SumLabel } from '../select/extractSumLabel';
import { endsOperand, isEnglishWord, isMoney } from '../select/tokenQueries';
import { isSumKind, type SumKind, type Token, type TokenKind } from '../tokenize/token';
import { SUM_QUALIFIERS } from '../vocabulary/labels';

import { createSum, type SumRange } from './expression';
import { parseExpression } from './parseExpression';
import type { Action, MarkedLine } from './statement';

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
export function parseLabelledSum({ tokens, run }: MarkedLine, { kind, token }: SumLabel): Action {
  const sum = createSum(OPEN_RANGES[kind] ?? kind, token);
  const index = tokens.indexOf(token);
  const next = tokens[index + 1];
  const mayBeName = next?.kind === 'word' && isEnglishWord(next) && !SUM_QUALIFIERS.has(next.text);
  if (run.length === 0) {
    const action: Action = { type: 'total', expression: sum };
    return mayBeName ? { type: 'afterValues', action, otherwise: null } : action;
  }

  const expression = parseExpression(run);
  const value: Action = { type: 'value', expression };
  if (run.filter(endsOperand).length > 1) {
    return { type: 'afterValues', action: { type: 'total', expression }, otherwise: value };
  }
  // "Total Wine $45", "2泊 合計 24,000円" and "平均 500円" may be ordinary items.
  const followsCount = tokens
    .slice(0, index)
    .some((other) => other.kind === 'literal' && other.value);
  const isTentative = mayBeName || followsCount || kind === 'average';
  // A typed total directly below another restates it.
  const typedSum = kind === 'total' ? createSum(kind, token) : sum;
  return { type: 'typedTotal', expression, sum: typedSum, fallback: isTentative ? value : null };
}

/** Whether `run` is a fee or a discount on the subtotal, such as 小計 × 10%. */
function isShareOfSubtotal(run: Token[], sums: Token[]): boolean {
  return (
    sums.every((token) => token.kind === 'subtotal') &&
    run.some((token) => token.kind === 'taxAmount' || token.value?.amount.lessThan(1)) &&
    !run.some((token, index) => RESTATING_KINDS.has(token.kind) && endsOperand(run[index - 1]))
  );
}

/** Parses a line that has a sum as an operand: 合計 ÷ 3. */
export function parseSumArithmetic(run: Token[]): Action {
  const expression = parseExpression(run);
  const sums = run
    .filter((token) => isSumKind(token.kind))
    .sort((left, right) => right.text.length - left.text.length);
  // Without earlier lines of those names, both sides of 収入合計 − 支出合計 would be the same sum.
  if (sums.some((token) => token.kind === sums[0].kind && token.text !== sums[0].text)) {
    throw new LineError('undefinedName', [sums[0]]);
  }
  if (isShareOfSubtotal(run, sums)) return { type: 'value', expression };

  const total: Action = { type: 'total', expression };
  // In "Total - $45" the dash is a separator if the sum is $45.
  const mayBeTyped = run.length === 3 && run[1].text === '-' && isMoney(run[2]);
  if (!mayBeTyped) return total;
  return {
    type: 'typedTotal',
    expression: parseExpression([run[2]]),
    sum: parseExpression([run[0]]),
    fallback: total,
  };
}
