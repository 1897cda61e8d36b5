import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  endsOperand,
  findArithmeticNeighbor,
  getNeighbors,
  isAmount,
  isInteger,
  isMoney,
  isQuantity,
} from '../tokenize/tokenQueries';
import { UNIT_PRICE_WORDS } from '../vocabulary/contextWords';

function hasOperands(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous, token, next } = getNeighbors(tokens, index);
  if (token.text === 'マイナス' && isAmount(next)) return true;
  if (!previous || !next) return false;
  // The word of "4 times x $45" is a counter.
  if (token.text === 'times' && (next.kind === 'times' || next.kind === 'at')) return false;
  // "$4 per 100g" states a price, and "$4 per 100g × 350g" calculates with it.
  if (token.text === 'per') return isQuantity(next) && tokens[index + 2]?.kind === 'times';
  // The last word of "2 x price" is an operand. That of "2 x Latte 9.00" is a label.
  if (next.kind === 'word') {
    const isLabel = findArithmeticNeighbor(tokens, index, 1) && !UNIT_PRICE_WORDS.has(next.text);
    return endsOperand(previous) && !isLabel;
  }
  if (next.syntaxRole === 'text' || (next.syntaxRole === 'postfix' && token.kind !== 'plus')) {
    return false;
  }
  // In "iPhone 15 Plus $899" the word is part of a name.
  if (token.kind !== 'times') {
    return endsOperand(previous) && !(isInteger(previous, 2) && isMoney(next));
  }
  if (endsOperand(findArithmeticNeighbor(tokens, index, -1))) return true;
  // "price x 3" has an undefined operand, and "Latte x3" a count.
  return (
    token.text === 'x' &&
    (!areAdjacent(token, next) || line.getBindingKind(previous.text) === 'forward')
  );
}

/** The x of 2x + 1 is a name, unlike that of 2 x -1. */
function isAlgebraicX(tokens: Token[], index: number): boolean {
  const { token, next, afterNext } = getNeighbors(tokens, index);
  const precedesSign =
    next?.kind === 'minus' && !areAdjacent(token, next) && areAdjacent(next, afterNext);
  return token.text === 'x' && next?.syntaxRole === 'infix' && !precedesSign;
}

/** Makes text of x, "plus" or a similar word unless it stands between operands. */
export function markWordOperator(line: LineContext, tokens: Token[], index: number): void {
  const { previous, token, next } = getNeighbors(tokens, index);
  if (isAlgebraicX(tokens, index)) {
    setKind(token, 'name');
  } else if (
    token.kind === 'divide' &&
    previous?.text === 'で' &&
    tokens[index - 3]?.text === 'を'
  ) {
    // In 9000円を3人で割る the verb comes last, so を stands for it.
    setKind(tokens[index - 3], 'divide');
    setKind(token, 'word');
  } else if (!hasOperands(line, tokens, index)) {
    // 2x Latte and Latte x2 are counts.
    const count = [previous, next].find((neighbor) => isInteger(neighbor, 2));
    if (token.kind === 'times' && count) setKind(count, 'count');
    setKind(token, 'word');
  }
}
