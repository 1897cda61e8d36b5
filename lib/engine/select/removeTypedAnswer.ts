import type { Token } from '../tokenize/token';

import { isQuantity } from './tokenQueries';

function isOperand(token: Token): boolean {
  return token.position === 'operand';
}

function hasArithmetic(tokens: Token[]): boolean {
  const operandIndex = tokens.findIndex(isOperand);
  const isOperation = ({ position }: Token): boolean =>
    position === 'infix' || position === 'postfix';
  return operandIndex >= 0 && tokens.slice(operandIndex).some(isOperation);
}

/** 72,000 = 72,000 and 9:00〜17:00 = 8 h, unlike 300g = 900円. */
function restatesAmount(question: Token[], answer: Token[]): boolean {
  const amount = question.find(isOperand);
  const restated = answer.find(isOperand);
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
  const question = tokens.slice(0, index);
  const answer = tokens.slice(index + 1).filter((token) => token.position !== 'postfix');
  if (!hasArithmetic(answer) && (hasArithmetic(question) || restatesAmount(question, answer))) {
    tokens.length = index;
  }
}
