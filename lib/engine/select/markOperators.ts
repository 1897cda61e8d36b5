import {
  areTouching,
  endsOperand,
  findArithmeticNeighbor,
  isAdjustment,
  isAmount,
  isInteger,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  isTaxPhrase,
  startsOperand,
} from './tokenQueries';
import { type LineContext, setKind, type Token } from '../tokenize/token';
import { UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';
import { SYMBOLS } from '../vocabulary/keywords';

/** Whether x, "plus" or a similar word stands between operands. */
function isWordOperator(line: LineContext, tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (token.text === 'マイナス' && isAmount(next)) return true;
  if (!previous || !next) return false;
  if (next.kind === 'word')
    return endsOperand(previous) && !findArithmeticNeighbor(tokens, index, 1);
  if (next.position === 'text' || (next.position === 'postfix' && token.kind !== 'plus'))
    return false;
  if (token.kind !== 'times') {
    // In "iPhone 15 Plus $899" the word is part of a name.
    return endsOperand(previous) && !(isInteger(previous, 2) && isMoney(next));
  }
  if (endsOperand(findArithmeticNeighbor(tokens, index, -1))) return true;
  return (
    token.text === 'x' &&
    (!areTouching(token, next) || line.getBindingKind(previous.text) === 'forward')
  );
}

function markWordOperator(line: LineContext, tokens: Token[], index: number): void {
  const token = tokens[index];
  const next = tokens[index + 1];
  const isNegativeFactor =
    next?.kind === 'minus' && !areTouching(token, next) && areTouching(next, tokens[index + 2]);
  // In 2x + 1 the x is an unknown name.
  if (token.text === 'x' && next?.position === 'infix' && !isNegativeFactor) {
    setKind(token, 'name');
    return;
  }
  if (isWordOperator(line, tokens, index)) return;
  // 2x Latte and Latte x2 are counts.
  const count = [tokens[index - 1], tokens[index + 1]].find((neighbor) => isInteger(neighbor, 2));
  if (token.kind === 'times' && count) setKind(count, 'count');
  setKind(token, 'word');
}

/** In "ビール×3 1,500" the multiplication is part of the label. */
function markItemCount(tokens: Token[], index: number): void {
  const count = tokens[index + 1];
  const isCount = isInteger(count, 2) || count?.kind === 'count';
  if (!isCount || tokens[index - 1]?.kind !== 'word' || findArithmeticNeighbor(tokens, index, -1))
    return;
  const price = tokens[tokens[index + 2]?.kind === 'equals' ? index + 3 : index + 2];
  if (!isPrice(price)) return;
  setKind(tokens[index], 'literal');
  setKind(count, 'literal');
}

/** @ marks a unit price, and multiplies it by the count or quantity before it. */
function markUnitPrice(tokens: Token[], index: number): void {
  const token = tokens[index];
  const left = findArithmeticNeighbor(tokens, index, -1);
  const price = tokens[index + 1];
  if (token.text === 'at') {
    const isUnitPrice = tokens[index + 2]?.text === 'each' || tokens[index + 2]?.kind === 'per';
    const multiplies = isUnitPrice
      ? Boolean(left?.value)
      : isMoney(price) && (left?.kind === 'count' || isQuantity(left));
    if (!multiplies) setKind(token, 'word');
    return;
  }
  if (isPrice(price) && price.value) price.value.currency ??= UNSPECIFIED_CURRENCY;
  const hasOwnCount = areTouching(token, price) && tokens[index + 2]?.kind === 'times';
  if (!endsOperand(left) || !startsOperand(price) || hasOwnCount) setKind(token, 'punctuation');
}

function isFraction(tokens: Token[], index: number): boolean {
  return (
    isInteger(tokens[index], 1) &&
    tokens[index + 1]?.text === '/' &&
    isInteger(tokens[index + 2], 2)
  );
}

/** Whether の or "of" takes a share: 500の20%, 500円の2割引, 1/3 of 900. */
function isShareOperator(line: LineContext, tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (!previous || !next) return false;
  if (tokens[index].text !== 'の') {
    const isNamedShare = previous.kind === 'name' && startsOperand(next);
    return (
      isPercent(previous) || isNamedShare || (isFraction(tokens, index - 3) && startsOperand(next))
    );
  }
  if (
    isPercent(next) ||
    next.kind === 'half' ||
    (/^[^ ]+(?:倍$|分の)/.test(next.text) && next.value)
  )
    return true;
  const hasBase = endsOperand(previous) || line.getBindingKind(previous.text) !== undefined;
  return (
    hasBase &&
    (next.kind === 'name' || isFraction(tokens, index + 1) || isAdjustment(tokens[index + 2]))
  );
}

function isFunctionCall(token: Token, next: Token | undefined): boolean {
  if (token.text === '√') return true;
  if (token.text === 'sqrt' || token.text === 'half of') return startsOperand(next);
  return next?.kind === 'open' && areTouching(token, next);
}

/** Turns operators that are also words, such as x and の, into text where they have no operands. */
export function markOperators(line: LineContext, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    if (token.text === 'x' && endsOperand(tokens[index - 1]) && startsOperand(next)) {
      setKind(token, 'times');
    } else if (token.kind === 'at') {
      markUnitPrice(tokens, index);
    } else if (token.kind === 'of') {
      if (!isShareOperator(line, tokens, index))
        setKind(token, isTaxPhrase(next) ? 'punctuation' : 'word');
    } else if (token.kind === 'function') {
      if (!isFunctionCall(token, next)) setKind(token, 'word');
    } else if (
      token.position === 'infix' &&
      token.kind !== 'discount' &&
      !SYMBOLS.has(token.text)
    ) {
      markWordOperator(line, tokens, index);
    }
    if (token.kind === 'times') markItemCount(tokens, index);
  });
}
