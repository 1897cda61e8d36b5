import { type LineContext, setKind, type Token } from '../tokenize/token';

import { endsOperand, findArithmeticNeighbor, joinTokenTexts } from './tokenQueries';

const LABEL_OPERATORS = new Set(['+', '-', '/']);

function isWordOrLabelOperator(token: Token | undefined): boolean {
  return (
    token?.position === 'text' || (token?.position === 'infix' && LABEL_OPERATORS.has(token.text))
  );
}

/** Whether the terms of `chain` are labels of earlier lines, as in 家賃 + 食費. */
function refersToLines(line: LineContext, chain: Token[]): boolean {
  const terms = joinTokenTexts(chain).split(/ ?[-+/] ?/);
  const isBound = (term: string): boolean =>
    term.split(' ').some((_, index, words) => line.getBindingKind(words.slice(index).join(' ')));
  const isSum = chain.some((token) => token.kind === 'plus');
  return isSum ? terms.some(isBound) : terms.every(isBound);
}

/** Marks operators that only join the words of a label: パン+牛乳 350円, Uber - airport $35. */
export function markLabelOperators(line: LineContext, tokens: Token[]): void {
  for (let start = 0; start < tokens.length; start++) {
    if (tokens[start].kind !== 'word') continue;
    let end = start;
    while (isWordOrLabelOperator(tokens[end])) end++;
    while (tokens[end - 1].position !== 'text') end--;

    const chain = tokens.slice(start, end);
    const left = findArithmeticNeighbor(tokens, start, -1);
    const right = findArithmeticNeighbor(tokens, end - 1, 1);
    const operators = chain.filter((token) => token.position === 'infix');
    start = end;
    if (operators.length === 0 || left?.position === 'infix' || left?.position === 'prefix') {
      continue;
    }
    if (right?.position === 'infix' || (endsOperand(left) && right)) continue;
    const precedesAmount = right?.position === 'operand' || right?.position === 'prefix';
    if (precedesAmount || endsOperand(left) || !refersToLines(line, chain)) {
      for (const operator of operators) setKind(operator, 'word');
    }
  }
}
