import { type LineContext, setKind, type Token, type TokenKind } from '../tokenize/token';
import { hasDiscountWord } from '../vocabulary/labels';
import {
  areTouching,
  endsOperand,
  findArithmeticNeighbor,
  isAmount,
  isEnglishWord,
  isInteger,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  isWordLike,
} from './tokenQueries';

function isListMarker(tokens: Token[]): boolean {
  const [marker, next] = tokens;
  if (marker.text !== '-' && marker.text !== '*') return false;
  if (!areTouching(marker, next))
    return tokens.some((token) => isWordLike(token) || token.kind === 'count');
  return next.kind === 'word' && (marker.text === '*' || tokens.some(isAmount));
}

/** Whether the word at `index` follows an operator and is thus an operand: 100 + tip - 5. */
function isRightOperand(line: LineContext, tokens: Token[], index: number): boolean {
  const operator = tokens[index - 1];
  if (operator?.position !== 'infix' || operator.kind === 'discount') return false;
  const mayJoinLabel = ['-', '+', '/'].includes(operator.text) && !endsOperand(tokens[index - 2]);
  return !mayJoinLabel || line.getBindingKind(tokens[index].text) !== undefined;
}

function classifyAfterWord(line: LineContext, tokens: Token[], index: number): TokenKind {
  const [word, token, next] = tokens.slice(index - 1);
  const bindingKind = line.getBindingKind(word.text);
  if (!isAmount(next) || bindingKind === 'forward' || isRightOperand(line, tokens, index - 1)) {
    return token.kind;
  }
  const isDiscount = hasDiscountWord(line.text.slice(0, token.start));
  if (areTouching(token, next)) {
    const isReference = bindingKind === 'label' && areTouching(word, token) && !isDiscount;
    if (isReference) return token.kind;
    return token.kind === 'minus' ? 'negative' : 'positive';
  }
  if (token.kind === 'minus' && isDiscount) return 'negative';
  // Disney+ 990
  if (areTouching(word, token) && token.text !== '−') return 'punctuation';
  if (token.text !== '-' || !isMoney(next)) return token.kind;
  const isWholeLabel = tokens[index - 2]?.kind !== 'word' || !/[a-z]/.test(word.text);
  if (bindingKind === 'label' && isWholeLabel) token.errorCause = 'ambiguousDash';
  return token.errorCause ? token.kind : 'punctuation';
}

/** After a size or a count, a dash before the price is not a subtraction: 牛乳 1L - 228円. */
function classifyAfterNumber(tokens: Token[], index: number): TokenKind {
  const [number, token, next] = tokens.slice(index - 1);
  // "365+ glasses" is a name.
  const isNameSuffix = isInteger(number) && areTouching(number, token) && !areTouching(token, next);
  if (
    isNameSuffix &&
    next?.kind === 'word' &&
    isEnglishWord(next) &&
    tokens.slice(index).some(isAmount)
  ) {
    setKind(number, 'literal');
    return 'punctuation';
  }
  if (token.kind === 'plus' || (token.kind === 'minus' && areTouching(number, token)))
    return token.kind;
  if (findArithmeticNeighbor(tokens, index - 1, -1)?.position === 'infix') {
    const isReceiptDiscount =
      tokens[index - 2].kind === 'discount' && !tokens.slice(0, index).some(isPrice);
    if (!isReceiptDiscount) return token.kind;
  }
  const isDetail =
    number.kind === 'count' ||
    (isPercent(number) && index > 1) ||
    (isQuantity(number) && isMoney(next));
  if (areTouching(token, next)) {
    if (!isDetail || !isPrice(next)) return token.kind;
    setKind(number, 'literal');
    return 'negative';
  }
  if (token.text !== '-' || !isMoney(findArithmeticNeighbor(tokens, index, 1))) return token.kind;
  if (isDetail || isQuantity(number)) return 'punctuation';
  // Whoever subtracts dollars marks both amounts, so the 574 of "Trainers 574 - $70" is a label.
  const isLabelled = isInteger(number) && tokens[index - 2]?.kind === 'word';
  if (isLabelled && isMoney(next) && next.value?.currency !== '¥') return 'punctuation';
  // 円 may follow only the last term of a subtraction, so "サイズ 9 - 799円" has two readings.
  const isSmaller = next.value && number.value?.amount.lessThan(next.value.amount);
  if (isLabelled && isSmaller && isInteger(number, 2)) token.errorCause = 'ambiguousDash';
  return token.kind;
}

function classifyDash(line: LineContext, tokens: Token[], index: number): TokenKind {
  const [previous, token, next] = tokens.slice(index - 1);
  if (previous.kind === 'word') return classifyAfterWord(line, tokens, index);
  if (previous.kind === 'amount' || previous.kind === 'count')
    return classifyAfterNumber(tokens, index);
  const followsLabel =
    previous.position === 'text' &&
    previous.text !== ':' &&
    !findArithmeticNeighbor(tokens, index, -1);
  const isSeparator =
    followsLabel && token.text === '-' && !(areTouching(token, next) && isAmount(next));
  return isSeparator ? 'punctuation' : token.kind;
}

/** Decides whether each + and - is an operator, a sign, a list marker or a label's separator. */
export function markDashes(line: LineContext, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (token.kind === 'negative' && !isAmount(tokens[index + 1])) setKind(token, 'punctuation');
    else if (token.kind === 'negative' && tokens[index - 1]?.value)
      setKind(token, classifyAfterNumber(tokens, index));
    else if (index === 0 && isListMarker(tokens)) setKind(token, 'punctuation');
    else if (index > 0 && (token.kind === 'minus' || token.kind === 'plus')) {
      setKind(token, classifyDash(line, tokens, index));
    }
  });
}
