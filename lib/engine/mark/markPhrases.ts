import { createToken, type LineContext, setKind, type Token } from '../tokenize/token';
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
  isRounding,
  isTaxPhrase,
  isWordLike,
  type Neighbor,
} from '../tokenize/tokenQueries';
import { POSSESSIVES } from '../vocabulary/contextWords';
import { isIndexAfter } from '../vocabulary/identifiers';
import { isDiscountLabel } from '../vocabulary/labels';

/** Whether an amount, a name or the label of an earlier line precedes `index`. */
function hasBase(line: LineContext, tokens: Token[], index: number): boolean {
  const left = findArithmeticNeighbor(tokens, index, -1);
  const word = tokens[tokens[index - 1]?.text === 'の' ? index - 2 : index - 1];
  if (word?.kind === 'word' && (line.getBindingKind(word.text) || left?.syntaxRole === 'infix')) {
    return true;
  }
  if (left?.kind !== 'count') return endsOperand(left) || left?.kind === 'of';
  return findArithmeticNeighbor(tokens, tokens.indexOf(left), -1) !== undefined;
}

/** Joins + and a tax word into one phrase, unless the word is a label or names an earlier line. */
function joinPlusTax(line: LineContext, tokens: Token[], index: number): void {
  const { previous, token: plus, next: tax, afterNext } = getNeighbors(tokens, index);
  if (tax?.kind !== 'tax' && tax?.kind !== 'taxAmount' && tax?.kind !== 'reducedRate') return;
  const isReference = line.getBindingKind(tax.text) !== undefined && isWordLike(previous);
  if (isPrice(afterNext) || isReference) return;
  const kind = tax.kind === 'reducedRate' ? tax.kind : 'taxAdd';
  tokens.splice(index, 2, createToken(kind, line.text, plus.start, tax.end));
}

/** A tax word is a label before its amount (税込 1,980円) or after its rate (10% 消費税). */
function markTaxPhrase(line: LineContext, tokens: Token[], index: number): void {
  const { previous, token, next, afterNext } = getNeighbors(tokens, index);
  const hasRate = isPercent(next) && !isAdjustment(afterNext);
  const isLabel =
    isPrice(hasRate ? afterNext : next) || (token.kind === 'taxAmount' && isPercent(previous));
  const isSectionTax = !previous && token.text.startsWith('+');
  if (isLabel || !(isSectionTax || hasBase(line, tokens, index))) {
    setKind(token, 'word');
  } else if (hasRate && next) {
    tokens.splice(index, 2, { ...token, end: next.end, value: next.value });
  }
}

/** 割引 is an operator in 5000 割引 20%, a suffix in 20%割引 and a label in 割引 200円. */
function markDiscount(line: LineContext, tokens: Token[], index: number): void {
  const { previous, token, next } = getNeighbors(tokens, index);
  const isLast = !findArithmeticNeighbor(tokens, index, 1) || next?.syntaxRole === 'postfix';
  const followsItsAmount =
    areAdjacent(previous, token) || isMoney(previous) || tokens[index - 2]?.kind === 'minus';
  if (isPercent(previous) || (isPrice(previous) && isLast && followsItsAmount)) {
    setKind(token, 'off');
  } else if (!hasBase(line, tokens, index) || next?.kind === 'minus' || next?.kind === 'negative') {
    setKind(token, 'word');
  }
}

/** In "1000 - 20%引き" the minus already subtracts. */
function repeatsSign(adjustment: Token, operator: Neighbor): boolean {
  return adjustment.kind === 'off'
    ? operator?.kind === 'minus' || operator?.kind === 'negative'
    : operator?.kind === 'plus';
}

/** "20% off 500" has its base on the right. In "20%OFF 400円" the price is already discounted. */
function hasBaseOnRight(tokens: Token[], index: number): boolean {
  const { previous, token, next } = getNeighbors(tokens, index);
  const isJapanese = areAdjacent(previous, token) && next?.value?.currency === '¥';
  return token.text.startsWith('off') && next?.syntaxRole === 'operand' && !isJapanese;
}

/** "Away on my 4 off" and "Take exit 23 off I-95" name no discount, unlike "Coupon 5 off". */
function isSentenceOff(tokens: Token[], index: number): boolean {
  const [word, number, off] = tokens.slice(Math.max(0, index - 2), index + 1);
  return (
    off?.text === 'off' &&
    isInteger(number, 2) &&
    (POSSESSIVES.has(word.text) || isIndexAfter(word.text, number.text))
  );
}

function markAdjustment(line: LineContext, tokens: Token[], index: number): void {
  const { previous: amount, token } = getNeighbors(tokens, index);
  const operator = tokens[index - 2];
  const isAdjustable =
    amount?.kind === 'name' || (amount?.kind === 'amount' && !isQuantity(amount));
  if (!isAdjustable || repeatsSign(token, operator) || isSentenceOff(tokens, index)) {
    setKind(token, 'word');
    return;
  }
  if (hasBaseOnRight(tokens, index)) return;
  if (operator?.kind === 'times' || operator?.kind === 'plus') {
    // 1000円×20%引き
    setKind(operator, 'punctuation');
  } else if (!hasBase(line, tokens, index - 1) && tokens.slice(index).some(isPrice)) {
    // 弁当 20%引き 400円
    setKind(amount, 'literal');
    setKind(token, 'word');
  }
}

/** In "5000 会員割引 10%" the label is the discount operator. */
function isNamedDiscount(tokens: Token[], index: number): boolean {
  const { previous, token, next, afterNext } = getNeighbors(tokens, index);
  const isBetween = isPrice(previous) && isPercent(next) && !isAdjustment(afterNext);
  return isBetween && isDiscountLabel(token.text);
}

/** Turns tax, discount and rounding keywords into text where they have no amount to apply to. */
export function markPhrases(line: LineContext, tokens: Token[]): void {
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index].kind === 'plus') joinPlusTax(line, tokens, index);
    const token = tokens[index];
    if (token.kind === 'word' && isNamedDiscount(tokens, index)) setKind(token, 'discount');
    if (token.kind === 'discount') markDiscount(line, tokens, index);
    if (token.syntaxRole !== 'postfix' || token.kind === 'close') continue;

    if (isTaxPhrase(token)) markTaxPhrase(line, tokens, index);
    else if (isAdjustment(token)) markAdjustment(line, tokens, index);
    else if (
      token.kind === 'tax' ||
      (isRounding(token) && tokens[index + 1]?.text === 'to') ||
      isPrice(tokens[index + 1]) ||
      !hasBase(line, tokens, index)
    ) {
      setKind(token, 'word');
    }
  }
}
