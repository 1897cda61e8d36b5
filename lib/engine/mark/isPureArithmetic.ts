import type { Token } from '../tokenize/token';

function isOperator({ kind, text }: Token): boolean {
  return text.length === 1 && kind !== 'at' && kind !== 'of';
}

/** A dash before money or a quantity may be a separator or a range: 1/9 - $12, 10-15 min. */
function isOperand(token: Token, previous: Token | undefined): boolean {
  if (token.kind !== 'amount') return token.kind === 'name';
  return previous?.text !== '-' || !(token.value?.currency ?? token.value?.unit);
}

/** Whether numbers and names alternate with operators, so that there is no text to mark or choice to make. */
export function isPureArithmetic(tokens: Token[]): boolean {
  let expectsOperand = true;
  let previous: Token | undefined;
  for (let index = 0; index < tokens.length; previous = tokens[index++]) {
    const token = tokens[index];
    if (expectsOperand) {
      if (token.kind === 'open') continue;
      if (!isOperand(token, previous)) return false;
    } else {
      if (token.kind === 'close' || token.kind === 'conversion') continue;
      if (token.syntaxRole !== 'infix' || !isOperator(token)) return false;
    }
    expectsOperand = !expectsOperand;
  }
  return !expectsOperand && (tokens.length > 1 || tokens[0].kind === 'amount');
}
