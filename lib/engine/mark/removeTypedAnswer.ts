import type { Token } from '../tokenize/token';
import { isQuantity } from '../tokenize/tokenQueries';

function isOperand(token: Token): boolean {
  return token.syntaxRole === 'operand';
}

function hasArithmetic(tokens: Token[]): boolean {
  const operandIndex = tokens.findIndex(isOperand);
  const isOperation = ({ syntaxRole }: Token): boolean =>
    syntaxRole === 'infix' || syntaxRole === 'postfix';
  return operandIndex >= 0 && tokens.slice(operandIndex).some(isOperation);
}

/** 72,000 = 72,000 and 9:00〜17:00 = 8 h, unlike 300g = 900円. */
function restatesAmount(leftTokens: Token[], rightTokens: Token[]): boolean {
  const amount = leftTokens.find(isOperand);
  const restated = rightTokens.find(isOperand);
  if (!amount?.value || !restated?.value) return false;
  return (
    (isQuantity(amount) && isQuantity(restated)) ||
    amount.value.amount.equals(restated.value.amount)
  );
}

/** Removes a trailing = and the answer typed after it. After a mere label, = is punctuation. */
export function removeTypedAnswer(tokens: Token[]): void {
  const index = tokens.findIndex((token) => token.kind === 'equals');
  if (index < 0) return;
  const leftTokens = tokens.slice(0, index);
  const rightTokens = tokens.slice(index + 1).filter((token) => token.syntaxRole !== 'postfix');
  if (
    !hasArithmetic(rightTokens) &&
    (hasArithmetic(leftTokens) || restatesAmount(leftTokens, rightTokens))
  ) {
    tokens.length = index;
  }
}
