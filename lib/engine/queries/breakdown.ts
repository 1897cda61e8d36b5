import { getRecords } from '../note/NoteEvaluation';
import type { Amount, NoteResult } from '../types';
import { convertAmount } from '../values/arithmetic';
import { type Decimal, divideDecimals, ZERO } from '../values/decimal';
import { UNIT_BY_SYMBOL } from '../vocabulary/units';

export type BreakdownRow = {
  /** One line, the lines beyond the largest, or all negative lines. */
  kind: 'line' | 'others' | 'discounts';
  /** The line's label, or its expression if it has none. Empty for a group. */
  label: string;
  lineCount: number;
  amount: Amount;
  /** The magnitude as a fraction of the sum of the positive lines, from 0 to 1. */
  share: number;
};

type Item = { label: string; amount: Decimal };

function sumItems(items: Item[]): Decimal {
  return items.reduce((sum, item) => sum.plus(item.amount), ZERO);
}

function listCountedItems(result: NoteResult, total: Amount): Item[] {
  const unit = total.unit === null ? null : UNIT_BY_SYMBOL[total.unit];
  const valueRecords = getRecords(result).filter((record) => record.result.kind === 'value');
  const countsPercentages = valueRecords.every(({ value }) => value?.isPercent);
  return valueRecords.flatMap(({ result: line, value }) => {
    if (value?.isPercent !== countsPercentages || value.unit?.dimension !== unit?.dimension) {
      return [];
    }
    return [{ label: line.label || line.expression, amount: convertAmount(value, unit) }];
  });
}

/** Returns rows that add up to the note total: at most `maxRowCount` positive ones, then discounts. */
export function buildBreakdown(result: NoteResult, maxRowCount: number): BreakdownRow[] {
  const { total } = result;
  if (!total) return [];
  const items = listCountedItems(result, total);
  const discounts = items.filter((item) => item.amount.lessThan(0));
  const charges = items.filter((item) => item.amount.greaterThan(0));
  charges.sort((left, right) => right.amount.comparedTo(left.amount));
  const grossAmount = sumItems(charges);

  const createRow = (kind: BreakdownRow['kind'], rowItems: Item[]): BreakdownRow => {
    const sum = sumItems(rowItems);
    return {
      kind,
      label: kind === 'line' ? rowItems[0].label : '',
      lineCount: rowItems.length,
      amount: { value: sum.toFixed(), unit: total.unit },
      share: sum.abs().lessThan(grossAmount)
        ? divideDecimals(sum.abs(), grossAmount).toNumber()
        : 1,
    };
  };
  const lineRowCount = charges.length > maxRowCount ? maxRowCount - 1 : maxRowCount;
  return [
    ...charges.slice(0, lineRowCount).map((item) => createRow('line', [item])),
    createRow('others', charges.slice(lineRowCount)),
    createRow('discounts', discounts),
  ].filter((row) => row.lineCount > 0);
}
