import { LineError } from '../errors';
import type { Token } from '../tokenize/token';
import {
  areAdjacent,
  endsInCents,
  isMoney,
  isPlainNumber,
  isQuantity,
  joinTokenTexts,
} from '../tokenize/tokenQueries';
import { PARTICLES } from '../vocabulary/contextWords';
import { hasEnding } from '../vocabulary/spellingTable';

import { type Action, type MarkedLine, type PriceStyle, requireValues } from './statement';

/** The forms that a model number, a size, a date or a score takes: 520, 4.2, 6x6, 10/12, 3-1. */
const BARE_NUMBER = /^\d+(?:\.\d)?(?:[-/x×]\d+)*$/;
const ROUND_NUMBER = /^\d*[05]0$/;
const MIN_SENTENCE_WORD_COUNT = 5;
const MIN_PHRASE_WORD_COUNT = 3;

/** 11 girls + 3 adults, 3 bed / 2 bath on the hill. "24 cookies / 6 kids" is a division. */
function listsCounts(run: Token[], after: Token[]): boolean {
  const precedesWords = after.filter(({ kind }) => kind === 'word').length > 1;
  return run.every(
    ({ kind, text }) => kind === 'count' || text === '+' || (text === '/' && precedesWords),
  );
}

/** Japanese has no spaces to count words by, but a particle touches a number in a sentence. */
function touchesParticle(before: Token[], run: Token[], after: Token[]): boolean {
  const word = before.at(-1);
  return (
    (areAdjacent(word, run[0]) && hasEnding(word?.text ?? '', PARTICLES)) ||
    PARTICLES.some((particle) => after[0]?.text.startsWith(particle))
  );
}

/** Classifies how an item writes its amount. Null when it has only names or percentages. */
export function getPriceStyle({ tokens, run }: MarkedLine): PriceStyle | null {
  if (run.some((token) => isMoney(token) || isQuantity(token) || endsInCents(token))) {
    return 'marked';
  }
  const before = tokens.slice(0, tokens.indexOf(run[0]));
  const after = tokens.slice(tokens.indexOf(run[run.length - 1]) + 1);
  if (listsCounts(run, after)) return 'counts';
  if (!run.some(isPlainNumber) || run.some(({ kind }) => kind === 'name')) return null;

  const text = joinTokenTexts(run);
  if (!BARE_NUMBER.test(text) || ROUND_NUMBER.test(text)) return 'plain';
  const isWord = ({ kind }: Token): boolean => kind === 'word' || kind === 'literal';
  const wordCount = joinTokenTexts(tokens.filter(isWord)).split(' ').length;
  if (wordCount >= MIN_SENTENCE_WORD_COUNT || touchesParticle(before, run, after)) {
    return 'inSentence';
  }
  // 1000/6000 whetstone
  if (run.length > 1 && !before.some(isWord) && after.some(isWord)) return 'inSentence';
  if (wordCount < MIN_PHRASE_WORD_COUNT) return 'plain';
  return after.filter(isWord).length > 1 ? 'inSentence' : 'inPhrase';
}

/**
 * In a note that marks its amounts, a list of counts is text, and a bare number fails if it is in a
 * sentence or in a phrase above the first item, where a note describes itself.
 */
export function requirePriceMark(item: Action, style: PriceStyle | null): Action {
  if (style === null || style === 'marked' || style === 'plain') return item;
  const checkedItem: Action = {
    type: 'conditional',
    condition: 'hasMarkedPrices',
    action: style === 'counts' ? null : { type: 'error', error: new LineError('unmarkedNumber') },
    fallback: item,
  };
  return style === 'inPhrase' ? requireValues(item, checkedItem) : checkedItem;
}
