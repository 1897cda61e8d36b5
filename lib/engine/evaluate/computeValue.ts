import { LineError, requireLineError } from '../errors';
import { type Chain, createChain, type Expression } from '../parse/expression';
import { addValues, divideValues, multiplyValues, raiseValue } from '../values/arithmetic';
import { checkRange, divideDecimals } from '../values/decimal';
import { copyValue, type Value } from '../values/value';
import { UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';
import { HOURLY_RATE_NAMES, isNegativeLabel } from '../vocabulary/labels';
import { UNIT_BY_SYMBOL } from '../vocabulary/units';

import { applyStep } from './applyStep';
import type { Scope } from './scope';
import { addGroups, countValues, excludePercentages } from './sumGroups';

const subtractValues = (left: Value, right: Value): Value => addValues(left, right, 'minus');

const BINARY_OPERATIONS = {
  plus: addValues,
  minus: subtractValues,
  times: multiplyValues,
  divide: divideValues,
  power: raiseValue,
  markup: addValues,
  discount: subtractValues,
};

/** Whether each term names a discount, unlike in the net price 本体 + 値引. */
function isDiscount(expression: Expression): boolean {
  if (expression.type === 'name') return isNegativeLabel(expression.name);
  if (expression.type !== 'chain') return false;
  const { first, steps } = expression;
  const operands = [first, ...steps.flatMap((step) => ('operand' in step ? [step.operand] : []))];
  const isSum = steps.some(({ type }) => type === 'plus' || type === 'minus');
  return isSum ? operands.every(isDiscount) : operands.some(isDiscount);
}

function computeChain({ first, steps }: Chain, scope: Scope, isSubtractedDiscount: boolean): Value {
  let value = computeValue(first, scope, isSubtractedDiscount);
  for (let index = 0; index < steps.length; index++) {
    const step = steps[index];
    try {
      value =
        'operand' in step
          ? BINARY_OPERATIONS[step.type](
              value,
              computeValue(
                step.operand,
                scope,
                isSubtractedDiscount || (step.type === 'minus' && isDiscount(step.operand)),
              ),
            )
          : applyStep(value, step, scope);
      checkRange(value.amount);
    } catch (error) {
      // An operation has no offsets, so its error gets the spans of its two sides here.
      const { spans } = requireLineError(error);
      if (spans.length === 0) {
        spans.push(createChain(first, steps.slice(0, index)), step);
      }
      throw error;
    }
  }
  return value;
}

function readName(
  expression: Extract<Expression, { type: 'name' }>,
  scope: Scope,
  isSubtractedDiscount: boolean,
): Value {
  const binding = scope.getBinding(expression.name);
  const value = binding?.value;
  if (!value) {
    const hasFailed = binding !== undefined && binding.kind !== 'forward';
    throw new LineError(hasFailed ? 'failedName' : 'undefinedName', [expression]);
  }
  // A discount line is negative already, so "1000 − 値引" subtracts its magnitude.
  if (isSubtractedDiscount && binding.kind !== 'variable' && isNegativeLabel(expression.name)) {
    return copyValue(value, value.amount.abs());
  }
  if (!HOURLY_RATE_NAMES.has(expression.name) || value.unit) return value;
  return { ...value, currency: value.currency ?? UNSPECIFIED_CURRENCY, rateUnit: UNIT_BY_SYMBOL.h };
}

function computeSum(sum: Extract<Expression, { type: 'sum' }>, scope: Scope): Value {
  const sumGroups = excludePercentages(scope.getAccumulator().getGroups(sum.range));
  const value = addGroups(sumGroups, sum.unit, sum);
  checkRange(value.amount);
  if (sum.range !== 'average') return value;
  if (sumGroups.length === 0) throw new LineError('emptyAverage', [sum]);
  return copyValue(value, divideDecimals(value.amount, countValues(sumGroups)));
}

export function computeValue(
  expression: Expression,
  scope: Scope,
  isSubtractedDiscount = false,
): Value {
  switch (expression.type) {
    case 'literal':
      checkRange(expression.value.amount);
      return expression.value;
    case 'chain':
      return computeChain(expression, scope, isSubtractedDiscount);
    case 'name':
      return readName(expression, scope, isSubtractedDiscount);
    case 'previous': {
      const { previousValue } = scope.getAccumulator();
      if (!previousValue) throw new LineError('noPreviousResult', [expression]);
      return previousValue;
    }
    case 'sum':
      return computeSum(expression, scope);
  }
}
