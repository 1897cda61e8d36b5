import { LineError } from '../errors';
import type { Step, TaxStep } from '../parse/expression';
import { convertAmount, negateValue, requireUnitless } from '../values/arithmetic';
import {
  type Decimal,
  divideDecimals,
  ExactDecimal,
  getSquareRoot,
  ONE,
  ONE_HUNDREDTH,
  roundToStep,
} from '../values/decimal';
import { copyValue, createValue, type Value } from '../values/value';
import { CURRENCIES_WITH_CENTS } from '../vocabulary/currencies';

import type { Scope } from './scope';

const TAX_FORMULAS = {
  add: (amount: Decimal, rate: Decimal): Decimal => amount.times(ONE.plus(rate)),
  remove: (amount: Decimal, rate: Decimal): Decimal => divideDecimals(amount, ONE.plus(rate)),
  amount: (amount: Decimal, rate: Decimal): Decimal => amount.times(rate),
};

function roundsToCents({ currency, hasDecimals, amount }: Value, step: TaxStep): boolean {
  if (CURRENCIES_WITH_CENTS.has(currency)) return true;
  return step.isEnglish && currency !== '¥' && (hasDecimals || !amount.isInteger());
}

function applyTax(value: Value, step: TaxStep, { settings, appliedTaxes }: Scope): Value {
  if (value.isPercent) throw new LineError('quantityNotAllowed', [], { subjects: ['%'] });
  const rate = typeof step.rate === 'string' ? new ExactDecimal(settings[step.rate]) : step.rate;
  const amount = TAX_FORMULAS[step.operation](requireUnitless(value), rate);
  appliedTaxes.push({ operation: step.operation, rate: rate.toFixed() });
  const roundingStep = roundsToCents(value, step) ? ONE_HUNDREDTH : ONE;
  return copyValue(value, roundToStep(amount, roundingStep, settings.taxRounding));
}

/** Applies a step that has no operand. */
export function applyStep(
  value: Value,
  step: Exclude<Step, { operand: unknown }>,
  scope: Scope,
): Value {
  switch (step.type) {
    case 'convert':
      if (value.unit?.dimension !== step.unit.dimension) {
        throw new LineError('incompatibleConversion');
      }
      return { ...value, amount: convertAmount(value, step.unit), unit: step.unit };
    case 'tax':
      return applyTax(value, step, scope);
    case 'negate':
      return negateValue(value);
    case 'round':
      return copyValue(value, roundToStep(value.amount, step.step, step.mode));
    case 'per':
      return { ...value, rateUnit: step.unit };
    case 'sqrt':
      return createValue(getSquareRoot(requireUnitless(value)));
    case 'abs':
      return copyValue(value, value.amount.abs());
  }
}
