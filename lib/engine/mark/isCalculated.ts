import type { Token } from '../tokenize/token';
import {
  areAdjacent,
  endsOperand,
  findArithmeticNeighbor,
  isMoney,
  type Neighbor,
} from '../tokenize/tokenQueries';

/** The slash of "tea/coffee 5" joins words, and the dash of "Day 2 - $45" is a separator. */
function isOperation(tokens: Token[], operator: Neighbor, number: Token): boolean {
  if (!operator || operator.syntaxRole === 'operand') return false;
  if (operator.syntaxRole === 'prefix') return operator.start < number.start;
  const index = tokens.indexOf(operator);
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (operator.text !== '-') return previous?.kind !== 'word' || next?.kind !== 'word';
  const isOwnSign = next === number && areAdjacent(operator, number);
  return isOwnSign || (endsOperand(previous) && !isMoney(next) && next?.syntaxRole !== 'text');
}

/** Whether an operator, a parenthesis or a phrase takes the number at `index`. */
export function isCalculated(tokens: Token[], index: number): boolean {
  return (
    isOperation(tokens, findArithmeticNeighbor(tokens, index, -1), tokens[index]) ||
    isOperation(tokens, findArithmeticNeighbor(tokens, index, 1), tokens[index])
  );
}
