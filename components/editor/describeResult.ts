import type { TFunction } from 'i18next';

import {
  type CalculationSettings,
  formatAmount,
  formatPercent,
  type LineResult,
} from '@/lib/engine';

export function getLineName(line: LineResult): string {
  return line.label || line.text.trim();
}

/** What the badge beside a result means, or undefined when it has none. */
export function describeBadge(
  t: TFunction,
  { typedTotal, appliedTax }: LineResult,
  settings: CalculationSettings,
): string | undefined {
  if (typedTotal) {
    return t('editor.result.typedTotal', { amount: formatAmount(typedTotal, settings) });
  }
  if (!appliedTax) return undefined;
  return t(`editor.result.tax.${appliedTax.operation}`, { rate: formatPercent(appliedTax.rate) });
}
