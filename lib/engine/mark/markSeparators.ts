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

/** "朝 500円 / 昼 800円" and "大人2人 / 子供1人" list fields. "bill $90 / people 3" divides. */
function separatesFields(tokens: Token[], index: number): boolean {
  const { previous: left, next: label, afterNext: right } = getNeighbors(tokens, index);
  if (tokens[index - 2]?.kind !== 'word' || label?.kind !== 'word') return false;
  if (left?.kind === 'count') {
    return (
      right?.kind === 'literal' ||
      (right?.kind === 'count' && left.text.at(-1) === right.text.at(-1))
    );
  }
  return isMoney(left) && isMoney(right);
}

/** Marks each * and / that is no operator. */
export function markSeparators(line: LineContext, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (
      (token.text === '*' && isTaxMark(line, tokens, index)) ||
      (token.text === '/' &&
        (separatesCountFromPrice(tokens, index) || separatesFields(tokens, index)))
    ) {
      setKind(token, 'punctuation');
    }
  });
}
