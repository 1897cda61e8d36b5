import { isUpperCaseAt } from '../normalize';
import { type LineContext, setKind, type Token } from '../tokenize/token';
import { isAmount, isEnglishWord, isInteger, isYear } from '../tokenize/tokenQueries';
import {
  CONJUNCTIONS,
  COUNT_LEADING_WORDS,
  OVEN_WORDS,
  PRICE_LEADING_WORDS,
  PRICE_TRAILING_WORDS,
} from '../vocabulary/contextWords';

import { isCalculated } from './isCalculated';

/** Up to this number, an integer in a sentence is usually a count, an hour or a day. */
const MAX_SMALL_NUMBER = 12;
const MAX_SHORT_LABEL_WORD_COUNT = 3;
const MAX_LONG_LABEL_WORD_COUNT = 6;

function isSentenceNumber(line: LineContext, tokens: Token[], index: number): boolean {
  const wordsBefore = tokens.slice(0, index).filter(isEnglishWord);
  const wordsAfter = tokens.slice(index + 1).filter(isEnglishWord);
  const previousText = tokens[index - 1]?.text;
  const isSmall = Number(tokens[index].text) <= MAX_SMALL_NUMBER;
  // In "corn 6 for 4" the second number is the price.
  if (isSmall && COUNT_LEADING_WORDS.has(previousText)) return !isInteger(tokens[index - 2], 1);
  if (['at', 'to'].includes(previousText) && wordsBefore.some(({ text }) => OVEN_WORDS.has(text))) {
    return true;
  }
  // A line of several fields is a header: "Server: Kim  Guests: 3".
  if (isSmall && tokens.filter((token) => token.text === ':').length > 1) return true;
  if (wordsAfter.length === 0 || CONJUNCTIONS.has(wordsAfter[0].text)) return false;

  const nextText = wordsAfter[0].text;
  if (nextText === 'of') return true;
  // Whether a second amount conflicts with it is for selectRun to decide.
  if (tokens.filter(isAmount).length > 1 || PRICE_LEADING_WORDS.has(previousText)) return false;

  const wordCount = wordsBefore.length + wordsAfter.length;
  if (PRICE_TRAILING_WORDS.has(nextText) || (!isSmall && !isEnglishWord(tokens[index + 1]))) {
    return wordsBefore.length > 1 && wordCount > MAX_LONG_LABEL_WORD_COUNT;
  }
  if (line.isFirstLine && (isInteger(tokens[index], 1) || isYear(tokens[index])) && wordCount > 1) {
    return true;
  }
  if (wordsBefore.length <= 1 && wordsAfter.length === 1 && previousText !== ',') return false;
  // Client Studio 54 Dental, Quote for a 2016 Civic.
  const nameWord = isYear(tokens[index]) ? wordsAfter[0] : tokens[index - 1];
  const isInProperName = wordsBefore.length > 1 && isUpperCaseAt(line, nameWord.start);
  return isSmall || isInProperName || wordCount > MAX_SHORT_LABEL_WORD_COUNT;
}

/** "back in the office 4 days a week" is a remark. "Gym 3 days a week" is an item. */
function isFrequencyInSentence(tokens: Token[], index: number): boolean {
  return (
    tokens[index].value?.unit?.symbol === 'day' &&
    tokens[index + 1]?.kind === 'per' &&
    index > MAX_SHORT_LABEL_WORD_COUNT &&
    !tokens.some((token) => token.syntaxRole === 'infix')
  );
}

/**
 * Marks unmarked numbers that belong to an English sentence or name: "table for 5", "Flat 3
 * bills in May". In "Paid 50 for gas" and "Rent 1200 due Friday" the words show an amount.
 */
export function markSentenceNumbers(line: LineContext, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (isFrequencyInSentence(tokens, index)) setKind(token, 'literal');
    if (isInteger(token) && !isCalculated(tokens, index) && isSentenceNumber(line, tokens, index)) {
      setKind(token, 'literal');
    }
  });
}
