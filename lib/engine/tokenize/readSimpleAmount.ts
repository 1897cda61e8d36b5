import { parseDecimal } from '../values/decimal';
import { createValue } from '../values/value';
import { SUFFIX_BY_SPELLING } from '../vocabulary/suffixes';

import { matchPattern } from './characters';
import { applySuffix } from './readSuffix';
import { createToken, type Token } from './token';

/** Captures the integer, its decimals and its suffix. A lone t is left out, since its case matters. */
const SIMPLE_AMOUNT =
  /(\d+(?:,\d{3})*)(\.\d+)?(?:([%円])| ?(?!t\b)([a-z]+))?(?=$| ?[+*×÷^)]| [-−/] | to [a-z])/y;

/**
 * Reads the commonest amounts without trying each other form: digits, with a percent sign, a
 * currency or a unit at most, before an operator or the end of the line.
 */
export function readSimpleAmount(text: string, start: number): Token | null {
  const match = matchPattern(SIMPLE_AMOUNT, text, start);
  if (!match) return null;
  const spelling = match[3] ?? match[4];
  const suffix = spelling === undefined ? null : SUFFIX_BY_SPELLING.get(spelling);
  if (suffix === undefined || suffix?.kind === 'counter') return null;

  const token = createToken('amount', text, start, SIMPLE_AMOUNT.lastIndex);
  const decimals = match[2] ?? '';
  token.value = createValue(parseDecimal(match[1].replaceAll(',', '') + decimals));
  token.value.hasDecimals = decimals !== '';
  if (suffix) applySuffix(text, token.value, suffix, token.end);
  return token;
}
