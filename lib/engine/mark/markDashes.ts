import { type LineContext, setKind, type Token, type TokenKind } from '../tokenize/token';
import {
  areAdjacent,
  endsOperand,
  findArithmeticNeighbor,
  isAmount,
  isEnglishWord,
  isMoney,
  isWordLike,
  startsOperand,
} from '../tokenize/tokenQueries';
import { isNegativeLabel } from '../vocabulary/labels';

import { markDashAfterNumber } from './markDashAfterNumber';

/** Bounds the text searched before each dash, which keeps a long line linear. */
const MAX_LABEL_LENGTH = 100;

function getSignKind(dash: Token): TokenKind {
  return dash.kind === 'plus' ? 'positive' : 'negative';
}

function isListMarker(tokens: Token[]): boolean {
  const [marker, next] = tokens;
  if (marker.text === '^') return next?.kind === 'word';
  if (marker.text !== '-' && marker.text !== '*') return false;
  if (!areAdjacent(marker, next)) {
    return tokens.some(
      (token) => isWordLike(token) || token.kind === 'count' || token.kind === 'literal',
    );
  }
  return next.kind === 'word' && (marker.text === '*' || tokens.some(isAmount));
}

/** Whether the word at `index` follows an operator and is thus an operand: 100 + tip - 5. */
function isRightOperand(line: LineContext, tokens: Token[], index: number): boolean {
  const operator = tokens[index - 1];
  if (operator?.syntaxRole !== 'infix' || operator.kind === 'discount') return false;
  const mayJoinLabel = ['-', '+', '/'].includes(operator.text) && !endsOperand(tokens[index - 2]);
  return !mayJoinLabel || line.getBindingKind(tokens[index].text) !== undefined;
}

/** Whether `index` holds money or, as the line's first number, a count or a factor of money: 14 x $6. */
function startsPrice(tokens: Token[], index: number): boolean {
  if (isMoney(tokens[index])) return true;
  if (findArithmeticNeighbor(tokens, index - 1, -1)) return false;
  const operator = findArithmeticNeighbor(tokens, index, 1);
  const isFactor =
    isAmount(tokens[index]) && (operator?.kind === 'times' || operator?.kind === 'at');
  return tokens[index]?.kind === 'count' || (isFactor && tokens.slice(index).some(isMoney));
}

/** The second dash of "$2,400 - $385 tax - $120 pension" is a minus, like the first. */
function followsSubtraction(tokens: Token[], index: number): boolean {
  const term = findArithmeticNeighbor(tokens, index, -1);
  return (
    term !== undefined &&
    isMoney(term) &&
    tokens[tokens.lastIndexOf(term, index) - 1]?.kind === 'minus'
  );
}

/** After a word, + or - is a sign (値引 -50), a separator (Tea - $3) or an operator (prise - 25%). */
function markDashAfterWord(line: LineContext, tokens: Token[], index: number): void {
  const [word, dash, next] = tokens.slice(index - 1, index + 2);
  const bindingKind = line.getBindingKind(word.text);
  if (bindingKind === 'forward' || isRightOperand(line, tokens, index - 1)) return;
  const isDiscount =
    isAmount(next) &&
    isNegativeLabel(line.text.slice(Math.max(0, dash.start - MAX_LABEL_LENGTH), dash.start));
  const sign = getSignKind(dash);

  if (areAdjacent(dash, next)) {
    // The digits of ETC1200+800 are not calculated, so 800 alone would be a wrong result.
    const isOperand = (bindingKind === 'label' && !isDiscount) || /\d$/.test(word.text);
    if (areAdjacent(word, dash) ? isAmount(next) && !isOperand : startsOperand(next)) {
      setKind(dash, sign);
    }
  } else if (isDiscount) {
    setKind(dash, sign);
  } else if (
    (isAmount(next) || next?.text === '-') &&
    areAdjacent(word, dash) &&
    dash.text !== '−'
  ) {
    // Disney+ 990
    setKind(dash, 'punctuation');
  } else if (
    dash.text === '-' &&
    startsPrice(tokens, index + 1) &&
    !followsSubtraction(tokens, index)
  ) {
    const isWholeLabel = tokens[index - 2]?.kind !== 'word' || !isEnglishWord(word);
    if (bindingKind !== 'label' || !isWholeLabel) setKind(dash, 'punctuation');
    else if (isMoney(next)) dash.errorCause = 'ambiguousDash';
  }
}

/** After a date or punctuation, + or - is a sign (Refund: -5) or a separator (Jan 9 - 500). */
function markDashAfterText(tokens: Token[], index: number): void {
  const [previous, dash, next] = tokens.slice(index - 1, index + 2);
  if (startsOperand(next) && (areAdjacent(dash, next) || previous.text === ':')) {
    setKind(dash, getSignKind(dash));
  } else if (dash.text === '-' && !findArithmeticNeighbor(tokens, index, -1)) {
    setKind(dash, 'punctuation');
  }
}

function markDash(line: LineContext, tokens: Token[], index: number): void {
  const dash = tokens[index];
  const previous = tokens[index - 1];
  if (dash.kind === 'negative' && !isAmount(tokens[index + 1])) setKind(dash, 'punctuation');
  else if (previous?.kind === 'amount' || previous?.kind === 'count') {
    markDashAfterNumber(line, tokens, index);
  } else if (previous?.kind === 'word' && dash.kind !== 'negative') {
    markDashAfterWord(line, tokens, index);
  } else if (previous?.syntaxRole === 'text') markDashAfterText(tokens, index);
}

/** Decides whether each +, - and ▲ is an operator, a sign, a list marker or a label's separator. */
export function markDashes(line: LineContext, tokens: Token[]): void {
  if (tokens.length > 0 && isListMarker(tokens)) setKind(tokens[0], 'punctuation');
  tokens.forEach(({ kind }, index) => {
    if (kind === 'minus' || kind === 'plus' || kind === 'negative') markDash(line, tokens, index);
  });
}
