import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  findArithmeticNeighbor,
  getNeighbors,
  isInteger,
  isMoney,
  isPrice,
} from '../tokenize/tokenQueries';

/** From this quotient up, one price is divided by another: 予算 10000円 / 単価 250円. */
const MIN_QUOTIENT = 5;

/** A tax mark touches the only price of its line: "パン 138*", "おにぎり *¥168". */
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
    next.value?.currency === '¥' &&
    !afterNext &&
    !findArithmeticNeighbor(tokens, index, -1) &&
    !line.getBindingKind(previous.text)
  );
}

/** A small count is never divided by money, so the slash of "2個/500円" and "2/$4" means "for". */
function separatesCountFromPrice(tokens: Token[], index: number): boolean {
  const { previous, next } = getNeighbors(tokens, index);
  return (
    isMoney(next) &&
    ((previous?.kind === 'count' && Boolean(previous.value?.amount.lt(100))) ||
      isInteger(previous, 1))
  );
}

/** "朝 500円 / 昼 800円" and "大人2人 / 子供1人" list fields. "bill $90 / people 3" divides. */
function separatesFields(tokens: Token[], index: number): boolean {
  const { previous: left, next: label, afterNext: right } = getNeighbors(tokens, index);
  if (tokens[index - 2]?.kind !== 'word' || label?.kind !== 'word') return false;
  if (left?.kind === 'count' && right?.kind === 'literal') return true;
  if (!left?.value || !right?.value || tokens[index + 3]?.kind === 'times') return false;
  const areSmallCounts = [left, right].every(
    ({ kind, value }) => kind === 'count' && value?.amount.lt(10),
  );
  const areSimilarPrices =
    isMoney(left) && isMoney(right) && left.value.amount.lt(right.value.amount.times(MIN_QUOTIENT));
  return areSimilarPrices || (areSmallCounts && left.text.at(-1) === right.text.at(-1));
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
