import type { ErrorCause } from '../errors';
import { type Decimal, ExactDecimal, ONE, parseDecimal, ZERO } from '../values/decimal';
import { KANJI_DIGITS, KANJI_MULTIPLIERS } from '../vocabulary/numerals';

import { skipPattern } from './characters';

export type Numeral = { amount: Decimal; end: number; errorCause: ErrorCause | null };

const KANJI_DIGIT = `[${KANJI_DIGITS.join('')}]`;
const MULTIPLIER = `[${KANJI_MULTIPLIERS.map(({ characters }) => characters).join('')}]`;
const DIGITS = `(?:\\d+(?:[.,]\\d+)*|\\.\\d+|${KANJI_DIGIT}+)`;
/** A space may precede a multiplier that ends the numeral: 3 万円. */
const SPACED_MULTIPLIER = ' [千万億兆](?=円(?!単位|未満)|[^ぁ-鿿]|$)';
const NUMERAL = new RegExp(
  `${DIGITS}?(?:${MULTIPLIER}${DIGITS}?){0,20}(?:${SPACED_MULTIPLIER})?`,
  'y',
);
export const KANJI_NUMERAL = new RegExp(`(?:${KANJI_DIGIT}|${MULTIPLIER})+`, 'y');

const EVERY_KANJI_DIGIT = new RegExp(KANJI_DIGIT, 'g');
const UNGROUPED_NUMBER = /^\d*(?:\.\d+)?$/;
const DECIMAL_COMMA = /,\d{1,2}(?![\d,])|\.\d+,/;
const MULTIPLIER_PATTERNS = KANJI_MULTIPLIERS.map(({ characters, exponent }) => ({
  pattern: new RegExp(`[${characters}]`),
  factor: new ExactDecimal(`1e${exponent}`),
  defaultCoefficient: exponent < 4 ? ONE : null,
}));

function toArabicDigits(text: string): string {
  return text.replace(EVERY_KANJI_DIGIT, (character) =>
    String(KANJI_DIGITS.findIndex((characters) => characters.includes(character))),
  );
}

/** Splits at the largest multiplier: coefficient × multiplier + remainder. Null if malformed. */
function parseNumeral(text: string): Decimal | null {
  if (UNGROUPED_NUMBER.test(text)) return text === '' ? ZERO : parseDecimal(text);
  const multiplier = MULTIPLIER_PATTERNS.find(({ pattern }) => pattern.test(text));
  const parts = multiplier ? text.split(multiplier.pattern) : [];
  if (!multiplier || parts.length !== 2) return null;
  const coefficient = parts[0] === '' ? multiplier.defaultCoefficient : parseNumeral(parts[0]);
  const remainder = parseNumeral(parts[1]);
  if (!coefficient || !remainder?.lessThan(multiplier.factor)) return null;
  return coefficient.times(multiplier.factor).plus(remainder);
}

/** Reads digits, kanji digits and multipliers in any mix: 1,200, 7万2,000, 二〇二〇. */
export function readNumeral(text: string, start: number): Numeral | null {
  const end = skipPattern(NUMERAL, text, start);
  if (end === start) return null;
  const source = text.slice(start, end);
  if (source.includes(',') && DECIMAL_COMMA.test(source)) {
    return { amount: ZERO, end, errorCause: 'decimalComma' };
  }
  const digits = source.replaceAll(',', '');
  const amount = UNGROUPED_NUMBER.test(digits)
    ? parseDecimal(digits)
    : parseNumeral(toArabicDigits(digits.replace(' ', '')));
  return { amount: amount ?? ZERO, end, errorCause: amount ? null : 'invalidNumeral' };
}
