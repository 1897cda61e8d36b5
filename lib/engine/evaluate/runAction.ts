import type { Action } from '../parse/statement';
import { convertAmount } from '../values/arithmetic';
import type { Value } from '../values/value';

import { computeValue } from './computeValue';
import type { Scope } from './scope';

export type Outcome = {
  kind: 'value' | 'assignment' | 'total';
  value: Value;
  /** The amount typed on a total line, when it differs from `value`. */
  typedValue?: Value;
};

/** A typed total may leave out the decimals that a sum of quotients has beyond cents. */
function matchesSum(typed: Value, sum: Value): boolean {
  if (typed.unit && typed.unit.dimension !== sum.unit?.dimension) return false;
  const amount = typed.unit ? convertAmount(sum, typed.unit) : sum.amount;
  return amount.minus(typed.amount).abs().lessThan('0.005');
}

function runTypedTotal(
  action: Extract<Action, { type: 'typedTotal' }>,
  scope: Scope,
): Outcome | null {
  const typedValue = computeValue(action.expression, scope);
  if (!scope.getAccumulator().hasValues) return { kind: 'value', value: typedValue };
  const value = computeValue(action.sum, scope);
  if (matchesSum(typedValue, value)) return { kind: 'total', value };
  return action.fallback ? runAction(action.fallback, scope) : { kind: 'total', value, typedValue };
}

/** Returns null when the line has no result. Throws LineError when it fails. */
export function runAction(action: Action | null, scope: Scope): Outcome | null {
  switch (action?.type) {
    case undefined:
      return null;
    case 'value':
    case 'assignment':
    case 'total':
      return { kind: action.type, value: computeValue(action.expression, scope) };
    case 'typedTotal':
      return runTypedTotal(action, scope);
    case 'conditional':
      return runAction(
        scope.checkCondition(action.condition) ? action.action : action.fallback,
        scope,
      );
    case 'error':
      throw action.error;
  }
}
