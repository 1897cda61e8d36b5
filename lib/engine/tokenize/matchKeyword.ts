import { KEYWORDS, SUM_ENDINGS, SUM_KIND_BY_WORD } from '../vocabulary/keywords';
import { matchSpelling, type Spelling } from '../vocabulary/spellingTable';
import { FILLER_SUFFIXES } from '../vocabulary/suffixes';

import { isDigit, isHiragana, isLatinLetter, isLetter, LETTERS, skipPattern } from './characters';
import { KANJI_NUMERAL } from './readNumeral';
import type { TokenKind } from './token';

const MAX_KEYWORDS_PER_WORD = 4;

/** Whether no letters follow `index`, or only a filler such as くらい. */
export function isWordEnd(text: string, index: number): boolean {
  const end = skipPattern(LETTERS, text, index);
  return end === index || FILLER_SUFFIXES.has(text.slice(index, end));
}

/** Whether the letters from `index` to the end of their word are all keywords: の半額, 税込軽減. */
export function isKeywordSequence(text: string, index: number): boolean {
  let end = index;
  for (let count = 0; count < MAX_KEYWORDS_PER_WORD; count++) {
    const keyword = matchSpelling(KEYWORDS, text, end);
    if (!keyword) return false;
    end += keyword.text.length;
    if (isWordEnd(text, end)) return true;
  }
  return false;
}

/**
 * Returns the keyword at `index`, unless it is only the start of a longer word, as in 合計人数.
 * Directly after an amount, an inflection may follow it, and anything may follow の.
 */
export function matchKeyword(
  text: string,
  index: number,
  followsOperand: boolean,
): Spelling<TokenKind> | undefined {
  const keyword = matchSpelling(KEYWORDS, text, index);
  if (!keyword) return undefined;
  const end = index + keyword.text.length;
  if (isLatinLetter(text, index)) {
    const isIdentifier = isDigit(text, end) && keyword.text !== 'x';
    return isIdentifier || (isLetter(text, end) && !followsOperand) ? undefined : keyword;
  }
  const isInflected = followsOperand && (isHiragana(text, end) || keyword.meaning === 'of');
  const isSign = keyword.meaning === 'minus' && skipPattern(KANJI_NUMERAL, text, end) > end;
  return isInflected || isSign || isKeywordSequence(text, index) ? keyword : undefined;
}

/** A compound that ends in a sum keyword, such as 食費合計, is that sum. */
export function getWordKind(word: string): TokenKind {
  return SUM_KIND_BY_WORD.get(SUM_ENDINGS.find((ending) => word.endsWith(ending)) ?? '') ?? 'word';
}
