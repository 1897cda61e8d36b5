import { isUpperCaseAt, type NormalizedLine } from '../normalize';
import { isDigit } from '../tokenize/characters';
import type { Token } from '../tokenize/token';
import {
  areAdjacent,
  endsInCents,
  endsLikeYenPrice,
  isEnglishWord,
  isInteger,
  isPrice,
} from '../tokenize/tokenQueries';
import { PREPOSITIONS, QUALIFIER_WORDS } from '../vocabulary/contextWords';

import { hasWordBefore, type Run } from './splitRuns';

const MAX_PRICE_RATIO = 10;

function isYen(tokens: Token[]): boolean {
  return tokens.some((token) => token.value?.currency === '¥');
}

/** The 0.38 of ゲルペン0.38 is not a yen price, and beside $9.89 neither 1.5 nor 451 is a price. */
function couldBePrice({ tokens }: Run, selected: Run): boolean {
  if (tokens.length > 1) {
    return (
      tokens.some(isPrice) && tokens.every((token) => token.text !== '/' && token.text !== 'x')
    );
  }
  const { value } = tokens[0];
  if (!value || value.isPercent) return value !== null;
  if (isYen(selected.tokens)) return value.amount.isInteger() && value.amount.gte(10);
  return (
    endsInCents(tokens[0]) ||
    (value.amount.isInteger() && (value.amount.lt(100) || !selected.tokens.some(endsInCents)))
  );
}

/** "RTX 4060 Ti", "sheets 400 thread count". A second item has a plain label of one word. */
function isInsideEnglishName(line: NormalizedLine, wordBefore: Token, textAfter: Token[]): boolean {
  const label = textAfter.filter((token) => token.text !== ',' && token.text !== 'and');
  // A capital that does not start the line marks a proper name.
  const isProperName = isUpperCaseAt(line, Math.max(wordBefore.start, 1));
  return (
    isProperName ||
    label.length !== 1 ||
    PREPOSITIONS.has(label[0].text) ||
    /(?:ed|\d)$/.test(label[0].text)
  );
}

/** In "ピアノ25の練習曲 880円" the number touches the next word, and the price does not. */
function isInsideJapaneseName(number: Token, { tokens, textBefore }: Run): boolean {
  return (
    areAdjacent(number, textBefore[0]) &&
    textBefore[0].kind === 'word' &&
    !areAdjacent(textBefore[textBefore.length - 1], tokens[0])
  );
}

/** Two items on a line are written alike. The numbers of "台北101 展望台 2,820円" differ in most ways. */
function isUnlikeYenPrice(wordBefore: Token, number: Token, { tokens, textBefore }: Run): boolean {
  const [price] = tokens;
  if (!isYen(tokens) || endsLikeYenPrice(number)) return false;
  const differsInPrefix = !isDigit(price.text, 0);
  const differsInSpacing =
    areAdjacent(wordBefore, number) !== areAdjacent(textBefore.at(-1), price);
  const isFarSmaller = price.value?.amount.gte(MAX_PRICE_RATIO * Number(number.text));
  return [differsInPrefix, differsInSpacing, isFarSmaller].filter(Boolean).length > 1;
}

/** Whether the unmarked `run` is an item of its own, like パン 150 beside 牛乳 200円. */
export function isSecondItem(
  line: NormalizedLine,
  run: Run,
  nextRun: Run | undefined,
  selected: Run,
): boolean {
  if (!hasWordBefore(run) || !hasWordBefore(selected) || !couldBePrice(run, selected)) return false;
  const wordsBefore = run.textBefore.filter((token) => token.kind === 'word');
  const wordBefore = wordsBefore[wordsBefore.length - 1];
  if (QUALIFIER_WORDS.has(wordBefore.text)) return false;
  if (!nextRun || run.tokens.length > 1 || !isInteger(run.tokens[0])) return true;
  if (isUnlikeYenPrice(wordBefore, run.tokens[0], nextRun)) return false;
  return isEnglishWord(wordBefore)
    ? !isInsideEnglishName(line, wordBefore, nextRun.textBefore)
    : !isInsideJapaneseName(run.tokens[0], nextRun);
}
