import { createValue, type Value } from '../values/value';
import { CURRENCY_PREFIXES } from '../vocabulary/currencies';
import { SCALE_LETTERS, SCALE_WORDS } from '../vocabulary/numerals';
import { matchSpelling } from '../vocabulary/spellingTable';
import { COOKING_MEASURES, TARGET_UNITS } from '../vocabulary/units';

import { skipPattern, skipSpaces } from './characters';
import { readAttachedWord } from './readAttachedWord';
import {
  isVulgarFraction,
  readJapaneseFraction,
  readMixedNumber,
  readProperFraction,
} from './readFraction';
import { type Numeral, readNumeral } from './readNumeral';
import { applySuffix, readSuffix } from './readSuffix';
import { createToken, type LineContext, type Token } from './token';

/** Receipts close an amount with a dash: ¥1,200-. */
const CLOSING_DASH = /\.?-(?= *(?:$|\())/y;
/** In "カップ 300" the word is a label and the number a price. */
const MAX_COOKING_MEASURE_COUNT = 20;

function readNumber(text: string, start: number): Numeral | null {
  const numeral = readNumeral(text, start);
  if (!numeral) return isVulgarFraction(text, start) ? readProperFraction(text, start) : null;
  return readJapaneseFraction(text, numeral) ?? readMixedNumber(text, numeral) ?? numeral;
}

/** Reads the million of 2 million or the k of $5k into `value`, and returns its end. */
function readScale(text: string, value: Value, index: number): number {
  const start = skipSpaces(text, index);
  const scale =
    matchSpelling(SCALE_WORDS, text, start) ??
    (value.currency && matchSpelling(SCALE_LETTERS, text, index));
  if (!scale) return index;
  value.amount = value.amount.times(`1e${scale.meaning}`);
  return start + scale.text.length;
}

function completeAmount(line: LineContext, start: number, numeral: Numeral, value: Value): Token {
  const { text } = line;
  value.hasDecimals = text.lastIndexOf('.', numeral.end - 1) >= start;
  const numberEnd = readScale(text, value, numeral.end);
  const suffix = readSuffix(line, value, numberEnd);
  const isCount = suffix?.kind === 'counter' || suffix?.kind === 'priceNoun';
  const token = createToken(isCount ? 'count' : 'amount', text, start, suffix?.end ?? numberEnd);
  token.value = value;
  token.errorCause = numeral.errorCause;
  return value.currency ? token : readAttachedWord(line, token, numberEnd);
}

/** Reads a number with its suffix. The result is a word when the number is part of one. */
export function readAmount(line: LineContext, start: number): Token | null {
  const numeral = readNumber(line.text, start);
  if (!numeral) return null;
  // A suffix takes the whole fraction in 1/2 cup. Without one, the slash is a division.
  const fraction = line.text[numeral.end] === '/' ? readProperFraction(line.text, start) : null;
  const token = fraction && completeAmount(line, start, fraction, createValue(fraction.amount));
  if (token && token.end > fraction.end) return token;
  return completeAmount(line, start, numeral, createValue(numeral.amount));
}

/** Reads an amount that starts with its currency: $4.29, ¥ -50, USD 20. */
export function readPrefixedMoney(line: LineContext, start: number): Token | null {
  const { text } = line;
  const prefix = matchSpelling(CURRENCY_PREFIXES, text, start);
  if (!prefix) return null;
  const signIndex = skipSpaces(text, start + prefix.text.length);
  const isNegative = text[signIndex] === '-' || text[signIndex] === '−';
  const numeral = readNumeral(text, isNegative ? signIndex + 1 : signIndex);
  if (!numeral) return null;

  const value = createValue(isNegative ? numeral.amount.negated() : numeral.amount);
  value.currency = prefix.meaning;
  const token = completeAmount(line, start, numeral, value);
  if (value.currency === '¥') token.end = skipPattern(CLOSING_DASH, text, token.end);
  return token;
}

/** Reads a quantity that starts with its unit: 大さじ1/2, 小さじ2杯. */
export function readCookingMeasure(line: LineContext, start: number): Token | null {
  const { text } = line;
  const measure = matchSpelling(TARGET_UNITS, text, start);
  if (!measure || !COOKING_MEASURES.has(measure.meaning.symbol)) return null;
  const numberStart = skipSpaces(text, start + measure.text.length);
  const numeral = readProperFraction(text, numberStart) ?? readNumber(text, numberStart);
  if (!numeral || numeral.amount.greaterThan(MAX_COOKING_MEASURE_COUNT)) return null;

  const value = createValue(numeral.amount);
  const hasCounter = text[numeral.end] === '杯';
  if (!hasCounter && readSuffix(line, value, numeral.end)) return null;
  const end = applySuffix(
    text,
    value,
    { kind: 'unit', unit: measure.meaning },
    hasCounter ? numeral.end + 1 : numeral.end,
  );
  return { ...createToken('amount', text, start, end), value, errorCause: numeral.errorCause };
}
