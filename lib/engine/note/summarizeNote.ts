import type { Ledger } from '../evaluate/Ledger';
import { countValues, listCurrencies, listUnits, sumTally } from '../evaluate/tally';
import type { NoteResult } from '../types';
import { isTooLarge } from '../values/decimal';
import { toAmount } from '../values/value';

/** The note total: the plain numbers if there are any, else the quantities of a single dimension. */
export function summarizeNote(ledger: Ledger): Omit<NoteResult, 'lines'> {
  const tally = ledger.getTally('grandTotal');
  const plainTally = tally.filter((group) => !group.unit);
  const countedTally = plainTally.length > 0 ? plainTally : tally;
  const unit = plainTally.length > 0 ? null : ledger.firstUnit;
  const isSummable =
    countedTally.length > 0 &&
    listCurrencies(countedTally).length <= 1 &&
    listUnits(countedTally).every(({ dimension }) => dimension === unit?.dimension);

  const sum = isSummable ? sumTally(countedTally, unit, { start: 0, end: 0 }) : null;
  const total = sum && !isTooLarge(sum.amount) ? toAmount(sum) : null;
  const countedLineCount = total ? countValues(countedTally) : 0;
  return {
    total,
    countedLineCount,
    excludedLineCount: ledger.valueCount - countedLineCount + ledger.errorCount,
  };
}
