import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  findArithmeticNeighbor,
  getNeighbors,
  isInteger,
  isMoney,
  isPrice,
} from '../tokenize/tokenQueries';

/** A tax mark touches the only price of its line: "パン 138*", "おにぎり *168". */
function isTaxMark(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous, token, next, afterNext } = getNeighbors(tokens, index);
  if (!next) {
    return (
      isPrice(previous) && areAdjacent(previous, token) && tokens[index - 2]?.syntaxRole === 'text'
    );
  }
  return (
    previous?.kind === 'word' &&
    !areAdjacent(previous, token) &&
    areAdjacent(token, next) &&
    isPrice(next) &&
    (isMoney(next) || Boolean(next.value?.amount.gte(100))) &&
    !afterNext &&
    !findArithmeticNeighbor(tokens, index, -1) &&
    !line.getBindingKind(previous.text)
  );
}

/** A count is never divided by money, so the slash of "2個/500円" and "2/$4" means "for". */
function separatesCountFromPrice(tokens: Token[], index: number): boolean {
  const { previous, next } = getNeighbors(tokens, index);
  return isMoney(next) && (previous?.kind === 'count' || isInteger(previous, 1));
}

/** Marks the * and / that a receipt prints beside a price. */
export function markReceiptSymbols(line: LineContext, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (
      (token.text === '*' && isTaxMark(line, tokens, index)) ||
      (token.text === '/' && separatesCountFromPrice(tokens, index))
    ) {
      setKind(token, 'punctuation');
    }
  });
}
