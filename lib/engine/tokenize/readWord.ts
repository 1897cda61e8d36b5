import { NON_NUMERAL_WORDS } from '../vocabulary/numerals';
import { matchSpelling } from '../vocabulary/spellingTable';
import { SUFFIXES } from '../vocabulary/suffixes';

import { isHiragana, isLatinLetter, LETTERS, skipPattern } from './characters';
import { findIdentifierEnd } from './findIdentifierEnd';
import { getWordKind, isKeywordSequence, matchKeyword } from './matchKeyword';
import { readAmount, readCookingMeasure } from './readAmount';
import { KANJI_NUMERAL } from './readNumeral';
import { createToken, type LineContext, type Token } from './token';

/** Kanji numerals are a number only as a whole word or before a listed suffix, unlike 八百屋. */
function readKanjiAmount(line: LineContext, start: number): Token | null {
  const { text } = line;
  const numeralEnd = skipPattern(KANJI_NUMERAL, text, start);
  if (numeralEnd === start || NON_NUMERAL_WORDS.has(text.slice(start, numeralEnd))) return null;
  const token = readAmount(line, start);
  if (!token || token.syntaxRole !== 'operand') return null;
  const suffixEnd = numeralEnd + (matchSpelling(SUFFIXES, text, numeralEnd)?.text.length ?? 0);
  if (token.kind === 'count') return token.end === suffixEnd ? token : null;
  const endsWord =
    skipPattern(LETTERS, text, token.end) === token.end || isKeywordSequence(text, token.end);
  return endsWord || token.value?.currency || token.value?.isPercent ? token : null;
}

/** Whether an amount starts inside a word: 牛乳二百円, 醤油大さじ2, but not これで十分. */
function startsInnerAmount(line: LineContext, index: number): boolean {
  const { text } = line;
  // A katakana measure inside a word is part of a noun: マグカップ 2.
  if (text[index] !== 'カ' && readCookingMeasure(line, index)) return true;
  if (skipPattern(KANJI_NUMERAL, text, index - 1) >= index) return false;
  const value = readKanjiAmount(line, index)?.value;
  if (!value) return false;
  return (
    value.currency !== null ||
    value.isPercent ||
    (value.unit !== null && !isHiragana(text, index - 1))
  );
}

/** Whether keywords at `index` apply to the letters before them: 単価税込, 定価の半額. */
function startsInnerKeyword(line: LineContext, start: number, index: number): boolean {
  const { text } = line;
  const kind = matchKeyword(text, index, true)?.meaning;
  if (!kind) return false;
  if (kind === 'of') return isKeywordSequence(text, index) || startsInnerAmount(line, index + 1);
  if (getWordKind(text.slice(start, skipPattern(LETTERS, text, index))) !== 'word') return false;
  const head = text.slice(start, index);
  const isOperand = line.getBindingKind(head) === 'variable' || getWordKind(head) !== 'word';
  return (isOperand || kind === 'minus') && isKeywordSequence(text, index);
}

function findJapaneseWordEnd(line: LineContext, start: number, lettersEnd: number): number {
  for (let index = start + 1; index < lettersEnd; index++) {
    if (isLatinLetter(line.text, index) && line.text[index] !== 'x') continue;
    if (startsInnerKeyword(line, start, index) || startsInnerAmount(line, index)) return index;
  }
  return lettersEnd;
}

/** Reads the keyword, word or kanji amount that starts with the letter at `start`. */
export function readWord(line: LineContext, start: number, followsOperand: boolean): Token {
  const { text } = line;
  const amount = readKanjiAmount(line, start) ?? readCookingMeasure(line, start);
  if (amount) return amount;

  const keyword = matchKeyword(text, start, followsOperand);
  const keywordEnd = start + (keyword?.text.length ?? 0);
  const isHyphenated =
    text[keywordEnd] === '-' &&
    isLatinLetter(text, keywordEnd + 1) &&
    findIdentifierEnd(line, start, keywordEnd) > keywordEnd;
  if (keyword && !isHyphenated) return createToken(keyword.meaning, text, start, keywordEnd);

  const wordEnd = findJapaneseWordEnd(line, start, skipPattern(LETTERS, text, start));
  const isLatinEnding = isLatinLetter(text, wordEnd - 1) && !isLatinLetter(text, wordEnd);
  const end = isLatinEnding ? findIdentifierEnd(line, start, wordEnd) : wordEnd;
  const word = text.slice(start, end);
  return createToken(
    line.getBindingKind(word) === 'variable' ? 'name' : getWordKind(word),
    text,
    start,
    end,
  );
}
