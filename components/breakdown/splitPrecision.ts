import type { NoteResult } from '@/lib/engine';

/** The steps that a share can be rounded up to, and the decimal places that it is shown with. */
export type SplitPrecision = { steps: readonly string[]; decimals: number };

const YEN_PRECISION: SplitPrecision = { steps: ['1', '10', '100', '1000'], decimals: -1 };
const CENT_PRECISION: SplitPrecision = { steps: ['0.01', '0.1', '1', '10'], decimals: 2 };

/** Goes by the currency marks on the note's value lines or, without any, by its total. */
export function selectSplitPrecision(result: NoteResult, language: string): SplitPrecision {
  const hasMark = (pattern: RegExp): boolean =>
    result.lines.some((line) => line.kind === 'value' && pattern.test(line.text));

  if (hasMark(/[円¥￥]/)) return YEN_PRECISION;
  if (hasMark(/[$＄€£]/)) return CENT_PRECISION;
  const minYenTotal = language === 'ja' ? 100 : 10_000;
  return Number(result.total?.value) >= minYenTotal ? YEN_PRECISION : CENT_PRECISION;
}
