import type { Token } from '../tokenize/token';
import { areTouching, endsOperand, findArithmeticNeighbor, isMoney } from './tokenQueries';

/** The slash of "w/ the 5" joins words, and the dash of "Day 2 - $45" is a separator. */
function isOperation(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token.position === 'operand' || (previous?.kind === 'word' && next?.kind === 'word'))
    return false;
  if (token.text !== '-') return true;
  return (
    (endsOperand(previous) || areTouching(token, next)) &&
    !isMoney(next) &&
    next?.position !== 'text'
  );
}

/** Whether an operator, a parenthesis or a phrase takes the number at `index`. */
export function isCalculated(tokens: Token[], index: number): boolean {
  const neighbors = [
    findArithmeticNeighbor(tokens, index, -1),
    findArithmeticNeighbor(tokens, index, 1),
  ];
  return neighbors.some(
    (token) => token !== undefined && isOperation(tokens, tokens.indexOf(token)),
  );
}
