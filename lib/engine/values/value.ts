import type { Amount } from '../types';
import type { Currency } from '../vocabulary/currencies';
import type { Unit } from '../vocabulary/units';

import type { Decimal } from './decimal';

/** Immutable once an expression or a line holds it. */
export type Value = {
  amount: Decimal;
  unit: Unit | null;
  currency: Currency | null;
  /** The unit after the slash of a rate, such as h in 1,200円/h. */
  rateUnit: Unit | null;
  /** `amount` is the fraction: 0.1 for 10%. */
  isPercent: boolean;
  /** Whether it derives from a number typed with decimals, such as 4.00. */
  hasDecimals: boolean;
};

export function createValue(amount: Decimal, unit: Unit | null = null): Value {
  return { amount, unit, currency: null, rateUnit: null, isPercent: false, hasDecimals: false };
}

export function copyValue(value: Value, amount: Decimal): Value {
  const { unit, currency, rateUnit, isPercent, hasDecimals } = value;
  return { amount, unit, currency, rateUnit, isPercent, hasDecimals };
}

export function areValuesEqual(left: Value, right: Value): boolean {
  return (
    left.unit === right.unit &&
    left.currency === right.currency &&
    left.rateUnit === right.rateUnit &&
    left.isPercent === right.isPercent &&
    left.hasDecimals === right.hasDecimals &&
    left.amount.equals(right.amount)
  );
}

export function toAmount(value: Value): Amount {
  return { value: value.amount.toFixed(), unit: value.unit?.symbol ?? null };
}
