import { isUpperCaseAt } from '../normalize';
import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  getNeighbors,
  isEnglishWord,
  isInteger,
  isQuantity,
  isYear,
  type Neighbor,
} from '../tokenize/tokenQueries';
import {
  ADDRESS_WORD,
  APPROXIMATION_WORDS,
  CODE_WORDS,
  CONTACT_WORDS,
  IDENTIFIER_ENDINGS,
  IDENTIFIER_WORDS,
  OPENING_HOURS_WORDS,
  ORDINAL_WORDS,
  PURCHASABLE_WORDS,
  ROOM_WORDS,
  YEAR_LEADING_WORDS,
} from '../vocabulary/contextWords';

import { isCalculated } from './isCalculated';

const MIN_CODE_LENGTH = 7;
const CITY_STATE_AND_ZIP_CODE = /[a-z],? [a-z]{2} \d{5}$/;

/** 注文番号 1234, Invoice 2027-14, 中央区1-12-8, TX 78701. */
function isCode(line: LineContext, word: Token, number: Token, next: Neighbor): boolean {
  const isHyphenated = next?.kind === 'minus' && areAdjacent(number, next);
  if (CODE_WORDS.has(word.text)) {
    return (
      isHyphenated ||
      (line.isFirstLine && word.start === 0) ||
      number.text.length >= MIN_CODE_LENGTH
    );
  }
  const isZipCode =
    CITY_STATE_AND_ZIP_CODE.test(line.text.slice(Math.max(0, word.start - 3), number.end)) &&
    isUpperCaseAt(line, word.start + 1);
  return (
    isZipCode ||
    (IDENTIFIER_WORDS.has(word.text) && !isInteger(number, 2)) ||
    IDENTIFIER_ENDINGS.some((ending) => line.text.endsWith(ending, word.end)) ||
    (isHyphenated &&
      isInteger(number, 2) &&
      (ADDRESS_WORD.test(word.text) || ORDINAL_WORDS.has(word.text)))
  );
}

/** Day 2, Room 614, since 2019, and the end of a title such as "スキー旅行 白馬47". */
function isIndex(line: LineContext, tokens: Token[], index: number, word: Token): boolean {
  const number = tokens[index];
  if (YEAR_LEADING_WORDS.has(word.text) && isYear(number)) return true;
  const isLastToken = index === tokens.length - 1;
  const endsLongLabel =
    word === tokens[index - 1] && tokens[index - 2]?.kind === 'word' && isLastToken;
  if (line.isFirstLine && endsLongLabel && areAdjacent(word, number)) return isInteger(number, 2);
  // The last word of a longer label does not hide a price: Piano lesson 45.
  if (!line.isFirstLine && endsLongLabel && isEnglishWord(word) && !isInteger(number, 1)) {
    return false;
  }
  if (isLastToken && PURCHASABLE_WORDS.has(word.text) && !isInteger(number, 1)) return false;
  if (ROOM_WORDS.has(word.text)) return !number.text.endsWith('0');
  return ORDINAL_WORDS.has(word.text) && isInteger(number, 2);
}

function isIdentifier(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous, token: number, next } = getNeighbors(tokens, index);
  if (!previous) return false;
  const isSeparated = previous.kind === 'punctuation' || APPROXIMATION_WORDS.has(previous.text);
  const word = isSeparated ? tokens[index - 2] : previous;
  if (word?.kind !== 'word' && word?.kind !== 'count') return false;
  if (isQuantity(number)) return OPENING_HOURS_WORDS.has(word.text);
  if (!isInteger(number)) return false;
  if (isCode(line, word, number, next)) return true;
  return (
    previous.text !== ':' && isIndex(line, tokens, index, word) && !isCalculated(tokens, index)
  );
}

/** Marks numbers that the word before them makes text. */
export function markIdentifiers(line: LineContext, tokens: Token[]): void {
  const isContactLine = tokens.some((token) => CONTACT_WORDS.has(token.text));
  tokens.forEach((token, index) => {
    if (token.kind !== 'amount') return;
    if (!(isContactLine && isInteger(token)) && !isIdentifier(line, tokens, index)) return;
    setKind(token, 'literal');
    for (let end = index + 1; tokens[end]?.kind === 'minus' && tokens[end + 1]?.value; end += 2) {
      if (!areAdjacent(tokens[end - 1], tokens[end])) break;
      setKind(tokens[end], 'literal');
      setKind(tokens[end + 1], 'literal');
    }
  });
}
