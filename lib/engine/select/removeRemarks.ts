import { isMonthAndDay } from './markDates';
import {
  areTouching,
  endsOperand,
  isMoney,
  isPrice,
  isRounding,
  isWordLike,
  joinTokenTexts,
} from './tokenQueries';
import type { LineContext, Token } from '../tokenize/token';
import { SYMBOLS } from '../vocabulary/keywords';
import { isRestatementLabel } from '../vocabulary/labels';

/** A pair of parentheses, with the tokens around and between them. */
type Group = { before: Token[]; inner: Token[]; after: Token[] };

function findCloseIndex(tokens: Token[], openIndex: number): number {
  let depth = 0;
  for (let index = openIndex; index < tokens.length; index++) {
    if (tokens[index].kind === 'open') depth++;
    if (tokens[index].kind === 'close' && --depth === 0) return index;
  }
  return tokens.length;
}

function isOperator(token: Token | undefined): boolean {
  return token?.position === 'infix' && (SYMBOLS.has(token.text) || token.text === 'x');
}

/** (+税), (切り捨て) and a receipt's (内消費税 360円) mean the same without their parentheses. */
function isWrappedPhrase({ before, inner }: Group): boolean {
  const [first, second] = inner.filter((token) => token.kind !== 'word');
  const isTax = first?.kind === 'plus' && (second?.kind === 'tax' || second?.kind === 'taxAmount');
  return (
    isTax || isRounding(first) || (before.length === 0 && isRestatementLabel(joinTokenTexts(inner)))
  );
}

/** The dashes of "Eggs (12) - $3.49" and "Eggs (12) -3.49". */
function isSeparatorOrSign(line: LineContext, [dash, next]: Token[]): boolean {
  return (
    dash.text === '-' &&
    line.text[dash.start - 1] === ' ' &&
    (isMoney(next) || areTouching(dash, next))
  );
}

function isRemark(line: LineContext, { before, inner, after }: Group): boolean {
  const previous = before[before.length - 1];
  if (previous?.position === 'prefix' || (isOperator(previous) && previous.text !== '-'))
    return false;
  const isOperand = (token: Token): boolean =>
    token.position === 'operand' ||
    (token.kind === 'word' && Boolean(line.getBindingKind(token.text)));
  if (!inner.some(isOperand)) return true;
  if (isOperator(previous)) return false;

  const hasOperator = inner.some(isOperator) && !(previous && isMonthAndDay(inner));
  const precedesOperator = isOperator(after[0]) && (hasOperator || !isSeparatorOrSign(line, after));
  if (endsOperand(previous) && previous.kind !== 'count' && !isWordLike(previous)) {
    if (isMoney(previous) || previous.value?.unit) return !(hasOperator && precedesOperator);
    return !hasOperator && !inner.every(isPrice);
  }
  const hasOnlyCounts = inner.every((token) => token.position === 'text' || token.kind === 'count');
  if (precedesOperator || after[0]?.position === 'postfix') return hasOnlyCounts;
  if (!previous) return !hasOperator && inner.some((token) => token.kind === 'word');

  // In "ランチ (800+400)" the parentheses hold the only arithmetic of the line.
  const isOnlyArithmetic =
    ![...before, ...after].some(isPrice) && !inner.some((token) => token.position === 'text');
  return !(hasOperator && isOnlyArithmetic);
}

export function removeRemarks(line: LineContext, tokens: Token[]): void {
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index].kind !== 'open') continue;
    const closeIndex = findCloseIndex(tokens, index);
    const group = {
      before: tokens.slice(0, index),
      inner: tokens.slice(index + 1, closeIndex),
      after: tokens.slice(closeIndex + 1),
    };
    if (isWrappedPhrase(group)) tokens.splice(index, closeIndex - index + 1, ...group.inner);
    else if (isRemark(line, group)) tokens.splice(index--, group.inner.length + 2);
    else index = closeIndex;
  }
}
