import { LineError } from '../errors';
import type { SumLabel } from '../select/extractSumLabel';
import { getRunSpan } from '../select/selectRun';
import { isMoney, isPercent, isPrice } from '../select/tokenQueries';
import { isSumKind, type SumKind, type Token } from '../tokenize/token';
import {
  DEDUCTION_LABELS,
  hasDiscountWord,
  hasPaymentWord,
  isRestatementLabel,
  TAX_LABELS,
} from '../vocabulary/labels';
import { checkCounts } from './checkCounts';
import {
  createBinaryStep,
  createChain,
  createSum,
  type Expression,
  type Step,
  type SumRange,
} from './expression';
import { parseExpression } from './parseExpression';
import { createTaxStep } from './phraseSteps';
import type { Action } from './statement';

/** A line after its text has been marked and its expression selected. */
export type MarkedLine = {
  tokens: Token[];
  run: Token[];
  /** The normalized words of the label. */
  labelName: string;
  sumLabel: SumLabel | null;
  isAssignment: boolean;
};

/** Alone on a line, these cover only the lines not yet summed, even if there are none. */
const OPEN_RANGES: Partial<Record<SumKind, SumRange>> = {
  total: 'openSection',
  subtotal: 'openSubtotal',
};

function applyToSection(steps: Step[]): Action {
  const expression = createChain(createSum('total', steps[0]), steps);
  return { type: 'afterValues', action: { type: 'value', expression }, otherwise: null };
}

/** 消費税, Tax 8% or 割引 10% alone on a line applies to the section's sum, as on a receipt. */
function parseSectionAdjustment({ tokens, run, labelName }: MarkedLine): Action | null {
  const operands = run.filter((token) => token.position === 'operand');
  if (operands.length > 1 || !operands.every(isPercent)) return null;

  const taxLabel = labelName.replace(/ ?軽減(?:税率)? ?/, '');
  const isBareTax = run.length === 0 && taxLabel === '消費税';
  if (isBareTax || (run.length === 1 && (TAX_LABELS.has(taxLabel) || run[0].kind === 'taxAdd'))) {
    const phrase = tokens.filter((token) => token.kind === 'word' || run.includes(token));
    const step = createTaxStep(phrase);
    const rate = taxLabel !== labelName && step.rate === 'taxRate' ? 'reducedTaxRate' : step.rate;
    return applyToSection([{ ...step, operation: 'amount', rate }]);
  }

  const modifiers = run.filter((token) => token !== operands[0]).map((token) => token.kind);
  const isDiscount = hasDiscountWord(labelName) || (labelName === '' && modifiers.includes('off'));
  const hasOnlyPercent =
    operands.length === 1 && modifiers.every((kind) => ['off', 'minus', 'negative'].includes(kind));
  if (!isDiscount || !hasOnlyPercent) return null;
  const share = createBinaryStep('times', parseExpression(operands));
  return applyToSection([share, { type: 'negate', ...getRunSpan(run) }]);
}

function parseSumLine({ tokens, run }: MarkedLine, { kind, token }: SumLabel): Action {
  const sum = createSum(OPEN_RANGES[kind] ?? kind, token);
  const index = tokens.indexOf(token);
  const hasWordAfter = tokens[index + 1]?.kind === 'word' && /^[a-z]/.test(tokens[index + 1].text);
  if (run.length === 0) {
    const action: Action = { type: 'total', expression: sum };
    return hasWordAfter ? { type: 'afterValues', action, otherwise: null } : action;
  }
  const expression = parseExpression(run);
  const value: Action = { type: 'value', expression };
  if (run.filter(({ position }) => position === 'operand' || position === 'postfix').length > 1) {
    return { type: 'afterValues', action: { type: 'total', expression }, otherwise: value };
  }
  // "Total Wine $45", "2泊 合計 24,000円" and "平均 500円" may be ordinary items.
  const followsCount = tokens
    .slice(0, index)
    .some((other) => other.kind === 'literal' && other.value);
  const isTentative = hasWordAfter || followsCount || kind === 'average';
  return { type: 'typedTotal', expression, sum, fallback: isTentative ? value : null };
}

/** Whether `run` is a fee or a discount on the subtotal, such as 小計 × 10%, and not a restatement. */
function isShareOfSubtotal(run: Token[]): boolean {
  const isShare = (token: Token): boolean =>
    token.kind === 'taxAmount' || Boolean(token.value?.amount.lessThan(1));
  const isSum =
    run
      .slice(1)
      .some(({ kind }) => ['plus', 'off', 'markup', 'discount', 'divide'].includes(kind)) ||
    run.some((token, index) => token.kind === 'minus' && run[index - 1]?.position === 'operand');
  return (
    !isSum && run.some(isShare) && run.every(({ kind }) => kind === 'subtotal' || !isSumKind(kind))
  );
}

function parseSumOperandLine(run: Token[], expression: Expression): Action {
  const sums = run.filter((token) => isSumKind(token.kind));
  // 収入合計 − 支出合計 needs earlier lines of those names; both would be the same sum.
  const otherSum = sums.find((token) => token.kind === sums[0].kind && token.text !== sums[0].text);
  if (otherSum)
    throw new LineError('undefinedName', [
      otherSum.text.length > sums[0].text.length ? otherSum : sums[0],
    ]);
  if (isShareOfSubtotal(run)) return { type: 'value', expression };

  const total: Action = { type: 'total', expression };
  // In "Total - $45" the dash is a separator if the sum is $45.
  const mayBeTyped =
    run.length === 3 && run[0].kind === 'total' && run[1].text === '-' && isMoney(run[2]);
  if (!mayBeTyped) return total;
  return {
    type: 'typedTotal',
    expression: parseExpression([run[2]]),
    sum: createSum('total', run[0]),
    fallback: total,
  };
}

function parseAssignment(run: Token[]): Action | null {
  if (run.length === 0) return null;
  const namesSubtotal = run.length === 1 && run[0].kind === 'subtotal';
  const expression = namesSubtotal ? createSum('openSubtotal', run[0]) : parseExpression(run);
  return { type: 'assignment', expression };
}

export function parseAction(line: MarkedLine): Action | null {
  const { run, labelName, sumLabel } = line;
  checkCounts(run);
  if (line.isAssignment) return parseAssignment(run);
  if (sumLabel) return parseSumLine(line, sumLabel);
  const sectionAdjustment = parseSectionAdjustment(line);
  if (sectionAdjustment || run.length === 0) return sectionAdjustment;
  // "卵 20%引き" names a discount without its price.
  if (run.length === 2 && isPercent(run[0]) && run[1].kind === 'off') return null;

  const expression = parseExpression(run);
  if (run.some((token) => isSumKind(token.kind))) return parseSumOperandLine(run, expression);
  if (labelName === '') return { type: 'value', expression };
  if (isRestatementLabel(labelName)) return { type: 'total', expression };
  if (DEDUCTION_LABELS.has(labelName) && run.length === 1 && isPrice(run[0])) {
    return {
      type: 'value',
      expression: createChain(expression, [{ type: 'negate', ...getRunSpan(run) }]),
    };
  }
  return { type: hasPaymentWord(labelName) ? 'payment' : 'value', expression };
}
