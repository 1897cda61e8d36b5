import { isUpperCaseAt } from '../normalize';
import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  findArithmeticNeighbor,
  getNeighbors,
  hasLeadingZero,
  hasOnlyDigits,
  isEnglishWord,
  isInteger,
  isPlainNumber,
  isQuantity,
  isYear,
  type Neighbor,
} from '../tokenize/tokenQueries';
import { APPROXIMATION_WORDS, SCHEDULE_WORDS } from '../vocabulary/contextWords';
import {
  ADDRESS_WORD,
  CODE_ENDINGS,
  CODE_WORDS,
  CONTACT_WORDS,
  DOCUMENT_WORDS,
  isIndexAfter,
  LOCATION_WORDS,
  PURCHASABLE_WORDS,
} from '../vocabulary/identifiers';
import { hasEnding } from '../vocabulary/spellingTable';

import { isCalculated } from './isCalculated';

const MIN_DOCUMENT_NUMBER_LENGTH = 7;
const CITY_STATE_AND_ZIP_CODE = /[a-z],? (?:[a-z]{2} \d{5}|(?:nsw|vic|qld|wa|sa|tas|act) \d{4})$/;

/** Returns the end of the code at `start`. A price, or a count and a price, after it is not part of it. */
function findCodeEnd(tokens: Token[], start: number): number {
  let end = start + 1;
  if (hasOnlyDigits(tokens[end]) && !isInteger(tokens[end], 2) && hasOnlyDigits(tokens[end + 1])) {
    while (hasOnlyDigits(tokens[end])) end++;
  }
  while (
    tokens[end]?.kind === 'minus' &&
    areAdjacent(tokens[end - 1], tokens[end]) &&
    /^\d/.test(tokens[end + 1]?.text)
  ) {
    end += 2;
  }
  return end;
}

/** 注文番号 1234, Invoice 2027-14, 中央区1-12-8, TX 78701. */
function isCode(line: LineContext, tokens: Token[], index: number, word: Token): boolean {
  const number = tokens[index];
  const hasGroups = findCodeEnd(tokens, index) > index + 1;
  if (DOCUMENT_WORDS.has(word.text)) {
    const startsTitle = line.isFirstLine && word.start === 0;
    return (
      isInteger(number) &&
      (hasGroups || startsTitle || number.text.length >= MIN_DOCUMENT_NUMBER_LENGTH)
    );
  }
  if (!hasOnlyDigits(number)) return false;
  if (hasEnding(line.text, CODE_ENDINGS, word.end)) return true;
  if (CODE_WORDS.has(word.text) && (hasGroups || !isInteger(number, 2))) return true;
  if (hasGroups && isInteger(number, 2) && tokens[index + 1].kind === 'minus') {
    return ADDRESS_WORD.test(word.text) || isIndexAfter(word.text, number.text);
  }
  return (
    CITY_STATE_AND_ZIP_CODE.test(line.text.slice(Math.max(0, word.start - 3), number.end)) &&
    isUpperCaseAt(line, word.start + 1)
  );
}

/** 第2, the first number of "先生1 学生12人", and the end of a title such as "スキー旅行 白馬47". */
function endsJapaneseWord(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous: word, token: number, next } = getNeighbors(tokens, index);
  if (word?.kind !== 'word' || !areAdjacent(word, number) || !isInteger(number, 2)) return false;
  const endsTitle = line.isFirstLine && !next && tokens[index - 2]?.kind === 'word';
  const precedesCount =
    isInteger(number, 1) && findArithmeticNeighbor(tokens, index, 1)?.kind === 'count';
  return word.text.endsWith('第') || endsTitle || precedesCount;
}

/** Day 2, Room 614, since 2019. */
function isIndex(line: LineContext, tokens: Token[], index: number, word: Token): boolean {
  const number = tokens[index];
  const isLastToken = index === tokens.length - 1;
  const endsLongLabel = word === tokens[index - 1] && tokens[index - 2]?.kind === 'word';
  if (!isIndexAfter(word.text, number.text)) return false;
  if (!isLastToken || !isInteger(number) || isInteger(number, 1)) return true;
  // The last word of a longer label does not hide a price: Piano lesson 45.
  if (!line.isFirstLine && endsLongLabel && isEnglishWord(word)) {
    const isFlightNumber = !isInteger(number, 2) && isUpperCaseAt(line, word.start + 1);
    return isFlightNumber || isYear(number);
  }
  // aisle 14 bin 22
  const continuesLocation = LOCATION_WORDS.has(tokens[index - 3]?.text);
  return continuesLocation || !PURCHASABLE_WORDS.has(word.text);
}

/** Returns the word that decides how the number at `index` is read. */
function findLeadingWord(tokens: Token[], index: number): Neighbor {
  const { previous } = getNeighbors(tokens, index);
  if (!previous) return undefined;
  const isSeparated = previous.kind === 'punctuation' || APPROXIMATION_WORDS.has(previous.text);
  const word = isSeparated ? tokens[index - 2] : previous;
  return word?.kind === 'word' || word?.kind === 'count' ? word : undefined;
}

/** Returns how many tokens from `index` are one identifier, or 0. */
function countIdentifierTokens(line: LineContext, tokens: Token[], index: number): number {
  const word = findLeadingWord(tokens, index);
  if (!word) return 0;
  if (isCode(line, tokens, index, word)) return findCodeEnd(tokens, index) - index;
  const isLoneIndex =
    tokens[index - 1].text !== ':' &&
    (isIndex(line, tokens, index, word) || endsJapaneseWord(line, tokens, index)) &&
    !isCalculated(tokens, index);
  return isLoneIndex ? 1 : 0;
}

/** Open 9:00-17:00, valid for 30 days. */
function isSchedule(tokens: Token[], index: number): boolean {
  if (!isQuantity(tokens[index])) return false;
  const word = findLeadingWord(tokens, index)?.text ?? '';
  const phrase = `${tokens[index - 2]?.text} ${word}`;
  return (SCHEDULE_WORDS.has(word) || SCHEDULE_WORDS.has(phrase)) && !isCalculated(tokens, index);
}

/** Marks numbers that the word before them makes text. */
export function markIdentifiers(line: LineContext, tokens: Token[]): void {
  const isContactLine = tokens.some((token) => CONTACT_WORDS.has(token.text));
  tokens.forEach((token, index) => {
    if (isSchedule(tokens, index)) setKind(token, 'literal');
    if (!isPlainNumber(token) && !(token.kind === 'count' && hasLeadingZero(token))) return;
    const end =
      isContactLine && isInteger(token)
        ? findCodeEnd(tokens, index)
        : index + countIdentifierTokens(line, tokens, index);
    for (const part of tokens.slice(index, end)) setKind(part, 'literal');
  });
}
