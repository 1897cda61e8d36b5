import { isUpperCaseAt } from '../normalize';
import { isDigit, isHiragana } from '../tokenize/characters';
import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  endsLikeYenPrice,
  endsOperand,
  findArithmeticNeighbor,
  getNeighbors,
  hasLeadingZero,
  isEnglishWord,
  isInteger,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  isTimeRange,
  type Neighbor,
} from '../tokenize/tokenQueries';
import {
  CONJUNCTIONS,
  COUNT_VERBS,
  PREPOSITIONS,
  PRICE_TRAILING_WORDS,
  UNCOUNTED_WORDS,
} from '../vocabulary/contextWords';
import { isDiscountLabel } from '../vocabulary/labels';

const MAX_NOUN_PHRASE_LENGTH = 3;
const GAUGE = /^\d\d?mm$/;
const PLURAL_NOUN = /^[a-z].*[^s'u]s$/;

/** 1 onion, 2 large eggs. In "12 lunch" and "20 for drinks" the number is an amount. */
function countsNoun(line: LineContext, tokens: Token[], index: number): boolean {
  for (const word of tokens.slice(index + 1, index + 1 + MAX_NOUN_PHRASE_LENGTH)) {
    if (word.kind !== 'word' || PREPOSITIONS.has(word.text) || CONJUNCTIONS.has(word.text)) {
      return false;
    }
    if (tokens[index].text === '1') return true;
    // After a label, a capital starts the name of a shop: Groceries 85 Trader Joes.
    if (
      tokens[index - 1]?.kind === 'word' &&
      !isPrice(tokens.at(-1)) &&
      isUpperCaseAt(line, word.start) &&
      !isUpperCaseAt(line, word.start + 1)
    ) {
      return false;
    }

    if (PLURAL_NOUN.test(word.text) && !UNCOUNTED_WORDS.has(word.text)) return true;
  }
  return false;
}

/** A number that modifies a Japanese word: 30分の休憩, 551の豚まん, 和室6畳→洋室. */
function modifiesJapaneseWord(tokens: Token[], index: number): boolean {
  const { token: number, next, afterNext } = getNeighbors(tokens, index);
  if (!next || !areAdjacent(number, next)) return false;
  const joinsWord = afterNext?.kind === 'word' && areAdjacent(next, afterNext);
  if (isInteger(number)) return joinsWord && next.text === 'の' && !endsLikeYenPrice(number);
  if (!isQuantity(number)) return false;
  // A time range before に and a verb says when: 14-16時に届く.
  if (isTimeRange(number) && /^に.*[ぁ-ゖ]$/.test(next.text)) return true;
  return (
    (joinsWord && (next.text === '→' || next.text === 'の')) ||
    (next.kind === 'word' && isDigit(next.text, 0))
  );
}

/** A gauge that starts the name of an item: 17mm socket. */
function isLeadingGauge(tokens: Token[], index: number): boolean {
  const { previous, token, next } = getNeighbors(tokens, index);
  return (
    next?.kind === 'word' &&
    isEnglishWord(next) &&
    !PRICE_TRAILING_WORDS.has(next.text) &&
    (!previous || previous.kind === 'punctuation') &&
    GAUGE.test(token.text)
  );
}

/** A percentage that describes the words after it: "10% deposit due on signing". */
function isDescriptivePercent(tokens: Token[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    isPercent(tokens[index]) &&
    next?.kind === 'word' &&
    isEnglishWord(next) &&
    !isDiscountLabel(next.text) &&
    (index === 0 || tokens[index - 1].syntaxRole === 'text' || isQuantity(tokens[index - 1]))
  );
}

function isCount(line: LineContext, tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (modifiesJapaneseWord(tokens, index)) return true;
  if (!isInteger(token)) return isDescriptivePercent(tokens, index);
  // A digit that touches a particle is inside a Japanese sentence: 5のつく日.
  const precedesParticle =
    areAdjacent(token, tokens[index + 1]) && isHiragana(tokens[index + 1].text, 0);
  return (
    (hasLeadingZero(token) && !isInteger(tokens[index - 1], 3)) ||
    (isInteger(token, 1) && precedesParticle) ||
    ((isInteger(token, 2) || COUNT_VERBS.has(tokens[index - 1]?.text)) &&
      countsNoun(line, tokens, index))
  );
}

/** Marks numbers that are amounts only inside arithmetic, such as counts of a noun and 0042. */
export function markCounts(line: LineContext, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (token.kind !== 'amount') return;
    if (isLeadingGauge(tokens, index)) setKind(token, 'literal');
    else if (isCount(line, tokens, index)) setKind(token, 'count');
  });
}

function expectsOperand(token: Neighbor): boolean {
  return token?.syntaxRole === 'infix' || token?.kind === 'open' || token?.kind === 'function';
}

function isInsideArithmetic(tokens: Token[], index: number): boolean {
  const left = findArithmeticNeighbor(tokens, index, -1);
  const right = findArithmeticNeighbor(tokens, index, 1);
  // In "198円 + 卵 10個入り 268円" the count belongs to the label of the second term.
  if ((left?.kind === 'plus' || left?.kind === 'minus') && isPrice(right)) {
    const before = tokens.slice(0, index);
    return before.some(endsOperand) && !before.some(isMoney(right) ? isMoney : isPrice);
  }
  // In "2 coffees + cake $12" the plus joins the parts of a label.
  if (!left && right?.kind === 'plus') {
    const plusIndex = tokens.indexOf(right, index);
    const precedesLabel = tokens[plusIndex + 1]?.kind === 'word';
    if (precedesLabel && isMoney(findArithmeticNeighbor(tokens, plusIndex, 1))) return false;
  }
  if (expectsOperand(left) && left?.kind !== 'discount') return true;
  return (
    (right?.syntaxRole === 'infix' && right.kind !== 'discount') || right?.kind === 'conversion'
  );
}

export function markCountsOutsideArithmetic(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (token.kind === 'count' && !isInsideArithmetic(tokens, index)) setKind(token, 'literal');
  });
}
