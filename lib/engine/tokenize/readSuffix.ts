import { isUpperCaseAt } from '../normalize';
import { ExactDecimal, ONE_HALF, ONE_HUNDREDTH } from '../values/decimal';
import type { Value } from '../values/value';
import { matchSpelling, type Spelling } from '../vocabulary/spellingTable';
import { PENCE, type Suffix, SUFFIXES, WORDS_AFTER_INCHES } from '../vocabulary/suffixes';
import { COOKING_MEASURES, type Unit, UNIT_BY_SYMBOL } from '../vocabulary/units';

import { isDigit, isLatinLetter, isLetter, skipPattern, skipSpaces } from './characters';
import { findIdentifierEnd } from './findIdentifierEnd';
import { endsAmount } from './readAttachedWord';
import { readNumeral } from './readNumeral';
import type { LineContext } from './token';

/** The letters that a receipt prints after a price and that are also units. */
export const TAX_FLAG = /(?<=\.\d\d )[gh] ?$/y;
/** The p of Sponge 85p. After a Japanese word it is points, and after 1 to 12 it may be pm. */
const PENCE_MARK = /(?<=[a-z][ :@×-]{1,3}(?:1[3-9]|[2-9]\d))p\b/y;
const ONE_TENTH = new ExactDecimal('0.1');
const TENTHS_SUBUNITS = [
  { character: '分', factor: ONE_HUNDREDTH },
  { character: '厘', factor: new ExactDecimal('0.001') },
];

/** "FOIL 4.00 H" is a receipt's line, and "Mon 7.50 H" is not. */
function isTaxFlag(line: LineContext, start: number): boolean {
  return (
    skipPattern(TAX_FLAG, line.text, start) > start &&
    isUpperCaseAt(line, start) &&
    (line.text[start] !== 'h' || isUpperCaseAt(line, 1))
  );
}

function isUnitSpelling(line: LineContext, spelling: string, start: number): boolean {
  const { text } = line;
  const end = start + spelling.length;
  // A capital T is a tablespoon or a receipt's tax flag, never a tonne.
  if (spelling === 't' && isUpperCaseAt(line, start)) return false;
  if (isTaxFlag(line, start)) return false;
  if (text.startsWith('合計', start)) return false;
  // 2 t-shirts, 3 M&S bags
  if (isLatinLetter(text, end + 1) && (text[end] === '-' || text[end] === '&')) {
    return findIdentifierEnd(line, start, end) === end;
  }
  // 20 in cash, 15 second hand
  if ((spelling !== 'in' && spelling !== 'second') || text[start - 1] !== ' ') return true;
  const nextStart = skipSpaces(text, end);
  if (isDigit(text, nextStart)) return false;
  return (
    !isLetter(text, nextStart) || matchSpelling(WORDS_AFTER_INCHES, text, nextStart) !== undefined
  );
}

function isSuffix(
  line: LineContext,
  value: Value,
  suffix: Spelling<Suffix>,
  start: number,
): boolean {
  const { text } = line;
  const end = start + suffix.text.length;
  const isSpaced = text[start - 1] === ' ';
  if (isSpaced && isLetter(text, start) && !endsAmount(text, end)) return false;
  switch (suffix.meaning.kind) {
    case 'currency':
      // In "2 $5" the mark belongs to the next number.
      return suffix.text === '円' || !isDigit(text, skipSpaces(text, end));
    case 'tenths':
      // 1000 割引 200円 holds the keyword 割引.
      return !isLetter(text, end) || (!isSpaced && value.amount.lte(10) && text[end] !== 'る');
    case 'unit':
      return !value.currency && isUnitSpelling(line, suffix.text, start);
    default:
      return !value.currency;
  }
}

/** Reads the 5分7厘 of 2割5分7厘 into `value`, and returns its end. */
function readTenthsSubunits(text: string, value: Value, start: number): number {
  let end = start;
  for (const { character, factor } of TENTHS_SUBUNITS) {
    const numeral = readNumeral(text, end);
    if (!numeral || text[numeral.end] !== character) continue;
    value.amount = value.amount.plus(numeral.amount.times(factor));
    end = numeral.end + 1;
  }
  return end;
}

function setUnit(value: Value, unit: Unit): void {
  const isCookingMeasure = COOKING_MEASURES.has(unit.symbol);
  value.unit = isCookingMeasure ? UNIT_BY_SYMBOL.ml : unit;
  if (isCookingMeasure) value.amount = value.amount.times(unit.size);
}

export function applySuffix(text: string, value: Value, suffix: Suffix, end: number): number {
  switch (suffix.kind) {
    case 'currency':
    case 'priceNoun':
      value.currency = suffix.currency;
      return end;
    case 'unit': {
      const hasHalf = text[end] === '半' && endsAmount(text, end + 1);
      if (hasHalf) value.amount = value.amount.plus(ONE_HALF);
      setUnit(value, suffix.unit);
      return hasHalf ? end + 1 : end;
    }
    case 'cents':
      value.amount = value.amount.times(ONE_HUNDREDTH);
      value.currency = suffix.currency;
      return end;
    case 'percent':
      value.amount = value.amount.times(ONE_HUNDREDTH);
      value.isPercent = true;
      return end;
    case 'tenths':
      value.amount = value.amount.times(ONE_TENTH);
      value.isPercent = true;
      return readTenthsSubunits(text, value, end);
    case 'counter':
      return end;
  }
}

/** Reads the listed suffix after a number, if there is one, into `value`. */
export function readSuffix(
  line: LineContext,
  value: Value,
  numberEnd: number,
): { kind: Suffix['kind']; end: number } | null {
  const start = skipSpaces(line.text, numberEnd);
  const isPence = skipPattern(PENCE_MARK, line.text, start) > start && !isUpperCaseAt(line, start);
  const suffix = isPence
    ? { text: 'p', meaning: PENCE }
    : matchSpelling(SUFFIXES, line.text, start);
  if (!suffix || !isSuffix(line, value, suffix, start)) return null;
  const end = applySuffix(line.text, value, suffix.meaning, start + suffix.text.length);
  return { kind: suffix.meaning.kind, end };
}
