import type { Token } from '../tokenize/token';

function hasArithmetic(tokens: Token[]): boolean {
  const operandIndex = tokens.findIndex((token) => token.position === 'operand');
  const isOperation = (token: Token): boolean =>
    token.position === 'infix' || token.position === 'postfix';
  return operandIndex >= 0 && tokens.slice(operandIndex).some(isOperation);
}

/** Removes a trailing = and the answer typed after it. After a mere label, = is punctuation. */
export function removeTypedAnswer(tokens: Token[]): void {
  const index = tokens.findIndex((token) => token.kind === 'equals');
  if (index < 0 || !hasArithmetic(tokens.slice(0, index))) return;
  const answer = tokens.slice(index + 1).filter((token) => token.position !== 'postfix');
  if (!hasArithmetic(answer)) tokens.length = index;
}
