import type { Token } from '../tokenize/token';
import {
  areAdjacent,
  endsInCents,
  isInteger,
  isMoney,
  isPlainNumber,
  isQuantity,
  joinTokenTexts,
} from '../tokenize/tokenQueries';
import { PARTICLES, PRICE_LEADING_WORDS, PRICE_TRAILING_WORDS } from '../vocabulary/contextWords';

import type { MarkedLine, PriceStyle } from './statement';

/** The forms that a model number, a size, a date or a score takes: 520, 4.2, 6x6, 10/12, 3-1. */
const BARE_NUMBER = /^\d+(?:\.\d)?(?:[-/x×]\d+)*$/;
/** Nearly always a price. */
const MULTIPLE_OF_FIFTY = /^\d*[05]0$/;
/** A size or a grade before its noun: 20x24 shed, 1000/6000 whetstone. */
const NUMBER_PAIR = /^\d\d+[/x]\d\d+$/;
const MIN_SENTENCE_WORD_COUNT = 5;
const MIN_PHRASE_WORD_COUNT = 3;

/** 11 girls + 3 adults, 3 bed / 2 bath on the hill. "24 cookies / 6 kids" is a division. */
function listsCounts(run: Token[], after: Token[]): boolean {
  const precedesWords = after.filter(({ kind }) => kind === 'word').length > 1;
  return run.every(
    ({ kind, text }) => kind === 'count' || text === '+' || (text === '/' && precedesWords),
  );
}

function countEnglishWords(tokens: Token[]): number {
  return joinTokenTexts(tokens)
    .split(' ')
    .filter((word) => /[a-z]/.test(word)).length;
}

/** Classifies a bare number by the words around it. */
function getBareNumberStyle(before: Token[], run: Token[], after: Token[]): PriceStyle {
  // Japanese has no spaces to count words by, but a particle follows a number in a sentence.
  const precedesParticle =
    areAdjacent(run.at(-1), after[0]) &&
    PARTICLES.some((particle) => after[0].text.startsWith(particle));
  if (precedesParticle) return 'inSentence';
  if (PRICE_LEADING_WORDS.has(before.at(-1)?.text ?? '')) return 'plain';

  const beforeCount = countEnglishWords(before);
  const afterCount = countEnglishWords(after);
  if (beforeCount + afterCount >= MIN_SENTENCE_WORD_COUNT) return 'inSentence';
  if (beforeCount === 0 && afterCount > 0 && NUMBER_PAIR.test(joinTokenTexts(run))) {
    return 'inSentence';
  }
  const isBetweenWords =
    beforeCount > 0 && afterCount > 0 && !PRICE_TRAILING_WORDS.has(after[0].text);
  if (!isBetweenWords && beforeCount + afterCount < MIN_PHRASE_WORD_COUNT) return 'plain';
  if (run.length > 1 || !isInteger(run[0], 1)) return 'inPhrase';
  // "Number of people 4" may be read by a later line, unlike "freeze 3 for later".
  return afterCount > 1 ? 'inSentence' : 'plain';
}

/**
 * Classifies how an item writes its amount. Null when that shows nothing about the note's other
 * prices: it has a name, a percentage, or cents, which a whole price would not have.
 */
export function getPriceStyle({ tokens, run }: MarkedLine): PriceStyle | null {
  if (run.some((token) => isMoney(token) || isQuantity(token))) return 'marked';
  const before = tokens.slice(0, tokens.indexOf(run[0]));
  const after = tokens.slice(tokens.indexOf(run[run.length - 1]) + 1);
  if (listsCounts(run, after)) return 'counts';
  if (
    !run.some(isPlainNumber) ||
    run.some((token) => token.kind === 'name' || endsInCents(token))
  ) {
    return null;
  }
  // A number that ends a word and precedes a count may be a model: シャトル500 1ダース.
  const mayBeModel =
    isInteger(run[0]) && before.at(-1)?.kind === 'word' && areAdjacent(before.at(-1), run[0]);
  if (run.length === 1 && mayBeModel && after[0]?.value) return 'inSentence';
  const text = joinTokenTexts(run);
  return BARE_NUMBER.test(text) && !MULTIPLE_OF_FIFTY.test(text)
    ? getBareNumberStyle(before, run, after)
    : 'plain';
}
