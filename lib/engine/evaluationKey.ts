import type { CalculationSettings } from './types';

/** Increment in a release that changes the result of any line, so that stored totals are recomputed. */
const LANGUAGE_VERSION = 2;

/** Identifies all that a note's values depend on besides its text. Other settings only affect display. */
export function getEvaluationKey(settings: CalculationSettings): string {
  return [LANGUAGE_VERSION, settings.taxRate, settings.reducedTaxRate, settings.taxRounding].join();
}
