import { isUpperCaseAt } from '../normalize';
import { type LineContext, setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  endsInCents,
  findArithmeticNeighbor,
  isAmount,
  isEnglishWord,
  isInteger,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
} from '../tokenize/tokenQueries';
import { negateValue } from '../values/arithmetic';
import { REMARK_WORDS } from '../vocabulary/contextWords';

/** Whether the number at `index` describes the item, as a count, a size or a receipt's rate does. */
function isItemDetail(tokens: Token[], index: number): boolean {
  const number = tokens[index];
  const precedesMoney = isMoney(findArithmeticNeighbor(tokens, index + 1, 1));
  return (
    number.kind === 'count' ||
    (isPercent(number) && index > 0) ||
    (isQuantity(number) && (index > 0 || precedesMoney))
  );
}

/** A short integer far below `price` is part of the label: iPhone 12 ▲18,000円. */
function isModelNumber(tokens: Token[], index: number, price: Token): boolean {
  const number = tokens[index];
  return (
    isInteger(number, 2) &&
    tokens[index - 1]?.kind === 'word' &&
    isMoney(price) &&
    Boolean(price.value?.amount.greaterThan(10 * Number(number.text)))
  );
}

/** "Dinner 45 - paid by card" ends in a remark, unlike "Left 500 - rent". */
function precedesRemark(line: LineContext, tokens: Token[], index: number): boolean {
  const word = tokens[index + 1]?.text;
  return (
    REMARK_WORDS.has(word) &&
    !line.getBindingKind(word) &&
    !findArithmeticNeighbor(tokens, index, 1)
  );
}

function markSpacedDash(tokens: Token[], index: number): void {
  const [number, dash, next] = tokens.slice(index - 1, index + 2);
  const price = findArithmeticNeighbor(tokens, index, 1);
  if (isItemDetail(tokens, index - 1)) {
    const precedesText =
      number.kind === 'count' && next?.syntaxRole === 'text' && price?.kind !== 'count';
    if (isMoney(price) || precedesText) {
      setKind(dash, 'punctuation');
    }
    return;
  }
  if (!isInteger(number) || tokens[index - 2]?.kind !== 'word' || !price?.value?.currency) return;
  if (price.value.currency !== '¥') {
    // Whoever subtracts dollars marks both amounts, so the 574 of "Trainers 574 - $70" is a label.
    setKind(dash, 'punctuation');
  } else if (isInteger(number, 2) && price.value.amount.greaterThan(number.text)) {
    // 円 may follow only the last term of a subtraction, so "号数 9 - 799円" has two readings.
    dash.errorCause = 'ambiguousDash';
  }
}

function markAttachedDash(line: LineContext, tokens: Token[], index: number): void {
  const [number, dash, next] = tokens.slice(index - 1, index + 2);
  // A receipt prints a credit as "COUPON 2.00-".
  if (!next && dash.text === '-' && endsInCents(number) && number.value && isUpperCaseAt(line, 1)) {
    number.value = negateValue(number.value);
    setKind(dash, 'punctuation');
    return;
  }
  // "365+ glasses $9" starts with a name.
  const precedesLabel = next?.kind === 'word' && isEnglishWord(next) && !areAdjacent(dash, next);
  if (!isInteger(number) || !precedesLabel || !tokens.slice(index).some(isAmount)) return;
  setKind(number, 'literal');
  setKind(dash, 'punctuation');
}

/** After a number that is part of the label, the + or - at `index` is not an operator: 牛乳 1L - 228円. */
export function markDashAfterNumber(line: LineContext, tokens: Token[], index: number): void {
  const [number, dash, next] = tokens.slice(index - 1, index + 2);
  if (findArithmeticNeighbor(tokens, index - 1, -1)?.syntaxRole === 'infix') return;

  if (areAdjacent(number, dash) && dash.kind !== 'negative') {
    markAttachedDash(line, tokens, index);
  } else if (dash.kind !== 'plus' && areAdjacent(dash, next)) {
    if (!isPrice(next)) return;
    if (!isItemDetail(tokens, index - 1) && !isModelNumber(tokens, index - 1, next)) return;
    setKind(number, 'literal');
    setKind(dash, 'negative');
  } else if (dash.text === '-') {
    if (precedesRemark(line, tokens, index)) setKind(dash, 'punctuation');
    else markSpacedDash(tokens, index);
  }
}
