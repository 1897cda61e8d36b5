import { hasCurrencyWithCents, type NoteResult } from '@/lib/engine';

/** The steps that a share can be rounded up to, and the decimal places that it is shown with. */
export type SplitPrecision = { steps: readonly string[]; decimals: number };

const YEN_PRECISION: SplitPrecision = { steps: ['1', '10', '100', '1000'], decimals: -1 };
const CENT_PRECISION: SplitPrecision = { steps: ['0.01', '0.1', '1', '10'], decimals: 2 };

/** Goes by the currency of the note's value lines or, without any, by its total. */
export function selectSplitPrecision(result: NoteResult, language: string): SplitPrecision {
  const minYenTotal = language === 'ja' ? 100 : 10_000;
  const hasCents = hasCurrencyWithCents(result) ?? Number(result.total?.value) < minYenTotal;
  return hasCents ? CENT_PRECISION : YEN_PRECISION;
}
