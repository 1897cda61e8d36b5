import { LineError } from '../errors';
import { type Currency, UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';
import type { Unit } from '../vocabulary/units';

import { type Decimal, divideDecimals, ONE, raiseDecimal } from './decimal';
import { copyValue, createValue, type Value } from './value';

export function convertAmount({ amount, unit }: Value, targetUnit: Unit | null): Decimal {
  if (unit === targetUnit) return amount;
  if (!unit || unit.dimension !== targetUnit?.dimension) throw new LineError('incompatibleUnits');
  return divideDecimals(amount.times(unit.size), targetUnit.size);
}

export function requireUnitless(value: Value): Decimal {
  if (value.unit) throw new LineError('quantityNotAllowed', [], { subjects: [value.unit.symbol] });
  return value.amount;
}

function mergeCurrencies(left: Currency | null, right: Currency | null): Currency | null {
  if (left === null || left === UNSPECIFIED_CURRENCY) return right ?? left;
  if (right === null || right === UNSPECIFIED_CURRENCY || right === left) return left;
  throw new LineError('currencyMismatch');
}

export function negateValue(value: Value): Value {
  return copyValue(value, value.amount.negated());
}

/** A percentage on the right is a share of `left`, unless `left` is a percentage too. */
export function addValues(left: Value, right: Value, operation: 'plus' | 'minus' = 'plus'): Value {
  if (right.isPercent && !left.isPercent) {
    return copyValue(left, left.amount.times(ONE[operation](right.amount)));
  }
  const sum = copyValue(left, left.amount[operation](convertAmount(right, left.unit)));
  sum.currency = mergeCurrencies(left.currency, right.currency);
  sum.isPercent = right.isPercent;
  sum.hasDecimals ||= right.hasDecimals;
  return sum;
}

function applyRate(rate: Value, quantity: Value): Value {
  const product = copyValue(rate, rate.amount.times(convertAmount(quantity, rate.rateUnit)));
  product.rateUnit = quantity.rateUnit;
  return product;
}

export function multiplyValues(left: Value, right: Value): Value {
  if (left.rateUnit && right.unit) return applyRate(left, right);
  if (right.rateUnit && left.unit) return applyRate(right, left);
  if (left.unit && right.unit) throw new LineError('quantityProduct');

  // The product of two currencies is an exchange, whose direction is unknown.
  const currency =
    left.currency && right.currency ? UNSPECIFIED_CURRENCY : (left.currency ?? right.currency);
  return {
    amount: left.amount.times(right.amount),
    unit: currency ? null : (left.unit ?? right.unit),
    currency,
    rateUnit: left.rateUnit ?? right.rateUnit,
    isPercent: left.isPercent && right.isPercent,
    hasDecimals: left.hasDecimals || right.hasDecimals,
  };
}

export function divideValues(left: Value, right: Value): Value {
  if (left.unit && left.unit.dimension === right.unit?.dimension) {
    const dividend = left.amount.times(left.unit.size);
    return createValue(divideDecimals(dividend, right.amount.times(right.unit.size)));
  }
  const quotient = copyValue(left, divideDecimals(left.amount, right.amount));
  if (right.currency) quotient.currency = null;
  if (right.unit) quotient.unit = null;
  if (right.unit && left.currency) quotient.rateUnit = right.unit;
  if (right.isPercent) quotient.isPercent = false;
  return quotient;
}

export function raiseValue(base: Value, exponent: Value): Value {
  return createValue(raiseDecimal(requireUnitless(base), requireUnitless(exponent)));
}
