import { listCurrencies } from '../evaluate/sumGroups';
import { getRecords } from '../note/NoteEvaluation';
import type { NoteResult } from '../types';
import { CURRENCIES_WITH_CENTS } from '../vocabulary/currencies';

/** Whether the currency of the note's value lines has cents. Null when none states a currency. */
export function hasCurrencyWithCents(result: NoteResult): boolean | null {
  const values = getRecords(result).flatMap(({ result: line, value }) =>
    line.kind === 'value' && value ? [value] : [],
  );
  const [currency] = listCurrencies(values);
  return currency ? CURRENCIES_WITH_CENTS.has(currency) : null;
}
