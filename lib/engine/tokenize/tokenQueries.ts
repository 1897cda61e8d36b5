import type { Span } from '../types';
import { PLAUSIBLE_YEAR } from '../vocabulary/identifiers';

import { isLatinLetter } from './characters';
import { isSumKind, type Token } from './token';

/** The neighbours of the first and the last token are undefined. */
export type Neighbor = Token | undefined;

const UNSIGNED_INTEGER = /^\d+$/;

type Neighbors = { previous: Neighbor; token: Token; next: Neighbor; afterNext: Neighbor };

export function getNeighbors(tokens: Token[], index: number): Neighbors {
  return {
    previous: tokens[index - 1],
    token: tokens[index],
    next: tokens[index + 1],
    afterNext: tokens[index + 2],
  };
}

export function getSpan(tokens: Token[]): Span {
  return { start: tokens[0].start, end: tokens[tokens.length - 1].end };
}

export function hasLeadingZero(token: Token): boolean {
  return /^0\d/.test(token.text);
}

export function isSign(token: Neighbor): boolean {
  return token?.kind === 'negative' || token?.kind === 'positive';
}

export function startsOperand(token: Neighbor): boolean {
  return token?.syntaxRole === 'operand' || token?.kind === 'open' || token?.kind === 'function';
}

export function endsOperand(token: Neighbor): boolean {
  return token?.syntaxRole === 'operand' || token?.syntaxRole === 'postfix';
}

export function isWordLike(token: Neighbor): boolean {
  const kind = token?.kind;
  return kind === 'word' || kind === 'name' || kind === 'previous' || isSumKind(kind);
}

export function isAmount(token: Neighbor): boolean {
  return token?.kind === 'amount';
}

export function isMoney(token: Neighbor): boolean {
  return isAmount(token) && Boolean(token?.value?.currency);
}

export function isQuantity(token: Neighbor): boolean {
  return isAmount(token) && Boolean(token?.value?.unit);
}

/** 9:00〜17:30, 9am to 5pm. */
export function isTimeRange(token: Neighbor): boolean {
  return token?.value?.unit?.symbol === 'h' && /[-−~→]|to|から/.test(token.text);
}

export function isPercent(token: Neighbor): boolean {
  return isAmount(token) && Boolean(token?.value?.isPercent);
}

/** Money or a plain number. */
export function isPrice(token: Neighbor): boolean {
  return isAmount(token) && !isQuantity(token) && !isPercent(token);
}

/** A number without a currency mark, a unit or a percent sign. */
export function isPlainNumber(token: Neighbor): boolean {
  return isPrice(token) && !isMoney(token);
}

/** Unlike isInteger, it holds after the token has been marked as a count or as text. */
export function hasOnlyDigits(token: Neighbor): boolean {
  return token !== undefined && UNSIGNED_INTEGER.test(token.text);
}

export function isInteger(token: Neighbor, maxDigitCount = Infinity): boolean {
  return token?.kind === 'amount' && token.text.length <= maxDigitCount && hasOnlyDigits(token);
}

export function isYear(token: Token): boolean {
  return PLAUSIBLE_YEAR.test(token.text);
}

export function endsInCents(token: Token): boolean {
  return /\.\d\d$/.test(token.text);
}

/** Most yen prices end in 0 or 8. */
export function endsLikeYenPrice(token: Token): boolean {
  return /[08]$/.test(token.text);
}

/** The 引き of 20%引き or the 増 of 2割増. */
export function isAdjustment(token: Neighbor): boolean {
  return token?.kind === 'off' || token?.kind === 'markup';
}

export function isRounding(token: Neighbor): boolean {
  return token?.kind === 'roundDown' || token?.kind === 'roundUp' || token?.kind === 'roundHalfUp';
}

export function isTaxPhrase(token: Neighbor): boolean {
  const kind = token?.kind;
  return (
    kind === 'taxAdd' || kind === 'taxRemove' || kind === 'taxAmount' || kind === 'reducedRate'
  );
}

export function areAdjacent(left: Neighbor, right: Neighbor): boolean {
  return left !== undefined && left.end === right?.start;
}

/** Returns the nearest token before or after `index` that is not text. */
export function findArithmeticNeighbor(
  tokens: Token[],
  index: number,
  direction: 1 | -1,
): Neighbor {
  let neighborIndex = index + direction;
  while (tokens[neighborIndex]?.syntaxRole === 'text') neighborIndex += direction;
  return tokens[neighborIndex];
}

/** Joins the texts of `tokens` with one space wherever they do not touch. */
export function joinTokenTexts(tokens: Token[]): string {
  return tokens
    .map(
      (token, index) =>
        (index === 0 || areAdjacent(tokens[index - 1], token) ? '' : ' ') + token.text,
    )
    .join('');
}

export function isEnglishWord(token: Neighbor): boolean {
  return token !== undefined && isLatinLetter(token.text, 0);
}
