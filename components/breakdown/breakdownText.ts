import type { TFunction } from 'i18next';

import {
  type Amount,
  type BreakdownRow,
  type CalculationSettings,
  formatAmount,
} from '@/lib/engine';

import type { BillSplitState } from './useBillSplit';

type Breakdown = {
  title: string;
  rows: readonly BreakdownRow[];
  total: Amount;
  /** Says how many lines the total leaves out, if any. */
  warning: string | undefined;
  split: BillSplitState | null;
};

export function getRowLabel(t: TFunction, { kind, label, lineCount }: BreakdownRow): string {
  if (kind === 'others') return t('breakdown.otherLines', { count: lineCount });
  return kind === 'discounts' ? t('breakdown.discounts') : label;
}

/** The sheet's content as a message. */
export function formatBreakdownText(
  t: TFunction,
  { title, rows, total, warning, split }: Breakdown,
  settings: CalculationSettings,
): string {
  const formatEntry = (label: string, amount: Amount, decimals = settings.decimals): string =>
    t('breakdown.entry', { label, amount: formatAmount(amount, { ...settings, decimals }) });

  const lines = [
    title,
    ...rows.map((row) => formatEntry(getRowLabel(t, row), row.amount)),
    formatEntry(t('breakdown.total'), total),
  ];
  if (warning) lines.push(warning);
  if (split && split.headCount > 1) {
    const { headCount, amountEach, surplus, decimals } = split;
    lines.push('', formatEntry(t('breakdown.eachOf', { headCount }), amountEach, decimals));
    if (Number(surplus.value) > 0) {
      lines.push(formatEntry(t('breakdown.surplus'), surplus, decimals));
    }
  }
  return lines.join('\n').trim();
}
