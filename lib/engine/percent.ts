import { normalizeLine } from './normalize';
import { ExactDecimal, ONE_HUNDREDTH } from './values/decimal';

const PERCENTAGE = /^ *(-?(?:\d+\.?\d*|\.\d+)) *%? *$/;

/** Converts a typed percentage ("8", "８．５％") to a fraction. Returns null for anything else. */
export function parsePercent(text: string): string | null {
  // The decimal keypad of many locales has a comma and no point.
  const match = PERCENTAGE.exec(normalizeLine(text).text.replace(/[,。](?=\d{1,2}(?!\d))/, '.'));
  return match && new ExactDecimal(match[1]).times(ONE_HUNDREDTH).toFixed();
}

export function formatPercent(fraction: string): string {
  return `${new ExactDecimal(fraction).times(100).toFixed()}%`;
}
