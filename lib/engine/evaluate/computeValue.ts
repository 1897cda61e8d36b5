import { LineError, requireLineError } from '../errors';
import { applyStep } from './applyStep';
import type { Scope } from './scope';
import { countValues, sumTally } from './tally';
import type { Chain, Expression, Step } from '../parse/expression';
import { addValues, divideValues, multiplyValues, raiseValue } from '../values/arithmetic';
import { checkRange, divideDecimals } from '../values/decimal';
import { copyValue, type Value } from '../values/value';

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

function computeChain(chain: Chain, scope: Scope): Value {
  let value = computeValue(chain.first, scope);
  // A phrase covers the terms back to the previous phrase of its type, so 100 税込 + 200 税込
  // taxes the 100 once. This holds, by type, the value up to those terms; null until one is added.
  let coveredValues: Map<Step['type'], Value | null> | null = null;

  for (let index = 0; index < chain.steps.length; index++) {
    const step = chain.steps[index];
    const covered = coveredValues?.get(step.type);
    try {
      const base = covered ? subtractValues(value, covered) : value;
      if ('operand' in step) {
        const operand = computeValue(step.operand, scope);
        const addsTerm = (step.type === 'plus' || step.type === 'minus') && !operand.isPercent;
        if (coveredValues && addsTerm) {
          for (const [type, known] of coveredValues) coveredValues.set(type, known ?? value);
        }
        value = BINARY_OPERATIONS[step.type](base, operand);
      } else {
        value = applyStep(base, step, scope);
      }
      if (covered) value = addValues(covered, value);
      checkRange(value.amount);
    } catch (error) {
      const { spans } = requireLineError(error);
      const left = { start: chain.first.start, end: (chain.steps[index - 1] ?? chain.first).end };
      if (spans.length === 0) spans.push(left, step);
      throw error;
    }
    if (PHRASE_TYPES.has(step.type)) (coveredValues ??= new Map()).set(step.type, null);
  }
  return value;
}

const PHRASE_TYPES = new Set<Step['type']>(['tax', 'discount', 'markup']);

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
