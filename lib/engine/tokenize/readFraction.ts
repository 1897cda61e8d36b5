import { divideDecimals } from '../values/decimal';

import { matchPattern } from './characters';
import { type Numeral, readNumeral } from './readNumeral';

const SLASH_FRACTION = /(\d{1,2})\/([1-9]\d?)(?![\d/]|[.,]\d)/y;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/y;
const CONJUNCTION = /と(?=\d)| and (?=\d)| ?(?=[¼-¾⅐-⅞])/y;
const JAPANESE_FRACTION_MARK = '分の';
const MAX_DENOMINATOR = 32;

export function isVulgarFraction(text: string, index: number): boolean {
  return matchPattern(VULGAR_FRACTION, text, index) !== null;
}

/** Reads 1/2 or ½. Only a fraction below one with a small denominator is a single number. */
export function readProperFraction(text: string, start: number): Numeral | null {
  if (isVulgarFraction(text, start)) {
    const [numerator, denominator] = text[start].normalize('NFKC').split('⁄');
    return { amount: divideDecimals(numerator, denominator), end: start + 1, errorCause: null };
  }
  const match = matchPattern(SLASH_FRACTION, text, start);
  if (!match || Number(match[1]) >= Number(match[2]) || Number(match[2]) > MAX_DENOMINATOR) {
    return null;
  }
  return {
    amount: divideDecimals(match[1], match[2]),
    end: start + match[0].length,
    errorCause: null,
  };
}

/** Extends `whole` over an explicitly joined fraction: 1と1/2, 1 and 1/2, 1½. */
export function readMixedNumber(text: string, whole: Numeral): Numeral | null {
  const conjunction = matchPattern(CONJUNCTION, text, whole.end);
  const fraction = conjunction && readProperFraction(text, whole.end + conjunction[0].length);
  return fraction && { ...whole, amount: whole.amount.plus(fraction.amount), end: fraction.end };
}

/** Extends `denominator` over the rest of 4分の3. */
export function readJapaneseFraction(text: string, denominator: Numeral): Numeral | null {
  if (!text.startsWith(JAPANESE_FRACTION_MARK, denominator.end)) return null;
  const numerator = readNumeral(text, denominator.end + JAPANESE_FRACTION_MARK.length);
  if (!numerator) return null;
  if (denominator.amount.isZero()) {
    return { ...numerator, errorCause: denominator.errorCause ?? 'zeroDivisor' };
  }
  return { ...numerator, amount: divideDecimals(numerator.amount, denominator.amount) };
}
