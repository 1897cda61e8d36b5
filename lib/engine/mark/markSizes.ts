import { setKind, type Token, type TokenKind } from '../tokenize/token';
import { isPlainNumber } from '../tokenize/tokenQueries';
import { DIMENSION_WORDS, SIZE_ENDINGS } from '../vocabulary/contextWords';
import { hasEnding } from '../vocabulary/spellingTable';

/** W600, H1800mm, the M8 of a bolt and the 4材 of 2×4材. */
const LETTERED_SIDE = /^[wdhlmtφ][\d.]+(?:[mc]m)?$|^\d[材板]/;
const SIZE_UNITS = new Set<string | undefined>(['mm', 'cm', 'in']);
const CALCULATING_KINDS = new Set<TokenKind>(['plus', 'times', 'divide', 'conversion', 'equals']);
/** A smaller factor counts pieces: 4 × 80cm, 24 × 900mm. */
const MIN_SIDE_LENGTH = 30;
const MIN_THICKNESS = 10;
const MAX_ASPECT_RATIO = 4;

function isLetteredSide({ kind, text }: Token): boolean {
  return (kind === 'word' || kind === 'count') && LETTERED_SIDE.test(text);
}

function hasInchMark({ kind, text }: Token): boolean {
  return kind === 'count' && /["']$/.test(text);
}

function isSide(token: Token | undefined): token is Token {
  if (!token) return false;
  return (
    isPlainNumber(token) ||
    isLetteredSide(token) ||
    hasInchMark(token) ||
    SIZE_UNITS.has(token.value?.unit?.symbol)
  );
}

/** Returns the factors of the product that starts at `start`, for as long as they could be sides. */
function readSides(tokens: Token[], start: number): Token[] {
  const sides = [tokens[start]];
  let index = start;
  while (tokens[index + 1]?.kind === 'times') {
    index += DIMENSION_WORDS.has(tokens[index + 2]?.text) ? 3 : 2;
    if (!isSide(tokens[index])) break;
    sides.push(tokens[index]);
  }
  return sides;
}

/** 100×178cm and 22 x 14 x 9 in state their unit once, after lengths of similar magnitude. */
function sharesUnit(sides: Token[]): boolean {
  const { value } = sides[sides.length - 1];
  if (!value?.unit) return false;
  const minLength =
    sides.length > 2
      ? MIN_THICKNESS
      : Math.max(MIN_SIDE_LENGTH, value.amount.toNumber() / MAX_ASPECT_RATIO);
  return sides
    .slice(0, -1)
    .every((side) => isPlainNumber(side) && side.value?.amount.gte(minLength));
}

function isSize(tokens: Token[], start: number, end: number, sides: Token[]): boolean {
  const label = tokens[tokens[start - 1]?.text === ':' ? start - 2 : start - 1];
  const namesThreeSides = sides.length > 2 && DIMENSION_WORDS.has(tokens[end - 2].text);
  const modifiesWord =
    tokens[end]?.text === 'の' &&
    tokens[end + 1]?.kind === 'word' &&
    sides.every((side) => side.text.length > 1);
  return (
    sides.some(isLetteredSide) ||
    sides.every(hasInchMark) ||
    sharesUnit(sides) ||
    namesThreeSides ||
    modifiesWord ||
    hasEnding(label?.text.replace(/は$/, '') ?? '', SIZE_ENDINGS)
  );
}

/** Marks each product that is the size of a thing that the line names: カーテン 100×178cm. */
export function markSizes(tokens: Token[]): void {
  for (let start = 0; start < tokens.length; start++) {
    if (tokens[start + 1]?.kind !== 'times' || !isSide(tokens[start])) continue;
    const sides = readSides(tokens, start);
    const end = tokens.indexOf(sides[sides.length - 1], start) + 1;
    const isCalculated = [tokens[start - 1], tokens[end]].some((token) =>
      CALCULATING_KINDS.has(token?.kind),
    );
    const hasLabel = tokens.some((token) => token.kind === 'word' || isLetteredSide(token));
    if (sides.length > 1 && hasLabel && !isCalculated && isSize(tokens, start, end, sides)) {
      for (const token of tokens.slice(start, end)) setKind(token, 'literal');
    }
    start = end - 1;
  }
}
