import { type LineContext, setKind, type Token } from '../tokenize/token';
import { endsOperand, findArithmeticNeighbor, joinTokenTexts } from '../tokenize/tokenQueries';

const LABEL_OPERATORS = new Set(['+', '-', '/']);

function isWordOrLabelOperator(token: Token | undefined): boolean {
  return (
    token?.syntaxRole === 'text' ||
    (token?.syntaxRole === 'infix' && LABEL_OPERATORS.has(token.text))
  );
}

/** Whether a term of `chain` is the label of an earlier line, as in 家賃 + 食費. */
function refersToLines(line: LineContext, chain: Token[]): boolean {
  const terms = joinTokenTexts(chain).split(/ ?[-+/] ?/);
  const isBound = (term: string): boolean =>
    term.split(' ').some((_, index, words) => line.getBindingKind(words.slice(index).join(' ')));
  // A title often holds a word that the note assigns further down.
  return line.isFirstLine ? terms.every(isBound) : terms.some(isBound);
}

/** Marks operators that only join the words of a label: パン+牛乳 350円, Uber - airport $35. */
export function markLabelOperators(line: LineContext, tokens: Token[]): void {
  for (let start = 0; start < tokens.length; start++) {
    if (tokens[start].kind !== 'word') continue;
    let end = start;
    while (isWordOrLabelOperator(tokens[end])) end++;
    while (tokens[end - 1].syntaxRole !== 'text') end--;

    const chain = tokens.slice(start, end);
    const left = findArithmeticNeighbor(tokens, start, -1);
    const right = findArithmeticNeighbor(tokens, end - 1, 1);
    const operators = chain.filter((token) => token.syntaxRole === 'infix');
    start = end;
    if (operators.length === 0 || left?.syntaxRole === 'infix' || left?.syntaxRole === 'prefix') {
      continue;
    }
    if (right?.syntaxRole === 'infix' || (endsOperand(left) && right)) continue;
    const precedesAmount = right?.syntaxRole === 'operand' || right?.syntaxRole === 'prefix';
    if (precedesAmount || endsOperand(left) || !refersToLines(line, chain)) {
      for (const operator of operators) setKind(operator, 'word');
    }
  }
}
