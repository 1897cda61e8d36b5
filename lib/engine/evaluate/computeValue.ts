import { LineError, requireLineError } from '../errors';
import type { Chain, Expression, Step } from '../parse/expression';
import { addValues, divideValues, multiplyValues, raiseValue } from '../values/arithmetic';
import { checkRange, divideDecimals } from '../values/decimal';
import { copyValue, type Value } from '../values/value';

import { applyStep } from './applyStep';
import type { Scope } from './scope';
import { countValues, sumTally } from './tally';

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

const PHRASE_TYPES = new Set<Step['type']>(['tax', 'discount', 'markup']);

/**
 * A phrase covers the terms back to the previous phrase of its type, so 100 税込 + 200 税込 taxes
 * the 100 once. For each type used so far, this holds the value before those terms, or null while
 * no term follows the phrase.
 */
type CoveredValues = Map<Step['type'], Value | null>;

function computeStep(
  value: Value,
  step: Step,
  scope: Scope,
  coveredValues: CoveredValues | null,
): Value {
  if (!('operand' in step)) return applyStep(value, step, scope);
  const operand = computeValue(step.operand, scope);
  if (coveredValues && (step.type === 'plus' || step.type === 'minus') && !operand.isPercent) {
    for (const [type, covered] of coveredValues) coveredValues.set(type, covered ?? value);
  }
  return BINARY_OPERATIONS[step.type](value, operand);
}

function computeChain({ first, steps }: Chain, scope: Scope): Value {
  let value = computeValue(first, scope);
  let coveredValues: CoveredValues | null = null;
  for (let index = 0; index < steps.length; index++) {
    const step = steps[index];
    const covered = coveredValues?.get(step.type);
    try {
      value = covered
        ? addValues(
            covered,
            computeStep(subtractValues(value, covered), step, scope, coveredValues),
          )
        : computeStep(value, step, scope, coveredValues);
      checkRange(value.amount);
    } catch (error) {
      // An operation does not know its position, so its error gets the spans of its two sides here.
      const { spans } = requireLineError(error);
      if (spans.length === 0) {
        spans.push({ start: first.start, end: (steps[index - 1] ?? first).end }, step);
      }
      throw error;
    }
    if (PHRASE_TYPES.has(step.type)) (coveredValues ??= new Map()).set(step.type, null);
  }
  return value;
}

function computeSum(sum: Extract<Expression, { type: 'sum' }>, scope: Scope): Value {
  const tally = scope.getLedger().getTally(sum.range);
  const value = sumTally(tally, sum.unit, sum);
  checkRange(value.amount);
  if (sum.range !== 'average') return value;
  if (tally.length === 0) throw new LineError('emptyAverage', [sum]);
  return copyValue(value, divideDecimals(value.amount, countValues(tally)));
}

export function computeValue(expression: Expression, scope: Scope): Value {
  switch (expression.type) {
    case 'literal':
      checkRange(expression.value.amount);
      return expression.value;
    case 'chain':
      return computeChain(expression, scope);
    case 'name': {
      const binding = scope.getBinding(expression.name);
      if (binding?.value) return binding.value;
      const hasFailed = binding !== undefined && binding.kind !== 'forward';
      throw new LineError(hasFailed ? 'failedName' : 'undefinedName', [expression]);
    }
    case 'previous': {
      const { previousValue } = scope.getLedger();
      if (!previousValue) throw new LineError('noPreviousResult', [expression]);
      return previousValue;
    }
    case 'sum':
      return computeSum(expression, scope);
  }
}
