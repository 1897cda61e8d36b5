import type { LineContext, Token } from '../tokenize/token';
import {
  areAdjacent,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  isRounding,
  isTaxPhrase,
  joinTokenTexts,
} from '../tokenize/tokenQueries';
import { PENDING_ENDINGS } from '../vocabulary/contextWords';
import { SYMBOLS } from '../vocabulary/keywords';
import { isRestatementLabel } from '../vocabulary/labels';
import { hasEnding } from '../vocabulary/spellingTable';

import { isMonthAndDay } from './markDates';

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
  return token?.syntaxRole === 'infix' && (SYMBOLS.has(token.text) || token.text === 'x');
}

/** (+税), 税込(8%), (切り捨て) and a receipt's (内消費税 360円) mean the same without their parentheses. */
function isWrappedPhrase({ before, inner }: Group): boolean {
  const [first, second] = inner.filter((token) => token.kind !== 'word');
  const isTax = first?.kind === 'plus' && (second?.kind === 'tax' || second?.kind === 'taxAmount');
  const previous = before.at(-1);
  const takesRate =
    isTaxPhrase(previous) || previous?.kind === 'tax' || previous?.kind === 'discount';
  const isRate =
    takesRate && inner.length === 1 && (isPercent(first) || first?.kind === 'reducedRate');
  return (
    isTax ||
    isRate ||
    isRounding(first) ||
    (before.length === 0 && isRestatementLabel(joinTokenTexts(inner)))
  );
}

function containsOperand(line: LineContext, { inner }: Group): boolean {
  return inner.some(
    ({ syntaxRole, kind, text }) =>
      syntaxRole === 'operand' || (kind === 'word' && line.getBindingKind(text)),
  );
}

/** After a label, (1/8) is a date. */
function containsOperator({ before, inner }: Group): boolean {
  return inner.some(isOperator) && !(before.length > 0 && isMonthAndDay(inner));
}

/** The dashes of "Eggs (12) - $3.49" and "Eggs (12) -3.49" are a separator and a sign. */
function precedesOperator(line: LineContext, group: Group): boolean {
  const [operator, next] = group.after;
  if (!isOperator(operator)) return false;
  const isSpacedDash = operator.text === '-' && line.text[operator.start - 1] === ' ';
  return (
    containsOperator(group) || !(isSpacedDash && (isMoney(next) || areAdjacent(operator, next)))
  );
}

/** 17,000円(8,500円×2) and 414 (300g) are remarks. 2(3+4) and 2(3) are not. */
function isRemarkOnAmount(line: LineContext, group: Group, amount: Token): boolean {
  if (isMoney(amount) || isQuantity(amount)) {
    return !(containsOperator(group) && precedesOperator(line, group));
  }
  return !containsOperator(group) && !group.inner.every(isPrice);
}

/** 新年会(6人) is a remark. In "ランチ (800+400)" the parentheses hold the line's only arithmetic. */
function isRemarkOnLabel(line: LineContext, group: Group): boolean {
  const { before, inner, after } = group;
  const isText = ({ syntaxRole, kind }: Token): boolean =>
    syntaxRole === 'text' || kind === 'count';
  const containsText = inner.some((token) => token.syntaxRole === 'text') || inner.every(isText);
  if (containsText && !containsOperator(group) && after[0]?.text === '-') return true;
  if (precedesOperator(line, group) || after[0]?.syntaxRole === 'postfix') {
    return inner.every(isText);
  }
  if (before.length === 0) return containsText && !containsOperator(group);
  const hasOnlyCounts = inner.every((token) => token.kind === 'count' || isOperator(token));
  return (
    containsText ||
    hasOnlyCounts ||
    !containsOperator(group) ||
    before.some(isPrice) ||
    after.some(isPrice)
  );
}

function isRemark(line: LineContext, group: Group): boolean {
  const previous = group.before.at(-1);
  // 1st round (Sam)
  const followsSpacedFunctionName =
    previous?.kind === 'function' && line.text[previous.end] === ' ';
  if (followsSpacedFunctionName && !containsOperand(line, group)) return true;
  if (previous?.syntaxRole === 'prefix' || (isOperator(previous) && previous?.text !== '-')) {
    return false;
  }
  if (!containsOperand(line, group)) return true;
  if (isOperator(previous)) return false;
  const followsAmount = previous?.kind === 'amount' || previous?.syntaxRole === 'postfix';
  return followsAmount ? isRemarkOnAmount(line, group, previous) : isRemarkOnLabel(line, group);
}

/** The last token takes in the closing parenthesis, so that the expression's text stays balanced. */
function unwrapGroup(tokens: Token[], openIndex: number, closeIndex: number): void {
  const [close] = tokens.splice(closeIndex, 1);
  if (close && openIndex > 0) tokens[closeIndex - 1].end = close.end;
  tokens.splice(openIndex, 1);
}

/** Removes a term whose amount the line says is not known: $50 + shipping tbd. */
function removePendingTerm(tokens: Token[]): void {
  if (!hasEnding(tokens.at(-1)?.text ?? '', PENDING_ENDINGS)) return;
  let end = tokens.length;
  while (tokens[end - 1]?.kind === 'word' || tokens[end - 1]?.syntaxRole === 'infix') end--;
  if (isPrice(tokens[end - 1])) tokens.length = end;
}

/** Removes parentheses that are not arithmetic, with their content, and a pending term. */
export function removeRemarks(line: LineContext, tokens: Token[]): void {
  removePendingTerm(tokens);
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index].kind !== 'open') continue;
    const closeIndex = findCloseIndex(tokens, index);
    const group = {
      before: tokens.slice(0, index),
      inner: tokens.slice(index + 1, closeIndex),
      after: tokens.slice(closeIndex + 1),
    };
    if (isWrappedPhrase(group)) unwrapGroup(tokens, index, closeIndex);
    else if (isRemark(line, group)) tokens.splice(index--, group.inner.length + 2);
    else index = closeIndex;
  }
}
