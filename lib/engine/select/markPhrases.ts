import {
  areTouching,
  endsOperand,
  findArithmeticNeighbor,
  isAdjustment,
  isAmount,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  isTaxPhrase,
  isWordLike,
} from './tokenQueries';
import { createToken, type LineContext, setKind, type Token } from '../tokenize/token';
import { hasDiscountWord } from '../vocabulary/labels';

/** Whether an amount, a name or the label of an earlier line precedes `index`. */
function hasBase(line: LineContext, tokens: Token[], index: number): boolean {
  const left = findArithmeticNeighbor(tokens, index, -1);
  const word = tokens[tokens[index - 1]?.text === 'の' ? index - 2 : index - 1];
  if (word?.kind === 'word' && (line.getBindingKind(word.text) || left?.position === 'infix'))
    return true;
  if (left?.kind !== 'count') return endsOperand(left) || left?.kind === 'of';
  return findArithmeticNeighbor(tokens, tokens.indexOf(left), -1) !== undefined;
}

/** Joins + and a tax word into one phrase, unless the word is a label or names an earlier line. */
function joinPlusTax(line: LineContext, tokens: Token[], index: number): void {
  const [plus, tax, next] = tokens.slice(index);
  if (tax?.kind !== 'tax' && tax?.kind !== 'taxAmount' && tax?.kind !== 'reducedRate') return;
  const isReference = line.getBindingKind(tax.text) !== undefined && isWordLike(tokens[index - 1]);
  if (isPrice(next) || isReference) return;
  const kind = tax.kind === 'reducedRate' ? tax.kind : 'taxAdd';
  tokens.splice(index, 2, createToken(kind, line.text, plus.start, tax.end));
}

function markTaxPhrase(line: LineContext, tokens: Token[], index: number): void {
  const [token, next, afterNext] = tokens.slice(index);
  const previous = tokens[index - 1];
  const hasRate = isPercent(next) && !isAdjustment(afterNext);
  const isLabel =
    isPrice(hasRate ? afterNext : next) || (token.kind === 'taxAmount' && isPercent(previous));
  const isSectionTax = !previous && token.text.startsWith('+');
  if (isLabel || !(isSectionTax || hasBase(line, tokens, index))) {
    setKind(token, 'word');
  } else if (hasRate) {
    tokens.splice(index, 2, { ...token, end: next.end, value: next.value });
  }
}

/** 割引 is an operator in 5000 割引 20%, a suffix in 20%割引 and a label in 割引 200円. */
function markDiscount(line: LineContext, tokens: Token[], index: number): void {
  const [token, next] = tokens.slice(index);
  const previous = tokens[index - 1];
  const isLast = !findArithmeticNeighbor(tokens, index, 1) || next.position === 'postfix';
  const followsItsAmount =
    areTouching(previous, token) || (isMoney(previous) && token.text === 'discount');
  if (isPercent(previous) || (isPrice(previous) && isLast && followsItsAmount))
    setKind(token, 'off');
  else if (!hasBase(line, tokens, index) || next?.kind === 'minus' || next?.kind === 'negative') {
    setKind(token, 'word');
  }
}

function markAdjustment(line: LineContext, tokens: Token[], index: number): void {
  const [token, next] = tokens.slice(index);
  const amount = tokens[index - 1];
  const operator = tokens[index - 2];
  const ownSigns = token.kind === 'off' ? ['minus', 'negative'] : ['plus'];
  if (
    (!isAmount(amount) && amount?.kind !== 'name') ||
    isQuantity(amount) ||
    ownSigns.includes(operator?.kind)
  ) {
    setKind(token, 'word');
    return;
  }
  // "20% off 500" has its base on the right. In "20%引き 400円" the price is already discounted.
  const isJapanese = areTouching(amount, token) && next?.value?.currency === '¥';
  if (token.text.startsWith('off') && next?.position === 'operand' && !isJapanese) return;
  if (operator?.kind === 'times' || operator?.kind === 'plus') setKind(operator, 'punctuation');
  else if (!hasBase(line, tokens, index - 1) && tokens.slice(index).some(isPrice)) {
    setKind(amount, 'literal');
    setKind(token, 'word');
  }
}

/** In "5000 会員割引 10%" the label is the discount operator. */
function isNamedDiscount(tokens: Token[], index: number): boolean {
  const [token, next, afterNext] = tokens.slice(index);
  const isBetween = isPrice(tokens[index - 1]) && isPercent(next) && !isAdjustment(afterNext);
  return isBetween && hasDiscountWord(token.text) && !token.text.includes('ポイント');
}

/** Turns tax, discount and rounding keywords into text where they have no amount to apply to. */
export function markPhrases(line: LineContext, tokens: Token[]): void {
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index].kind === 'plus') joinPlusTax(line, tokens, index);
    const token = tokens[index];
    if (token.kind === 'word' && isNamedDiscount(tokens, index)) setKind(token, 'discount');
    if (token.kind === 'discount') markDiscount(line, tokens, index);
    if (token.position !== 'postfix' || token.kind === 'close') continue;

    if (isTaxPhrase(token)) markTaxPhrase(line, tokens, index);
    else if (isAdjustment(token)) markAdjustment(line, tokens, index);
    else if (token.kind === 'tax' || isPrice(tokens[index + 1]) || !hasBase(line, tokens, index)) {
      setKind(token, 'word');
    }
  }
}
