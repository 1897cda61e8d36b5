import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  endsOperand,
  findArithmeticNeighbor,
  getNeighbors,
  isAdjustment,
  isInteger,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  isTaxPhrase,
  startsOperand,
} from '../tokenize/tokenQueries';
import { UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';
import { SYMBOLS } from '../vocabulary/keywords';

import { markWordOperator } from './markWordOperator';

const MULTIPLE_OR_FRACTION = /倍$|分の/;

/** In "ビール×3 1,500" the multiplication is part of the label. */
function markItemCount(tokens: Token[], index: number): void {
  const { previous, token, next: count, afterNext } = getNeighbors(tokens, index);
  const followsLabel = previous?.kind === 'word' && !findArithmeticNeighbor(tokens, index, -1);
  const price = afterNext?.kind === 'equals' ? tokens[index + 3] : afterNext;
  if (
    !followsLabel ||
    !isPrice(price) ||
    !count ||
    !(isInteger(count, 2) || count.kind === 'count')
  ) {
    return;
  }
  setKind(token, 'literal');
  setKind(count, 'literal');
}

/** @ marks a unit price, and multiplies it by the operand before it, unless its own count follows. */
function markAtSign(tokens: Token[], index: number): void {
  const { token, next: price, afterNext } = getNeighbors(tokens, index);
  if (isPrice(price) && price?.value) price.value.currency ??= UNSPECIFIED_CURRENCY;
  const isBetweenOperands =
    endsOperand(findArithmeticNeighbor(tokens, index, -1)) && startsOperand(price);
  const hasOwnCount = areAdjacent(token, price) && afterNext?.kind === 'times';
  if (!isBetweenOperands || hasOwnCount) setKind(token, 'punctuation');
}

/** "8 hours at $25" and "4 at 12 each" multiply. */
function isUnitPriceWord(tokens: Token[], index: number): boolean {
  const { next: price, afterNext } = getNeighbors(tokens, index);
  const left = findArithmeticNeighbor(tokens, index, -1);
  if (afterNext?.text === 'each' || afterNext?.kind === 'per') return Boolean(left?.value);
  return isMoney(price) && (left?.kind === 'count' || isQuantity(left));
}

function startsFraction(tokens: Token[], index: number): boolean {
  return (
    isInteger(tokens[index], 1) &&
    tokens[index + 1]?.text === '/' &&
    isInteger(tokens[index + 2], 2)
  );
}

/** 20% of 500, 1/3 of 900. */
function isEnglishShare(tokens: Token[], index: number): boolean {
  const { previous, next } = getNeighbors(tokens, index);
  const followsShare = previous?.kind === 'name' || startsFraction(tokens, index - 3);
  return isPercent(previous) ? next !== undefined : followsShare && startsOperand(next);
}

/** 500の20%, 500円の2割引, 900円の1/3. */
function isJapaneseShare(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous, next, afterNext } = getNeighbors(tokens, index);
  if (!previous || !next) return false;
  if (
    next.value?.isPercent ||
    next.kind === 'half' ||
    (next.value && MULTIPLE_OR_FRACTION.test(next.text))
  ) {
    return true;
  }
  const hasBase = endsOperand(previous) || line.getBindingKind(previous.text) !== undefined;
  return (
    hasBase &&
    (next.kind === 'name' || startsFraction(tokens, index + 1) || isAdjustment(afterNext))
  );
}

function markShareOperator(line: LineContext, tokens: Token[], index: number): void {
  const { token, next } = getNeighbors(tokens, index);
  const isShare =
    token.text === 'の' ? isJapaneseShare(line, tokens, index) : isEnglishShare(tokens, index);
  if (!isShare) setKind(token, isTaxPhrase(next) ? 'punctuation' : 'word');
}

function isFunctionCall(tokens: Token[], index: number): boolean {
  const { token, next } = getNeighbors(tokens, index);
  if (token.text === '√') return true;
  if (token.text === 'sqrt' || token.text === 'half of') return startsOperand(next);
  return next?.kind === 'open' && areAdjacent(token, next);
}

function markOperator(line: LineContext, tokens: Token[], index: number): void {
  const token = tokens[index];
  if (token.text === 'x' && endsOperand(tokens[index - 1]) && startsOperand(tokens[index + 1])) {
    // Between operands, x multiplies even where it is a variable.
    setKind(token, 'times');
  } else if (token.text === '@') {
    markAtSign(tokens, index);
  } else if (token.kind === 'at') {
    if (!isUnitPriceWord(tokens, index)) setKind(token, 'word');
  } else if (token.kind === 'of') {
    markShareOperator(line, tokens, index);
  } else if (token.kind === 'function') {
    if (!isFunctionCall(tokens, index)) setKind(token, 'word');
  } else if (
    token.syntaxRole === 'infix' &&
    token.kind !== 'discount' &&
    !SYMBOLS.has(token.text)
  ) {
    markWordOperator(line, tokens, index);
  }
}

/** Turns operators that are also words, such as x and の, into text where they have no operands. */
export function markOperators(line: LineContext, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    markOperator(line, tokens, index);
    if (token.kind === 'times') markItemCount(tokens, index);
  });
}
