import { isUpperCaseAt } from '../normalize';
import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  ADDRESS_WORD,
  APPROXIMATION_WORDS,
  CODE_WORDS,
  CONTACT_WORDS,
  IDENTIFIER_ENDINGS,
  IDENTIFIER_WORDS,
  OPENING_HOURS_WORDS,
  ORDINAL_WORDS,
  ROOM_WORDS,
  YEAR_LEADING_WORDS,
} from '../vocabulary/contextWords';

import { isCalculated } from './isCalculated';
import { areTouching, isInteger, isQuantity, type Neighbor } from './tokenQueries';

const MIN_CODE_LENGTH = 7;
const YEAR = /^(?:19|20)\d\d$/;
const CITY_STATE_AND_ZIP_CODE = /[a-z],? [a-z]{2} \d{5}$/;

/** 注文番号 1234, Invoice 2027-14, 中央区1-12-8, TX 78701. */
function isCode(line: LineContext, word: Token, number: Token, next: Neighbor): boolean {
  const isHyphenated = next?.kind === 'minus' && areTouching(number, next);
  if (CODE_WORDS.has(word.text)) {
    return isHyphenated || line.isFirstLine || number.text.length >= MIN_CODE_LENGTH;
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

function isIdentifier(line: LineContext, tokens: Token[], index: number): boolean {
  const number = tokens[index];
  const previous = tokens[index - 1];
  const separator =
    previous?.kind === 'punctuation' || APPROXIMATION_WORDS.has(previous?.text)
      ? previous.text
      : '';
  const word = tokens[separator ? index - 2 : index - 1];
  if (word?.kind !== 'word' && word?.kind !== 'count') return false;
  if (isQuantity(number)) return OPENING_HOURS_WORDS.has(word.text);
  if (!isInteger(number)) return false;
  if (isCode(line, word, number, tokens[index + 1])) return true;
  if (separator === ':' || isCalculated(tokens, index)) return false;
  if (ROOM_WORDS.has(word.text)) return !number.text.endsWith('0');
  // The last word of a title may end in digits: スキー旅行 白馬47.
  if (line.isFirstLine && index > 1 && isInteger(number, 2) && areTouching(word, number)) {
    return true;
  }
  return (
    (ORDINAL_WORDS.has(word.text) && isInteger(number, 2)) ||
    (YEAR_LEADING_WORDS.has(word.text) && YEAR.test(number.text))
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
      if (!areTouching(tokens[end - 1], tokens[end])) break;
      setKind(tokens[end], 'literal');
      setKind(tokens[end + 1], 'literal');
    }
  });
}
