import { setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  isPlainNumber,
  joinTokenTexts,
  type Neighbor,
} from '../tokenize/tokenQueries';
import { AREA_ENDINGS, SIDE_WORDS, SIZE_WORDS } from '../vocabulary/contextWords';
import { hasEnding } from '../vocabulary/spellingTable';

/** W600, H1800mm, the M8 of a bolt and the 4材 of 2×4材. */
const LETTERED_SIDE = /^[wdhlmtφ][\d.]+(?:[mc]m)?$|^\d[材板]/;
/** With only one lettered side, other products are a size and a price: ピザ L2800×2. */
const BOLT_OR_LUMBER = /^m\d\d? ?[x×] ?\d\d|^\d[x×]\d[材板]/;
const SIZE_UNITS = new Set<string | undefined>(['mm', 'cm', 'in']);

/** A factor below its minimum counts pieces. The minimum is lower where other signs show a size. */
const MIN_SIDE_LENGTH = { likelySize: 10, unspacedPair: 30, otherPair: 100 };
/** The 32 of 32×900mm is a count too. */
const MAX_ASPECT_RATIO = 4;

/** The factors from token `start` up to token `end`, which is exclusive. */
type Product = { start: number; end: number; sides: Token[] };

function isLetteredSide({ kind, text }: Token): boolean {
  return (kind === 'word' || kind === 'count') && LETTERED_SIDE.test(text);
}

function hasInchOrFootMark({ kind, text }: Token): boolean {
  return kind === 'count' && /["']$/.test(text);
}

function isSide(token: Neighbor): boolean {
  if (!token) return false;
  return (
    isPlainNumber(token) ||
    isLetteredSide(token) ||
    hasInchOrFootMark(token) ||
    SIZE_UNITS.has(token.value?.unit?.symbol)
  );
}

function readProduct(tokens: Token[], start: number): Product {
  const product = { start, end: start + 1, sides: [tokens[start]] };
  while (tokens[product.end]?.kind === 'times') {
    const sideIndex = product.end + (SIDE_WORDS.has(tokens[product.end + 1]?.text) ? 2 : 1);
    if (!isSide(tokens[sideIndex])) break;
    product.sides.push(tokens[sideIndex]);
    product.end = sideIndex + 1;
  }
  return product;
}

function areAtLeast(sides: Token[], minLength: number): boolean {
  return sides.every((side) => isPlainNumber(side) && side.value?.amount.gte(minLength));
}

/** 100×178cm and 22 x 14 x 9 in state their unit once, after lengths of similar magnitude. */
function sharesUnit(tokens: Token[], { start, sides }: Product): boolean {
  const { value } = sides[sides.length - 1];
  if (!value?.unit) return false;
  if (sides.length > 2) return areAtLeast(sides.slice(0, -1), MIN_SIDE_LENGTH.likelySize);
  const isUnspaced = areAdjacent(tokens[start], tokens[start + 1]);
  const minLength = isUnspaced ? MIN_SIDE_LENGTH.unspacedPair : MIN_SIDE_LENGTH.otherPair;
  return areAtLeast([sides[0]], Math.max(minLength, value.amount.toNumber() / MAX_ASPECT_RATIO));
}

function isSize(tokens: Token[], product: Product): boolean {
  const { start, end, sides } = product;
  const label = tokens[tokens[start - 1]?.text === ':' ? start - 2 : start - 1];
  const namesThreeSides = sides.length > 2 && SIDE_WORDS.has(tokens[end - 2].text);
  const modifiesWord = tokens[end]?.text === 'の' && tokens[end + 1]?.kind === 'word';
  return (
    sides.every(isLetteredSide) ||
    BOLT_OR_LUMBER.test(joinTokenTexts(tokens.slice(start, end))) ||
    sides.every(hasInchOrFootMark) ||
    sharesUnit(tokens, product) ||
    namesThreeSides ||
    (modifiesWord && areAtLeast(sides, MIN_SIDE_LENGTH.otherPair)) ||
    (SIZE_WORDS.has(label?.text) && areAtLeast(sides.slice(0, 2), MIN_SIDE_LENGTH.likelySize))
  );
}

/** A dash before money only separates the size from its price. */
function isOperand(tokens: Token[], { start, end }: Product): boolean {
  const nextIndex = tokens[end]?.kind === 'close' ? end + 1 : end;
  const next: Neighbor = tokens[nextIndex];
  if (next?.text === '-') return isPlainNumber(tokens[nextIndex + 1]);
  return (
    (tokens[start - 1]?.syntaxRole === 'infix' && tokens[start - 1].text !== '-') ||
    (next?.syntaxRole === 'infix' && next.kind !== 'of') ||
    next?.kind === 'conversion' ||
    next?.kind === 'equals'
  );
}

/** Whether the line names a thing, and does not ask for an area or a volume. */
function namesObject(tokens: Token[]): boolean {
  return (
    tokens.some((token) => token.kind === 'word' || isLetteredSide(token)) &&
    !tokens.some((token) => hasEnding(token.text, AREA_ENDINGS))
  );
}

/** Marks each product that is the size of a thing that the line names: カーテン 100×178cm. */
export function markSizes(tokens: Token[]): void {
  const startsProduct = (token: Token, index: number): boolean =>
    tokens[index + 1]?.kind === 'times' && isSide(token);
  if (!tokens.some(startsProduct) || !namesObject(tokens)) return;
  for (let start = 0; start < tokens.length; start++) {
    if (!startsProduct(tokens[start], start)) continue;
    const product = readProduct(tokens, start);
    if (product.sides.length > 1 && !isOperand(tokens, product) && isSize(tokens, product)) {
      for (const token of tokens.slice(start, product.end)) setKind(token, 'literal');
    }
    start = product.end - 1;
  }
}
