import type { Token } from '../tokenize/token';
import { getSpan, isPercent } from '../tokenize/tokenQueries';
import { isDiscountLabel, isSaleLabel, SURCHARGE_LABELS, TAX_LABELS } from '../vocabulary/labels';

import { createBinaryStep, createChain, createSum, type Step } from './expression';
import { parseExpression } from './parseExpression';
import { createTaxStep } from './phraseSteps';
import { type Action, type MarkedLine, requireValues } from './statement';

const REDUCED_RATE_WORD = / ?軽減(?:税率)? ?/;

function parseTaxSteps({ tokens, run, label }: MarkedLine): Step[] | null {
  const taxLabel = label.name.replace(REDUCED_RATE_WORD, '');
  const isTax =
    run.length === 0
      ? taxLabel === '消費税'
      : run.length === 1 &&
        (run[0].kind === 'taxAdd' || (isPercent(run[0]) && TAX_LABELS.has(taxLabel)));
  if (!isTax) return null;
  const step = createTaxStep(tokens.filter((token) => token.kind === 'word' || token === run[0]));
  const isReduced = taxLabel !== label.name && step.rate === 'taxRate';
  return [{ ...step, operation: 'amount', rate: isReduced ? 'reducedTaxRate' : step.rate }];
}

function parseDiscountSteps({ run, label }: MarkedLine): Step[] | null {
  const isDiscountMark = ({ kind }: Token): boolean =>
    kind === 'off' || kind === 'minus' || kind === 'negative';
  const operands = run.filter((token) => !isDiscountMark(token));
  if (operands.length !== 1 || !isPercent(operands[0])) return null;
  const isDiscount =
    isDiscountLabel(label.name) || (run[1]?.kind === 'off' && isSaleLabel(label.name));
  return isDiscount
    ? [createBinaryStep('times', parseExpression(operands)), { type: 'negate', ...getSpan(run) }]
    : null;
}

function parseSurcharge(run: Token[]): Action {
  const rate = parseExpression(run);
  const expression = createChain(createSum('lastSubtotal', rate), [
    createBinaryStep('times', rate),
  ]);
  return requireValues({ type: 'value', expression }, { type: 'value', expression: rate });
}

/** 消費税, Tip 18% or 割引 10% alone on a line applies to the section's sum, as on a receipt. */
export function parseSectionAdjustment(line: MarkedLine): Action | null {
  if (line.run.length > 2 || line.run[0]?.value?.isPercent === false) return null;
  if (line.run.length === 1 && isPercent(line.run[0]) && SURCHARGE_LABELS.has(line.label.name)) {
    return parseSurcharge(line.run);
  }
  const steps = parseTaxSteps(line) ?? parseDiscountSteps(line);
  if (!steps) return null;
  const expression = createChain(createSum('total', steps[0]), steps);
  return requireValues({ type: 'value', expression }, null);
}
