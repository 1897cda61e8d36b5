import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BillSplit, listVariables, type NoteResult, splitBill } from '@/lib/engine';

import { selectSplitPrecision, type SplitPrecision } from './splitPrecision';

export const MIN_HEAD_COUNT = 2;
const HEAD_COUNT_NAMES = ['人数', 'people'];

export type BillSplitState = SplitPrecision &
  BillSplit & {
    headCount: number;
    step: string;
    setHeadCount: (headCount: number) => void;
    setStep: (step: string) => void;
  };

/** The head count that the note defines, as in `人数 = 6`, or else the minimum. */
function getInitialHeadCount(result: NoteResult): number {
  const variable = listVariables(result, result.lines.length).find(({ name }) =>
    HEAD_COUNT_NAMES.includes(name.toLowerCase()),
  );
  const headCount = Number(variable?.amount.value);
  return Number.isSafeInteger(headCount) ? Math.max(headCount, MIN_HEAD_COUNT) : MIN_HEAD_COUNT;
}

/** Returns null unless the total of `result` is a positive number without a unit. */
export function useBillSplit(result: NoteResult): BillSplitState | null {
  const { language } = useTranslation().i18n;
  const precision = useMemo(() => selectSplitPrecision(result, language), [result, language]);
  const [headCount, setHeadCount] = useState(() => getInitialHeadCount(result));
  const [step, setStep] = useState(precision.steps[0]);

  const { total } = result;
  if (!total || total.unit !== null || Number(total.value) <= 0) return null;
  const outcome = splitBill(total, headCount, step);
  return { ...precision, ...outcome, headCount, step, setHeadCount, setStep };
}
