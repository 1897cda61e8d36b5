import { type LineContext, setKind, type Token } from '../tokenize/token';

import {
  areTouching,
  endsOperand,
  findArithmeticNeighbor,
  getNeighbors,
  isAmount,
  isInteger,
  isMoney,
} from './tokenQueries';

function hasOperands(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous, token, next } = getNeighbors(tokens, index);
  if (token.text === 'マイナス' && isAmount(next)) return true;
  if (!previous || !next) return false;
  // The last word of "2 x price" is an operand. That of "2 x Latte 9.00" is a label.
  if (next.kind === 'word') {
    return endsOperand(previous) && !findArithmeticNeighbor(tokens, index, 1);
  }
  if (next.position === 'text' || (next.position === 'postfix' && token.kind !== 'plus')) {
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
    (!areTouching(token, next) || line.getBindingKind(previous.text) === 'forward')
  );
}

/** The x of 2x + 1 is a name, unlike that of 2 x -1. */
function isAlgebraicX(tokens: Token[], index: number): boolean {
  const { token, next, afterNext } = getNeighbors(tokens, index);
  const precedesSign =
    next?.kind === 'minus' && !areTouching(token, next) && areTouching(next, afterNext);
  return token.text === 'x' && next?.position === 'infix' && !precedesSign;
}

/** Makes text of x, "plus" or a similar word unless it stands between operands. */
export function markWordOperator(line: LineContext, tokens: Token[], index: number): void {
  const { previous, token, next } = getNeighbors(tokens, index);
  if (isAlgebraicX(tokens, index)) {
    setKind(token, 'name');
  } else if (!hasOperands(line, tokens, index)) {
    // 2x Latte and Latte x2 are counts.
    const count = [previous, next].find((neighbor) => isInteger(neighbor, 2));
    if (token.kind === 'times' && count) setKind(count, 'count');
    setKind(token, 'word');
  }
}
