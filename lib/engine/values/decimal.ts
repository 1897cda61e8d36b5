import { Decimal } from 'decimal.js';

import { LineError } from '../errors';
import type { TaxRounding } from '../types';

export type { Decimal };

const MAX_EXPONENT = 29;
const MIN_EXPONENT = -100;
/** Rounding first drops what division leaves beyond this many places, so 399.99…9 counts as 400. */
export const RELIABLE_DECIMAL_PLACES = 10;

/** The type of every value: addition, subtraction and multiplication are exact to 100 digits. */
export const ExactDecimal = Decimal.clone({ precision: 100, rounding: Decimal.ROUND_HALF_EVEN });
/** For operations whose result may not terminate. */
const RoundedDecimal = ExactDecimal.clone({ precision: 20 });
/** For running sums, which must not depend on the order of their terms. */
export const UnboundedDecimal = ExactDecimal.clone({ precision: 1e9 });

export const ZERO = new ExactDecimal(0);
export const ONE = new ExactDecimal(1);
export const ONE_HALF = new ExactDecimal('0.5');
export const ONE_HUNDREDTH = new ExactDecimal('0.01');

const ROUNDING_MODES = {
  down: Decimal.ROUND_DOWN,
  halfUp: Decimal.ROUND_HALF_UP,
  up: Decimal.ROUND_UP,
  floor: Decimal.ROUND_FLOOR,
  ceil: Decimal.ROUND_CEIL,
};

export type RoundingMode = TaxRounding | 'floor' | 'ceil';

/** `digits` is unsigned. decimal.js builds a small integer several times faster than it parses one. */
export function parseDecimal(digits: string): Decimal {
  const isSmallInteger = digits.length <= 7 && !digits.includes('.');
  return new ExactDecimal(isSmallInteger ? Number(digits) : digits);
}

export function isTooLarge(amount: Decimal): boolean {
  // The exponent of Infinity is NaN, which fails the comparison.
  return !(amount.e <= MAX_EXPONENT);
}

export function checkRange(amount: Decimal): void {
  if (isTooLarge(amount)) throw new LineError('tooLarge');
  if (amount.e < MIN_EXPONENT) throw new LineError('tooSmall');
}

export function divideDecimals(dividend: Decimal.Value, divisor: Decimal.Value): Decimal {
  const quotient = RoundedDecimal.div(dividend, divisor);
  if (!quotient.isFinite()) throw new LineError('zeroDivisor');
  return new ExactDecimal(quotient);
}

export function raiseDecimal(base: Decimal, exponent: Decimal): Decimal {
  if (base.isZero() && exponent.lessThan(0)) throw new LineError('zeroDivisor');
  const isExact = exponent.isInteger() && exponent.isPositive();
  const power = isExact ? base.pow(exponent) : new ExactDecimal(RoundedDecimal.pow(base, exponent));
  if (power.isNaN()) throw new LineError('nonRealResult');
  if (power.isZero() && !base.isZero()) throw new LineError('tooSmall');
  return power;
}

export function getSquareRoot(amount: Decimal): Decimal {
  if (amount.lessThan(0)) throw new LineError('nonRealResult');
  return new ExactDecimal(RoundedDecimal.sqrt(amount));
}

export function roundToStep(amount: Decimal, step: Decimal, mode: RoundingMode): Decimal {
  if (step.isZero()) throw new LineError('zeroDivisor');
  return amount.toDecimalPlaces(RELIABLE_DECIMAL_PLACES).toNearest(step, ROUNDING_MODES[mode]);
}
