import type { SumAccumulator } from '../evaluate/SumAccumulator';
import {
  countValues,
  excludePercentages,
  listCurrencies,
  listUnits,
  addGroups,
} from '../evaluate/sumGroups';
import type { NoteResult } from '../types';
import { isTooLarge } from '../values/decimal';
import { toAmount } from '../values/value';

/** The note total: the plain numbers if there are any, else the quantities of a single dimension. */
export function summarizeNote(accumulator: SumAccumulator): Omit<NoteResult, 'lines'> {
  const sumGroups = excludePercentages(accumulator.getGroups('grandTotal'));
  const plainGroups = sumGroups.filter((group) => !group.unit);
  const countedGroups = plainGroups.length > 0 ? plainGroups : sumGroups;
  const unit = plainGroups.length > 0 ? null : accumulator.firstUnit;
  const isSummable =
    countedGroups.length > 0 &&
    listCurrencies(countedGroups).length <= 1 &&
    listUnits(countedGroups).every(({ dimension }) => dimension === unit?.dimension);

  const sum = isSummable ? addGroups(countedGroups, unit, { start: 0, end: 0 }) : null;
  const total = sum && !isTooLarge(sum.amount) ? toAmount(sum) : null;
  const countedLineCount = total ? countValues(countedGroups) : 0;
  return {
    total,
    countedLineCount,
    excludedLineCount: accumulator.valueCount - countedLineCount + accumulator.errorCount,
  };
}
