import type { Amount } from '../types';
import { ExactDecimal, RELIABLE_DECIMAL_PLACES, roundToStep } from '../values/decimal';

export type BillSplit = { amountEach: Amount; surplus: Amount };

/** Rounds each share up to a multiple of `step`, a decimal string. `surplus` is the overpayment. */
export function splitBill(total: Amount, headCount: number, step: string): BillSplit {
  const bill = new ExactDecimal(total.value);
  const collected = roundToStep(bill, new ExactDecimal(step).times(headCount), 'up');
  return {
    amountEach: { value: collected.dividedBy(headCount).toFixed(), unit: total.unit },
    surplus: {
      value: collected.minus(bill).toDecimalPlaces(RELIABLE_DECIMAL_PLACES).toFixed(),
      unit: total.unit,
    },
  };
}
