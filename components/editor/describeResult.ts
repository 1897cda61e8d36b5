import type { TFunction } from 'i18next';

import {
  type CalculationSettings,
  formatAmount,
  formatLineResult,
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

/** What a screen reader announces for a result. */
export function describeResult(
  t: TFunction,
  line: LineResult,
  settings: CalculationSettings,
): string {
  const name = getLineName(line);
  if (line.kind === 'error') return t('editor.result.errorLabel', { name });
  const label = t('editor.result.label', { name, result: formatLineResult(line, settings) });
  const badgeDescription = describeBadge(t, line, settings);
  return badgeDescription ? `${label}, ${badgeDescription}` : label;
}
