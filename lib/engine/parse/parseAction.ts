import { LineError } from '../errors';
import type { Assignment } from '../tokenize/lineStructure';
import { isSumKind } from '../tokenize/token';
import { getSpan, isMoney, isPercent, isPrice } from '../tokenize/tokenQueries';
import {
  isDeductionLabel,
  isPaymentLabel,
  isRestatementLabel,
  namesPaymentMethod,
} from '../vocabulary/labels';

import { createChain } from './expression';
import { parseExpression } from './parseExpression';
import { isReceiptDetail, parsePayment, parseReceiptDetail } from './parseRestatement';
import { parseSectionAdjustment } from './parseSectionAdjustment';
import { parseLabelledSum, parseSumArithmetic, referToLastSubtotal } from './parseSumLine';
import type { Action, MarkedLine } from './statement';

function parseAssignment(
  { tokens, run }: MarkedLine,
  { start, valueStart }: Assignment,
): Action | null {
  if (tokens.length === 0) throw new LineError('missingOperand', [{ start, end: valueStart }]);
  if (run.length === 0) return null;
  if (run.length > 1) referToLastSubtotal(run);
  return {
    type: 'assignment',
    expression: parseExpression(run),
  };
}

function parseItem({ tokens, run, label }: MarkedLine): Action {
  const expression = parseExpression(run);
  if (isReceiptDetail(tokens)) return parseReceiptDetail(expression);
  if (label.name === '') return { type: 'value', expression };
  if (isRestatementLabel(label.name)) return { type: 'total', expression };
  // "1500円 学生割引" is a discounted price.
  const startsWithPrice = isMoney(tokens[0]);
  if (run.length === 1 && isPrice(run[0]) && !startsWithPrice && isDeductionLabel(label.name)) {
    return {
      type: 'value',
      expression: createChain(expression, [
        { type: 'abs', ...getSpan(run) },
        { type: 'negate', ...getSpan(run) },
      ]),
    };
  }
  return isPaymentLabel(label.name) || namesPaymentMethod(label.name)
    ? parsePayment(label.name, expression)
    : { type: 'value', expression };
}

/** Returns null for a line without a result. Throws LineError for invalid arithmetic. */
export function parseAction(line: MarkedLine): Action | null {
  const { run, sumLabel, assignment } = line;

  if (assignment) return parseAssignment(line, assignment);
  if (sumLabel) return parseLabelledSum(line, sumLabel);
  const sectionAdjustment = parseSectionAdjustment(line);
  if (sectionAdjustment || run.length === 0) return sectionAdjustment;
  // "卵 20%引き" names a discount without its price.
  if (run.length === 2 && isPercent(run[0]) && run[1].kind === 'off') return null;
  return run.some((token) => isSumKind(token.kind)) ? parseSumArithmetic(line) : parseItem(line);
}
