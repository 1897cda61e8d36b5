import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BillSplit, type NoteResult, splitBill } from '@/lib/engine';

import { selectSplitPrecision, type SplitPrecision } from './splitPrecision';

export const MIN_HEAD_COUNT = 2;

export type BillSplitState = SplitPrecision &
  BillSplit & {
    headCount: number;
    step: string;
    setHeadCount: (headCount: number) => void;
    setStep: (step: string) => void;
  };

/** Returns null unless the total of `result` is a positive number without a unit. */
export function useBillSplit(result: NoteResult): BillSplitState | null {
  const { language } = useTranslation().i18n;
  const precision = useMemo(() => selectSplitPrecision(result, language), [result, language]);
  const [headCount, setHeadCount] = useState(MIN_HEAD_COUNT);
  const [step, setStep] = useState(precision.steps[0]);

  const { total } = result;
  if (!total || total.unit !== null || Number(total.value) <= 0) return null;
  const outcome = splitBill(total, headCount, step);
  return { ...precision, ...outcome, headCount, step, setHeadCount, setStep };
}
