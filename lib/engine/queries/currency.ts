import { getRecords } from '../note/NoteEvaluation';
import type { NoteResult } from '../types';
import { CURRENCIES_WITH_CENTS, UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';

/** Whether the currency of the note's value lines has cents. Null when none states a currency. */
export function hasCurrencyWithCents(result: NoteResult): boolean | null {
  const currency = getRecords(result)
    .filter((record) => record.result.kind === 'value')
    .map((record) => record.value?.currency)
    .find((lineCurrency) => lineCurrency && lineCurrency !== UNSPECIFIED_CURRENCY);
  return currency ? CURRENCIES_WITH_CENTS.has(currency) : null;
}
