import { parseDecimal } from '../values/decimal';
import { copyValue, createValue, type Value } from '../values/value';
import { SUFFIX_BY_SPELLING } from '../vocabulary/suffixes';

import { isDigit, skipPattern } from './characters';
import { applySuffix, TAX_FLAG } from './readSuffix';
import { createToken, type Token } from './token';

const NUMBER = /\d+(?:,\d{3})*(?:\.\d+)?/y;
/** A lone t and a tax flag are left out, since their case matters. */
const SIMPLE_AMOUNT = new RegExp(
  `${NUMBER.source}(?:[%円]| ?(?!t\\b|${TAX_FLAG.source})[a-z]+)?(?=$| ?[+*×÷^)]| [-−/] | to [a-z])`,
  'y',
);

/** Short amounts such as 3 and 10% recur in any note, and there are few of them. */
const MAX_CACHED_LENGTH = 3;
const cachedValues = new Map<string, Value>();

function parseValue(text: string): Value | null {
  const numberEnd = isDigit(text, text.length - 1) ? text.length : skipPattern(NUMBER, text, 0);
  const suffix =
    numberEnd === text.length ? null : SUFFIX_BY_SPELLING.get(text.slice(numberEnd).trim());
  if (suffix === undefined || suffix?.kind === 'counter') return null;

  const digits = text.slice(0, numberEnd);
  const value = createValue(
    parseDecimal(digits.includes(',') ? digits.replaceAll(',', '') : digits),
  );
  value.hasDecimals = digits.includes('.');
  if (suffix) applySuffix(text, value, suffix, text.length);
  if (text.length <= MAX_CACHED_LENGTH) cachedValues.set(text, copyValue(value, value.amount));
  return value;
}

/**
 * Reads the commonest amounts without trying each other form: digits, with a percent sign, a
 * currency or a unit at most, before an operator or the end of the line.
 */
export function readSimpleAmount(text: string, start: number): Token | null {
  const end = skipPattern(SIMPLE_AMOUNT, text, start);
  if (end === start) return null;
  const token = createToken('amount', text, start, end);
  const cachedValue = cachedValues.get(token.text);
  // Text marking may change a token's value, so each token has its own copy.
  token.value = cachedValue ? copyValue(cachedValue, cachedValue.amount) : parseValue(token.text);
  return token.value && token;
}
