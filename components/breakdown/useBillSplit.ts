import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BillSplit, listVariables, type NoteResult, splitBill } from '@/lib/engine';

import { selectSplitPrecision, type SplitPrecision } from './splitPrecision';

export const MIN_HEAD_COUNT = 1;
const DEFAULT_HEAD_COUNT = 2;
const DIVISOR = /[÷/] *([\d.]+)/;
const HEAD_COUNT_NAMES = ['人数', 'people'];

export type BillSplitState = SplitPrecision &
  BillSplit & {
    headCount: number;
    step: string;
    setHeadCount: (headCount: number) => void;
    setStep: (step: string) => void;
  };

/** The head count that the note states, as in `人数 = 6` or `合計 ÷ 6`. */
function getInitialHeadCount(result: NoteResult): number {
  const variable = listVariables(result, result.lines.length).find(({ name }) =>
    HEAD_COUNT_NAMES.includes(name.toLowerCase()),
  );
  const dividedTotal = result.lines.find(
    ({ kind, expression }) => kind === 'total' && DIVISOR.test(expression),
  );
  const headCount = Number(variable?.amount.value ?? dividedTotal?.expression.match(DIVISOR)?.[1]);
  return Number.isSafeInteger(headCount) && headCount >= MIN_HEAD_COUNT
    ? headCount
    : DEFAULT_HEAD_COUNT;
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
