import { isLoneX } from '../vocabulary/spellingTable';
import { ORDINAL_INFIXES, ORDINAL_SUFFIXES } from '../vocabulary/suffixes';
import { COOKING_MEASURES } from '../vocabulary/units';

import {
  isDigit,
  isHiragana,
  isLatinLetter,
  JAPANESE_LETTERS,
  NAME,
  skipPattern,
} from './characters';
import { findIdentifierEnd } from './findIdentifierEnd';
import { getWordKind, isWordEnd, matchKeyword } from './matchKeyword';
import { createToken, type LineContext, type Token } from './token';

const JAPANESE_VERB = /^[一-鿿]{1,2}[ぁ-ゖ]{0,2}[うくすむるただ]$/;
const MIN_SENTENCE_AMOUNT = 100;

/** Whether an amount may end at `index`: no letters follow, or only a keyword or a filler word. */
export function endsAmount(text: string, index: number): boolean {
  return (
    isWordEnd(text, index) || isLoneX(text, index) || matchKeyword(text, index, true) !== undefined
  );
}

function isOrdinal(suffix: string): boolean {
  return (
    ORDINAL_SUFFIXES.some((ordinal) => suffix.startsWith(ordinal)) ||
    ORDINAL_INFIXES.some((ordinal) => suffix.includes(ordinal))
  );
}

/** A particle or a verb is no counter: 60万らしい, 1840払った, 15分煮る. */
function continuesSentence({ value }: Token, letters: string): boolean {
  if (value?.unit) return value.unit.dimension === 'time' && JAPANESE_VERB.test(letters);
  return (
    Boolean(value?.amount.gte(MIN_SENTENCE_AMOUNT)) &&
    (isHiragana(letters, 0) || JAPANESE_VERB.test(letters))
  );
}

/** A cooking measure starts an amount of its own: 1人に小さじ1. */
function findSuffixEnd(text: string, start: number): number {
  const end = skipPattern(JAPANESE_LETTERS, text, start);
  const measure =
    isDigit(text, end) && [...COOKING_MEASURES].find((name) => text.endsWith(name, end));
  return measure ? Math.max(start, end - measure.length) : end;
}

function readLatinIdentifier(line: LineContext, number: Token): Token {
  const end = findIdentifierEnd(line, number.start, number.end);
  return end > number.end ? createToken('word', line.text, number.start, end) : number;
}

/**
 * Joins `number` with the unlisted letters that touch it. The result is a word (7UP, 2日目), a
 * count (10個入り) or `number` itself. `numeralEnd` is where its listed suffix starts.
 */
export function readAttachedWord(line: LineContext, number: Token, numeralEnd: number): Token {
  const { text } = line;
  if (text[numeralEnd] === '-' && isLatinLetter(text, numeralEnd + 1)) {
    return readLatinIdentifier(line, number);
  }
  const isCount = number.kind === 'count';
  if (!isCount && endsAmount(text, number.end)) return number;

  const end = findSuffixEnd(text, number.end);
  const suffix = text.slice(numeralEnd, end);
  const wordKind = getWordKind(suffix);
  if (wordKind !== 'word' || isOrdinal(suffix)) {
    return createToken(wordKind, text, number.start, end);
  }
  if (endsAmount(text, number.end)) return number;

  const attachedName = text.slice(number.end, skipPattern(NAME, text, number.end));
  if (line.getBindingKind(attachedName) === 'variable') return number;
  if (end === number.end) {
    return number.value?.isPercent ? number : readLatinIdentifier(line, number);
  }
  if (!isCount && continuesSentence(number, text.slice(number.end, end))) return number;
  // In パン150牛乳200 the letters are the next label.
  if (!isCount && numeralEnd - number.start > 1 && isDigit(text, end)) return number;
  return {
    ...createToken('count', text, number.start, end),
    value: number.value,
    errorCause: number.errorCause,
  };
}
