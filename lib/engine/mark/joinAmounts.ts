import type { ErrorCause } from '../errors';
import { createToken, type LineContext, type Token } from '../tokenize/token';
import {
  areAdjacent,
  isInteger,
  isPrice,
  isQuantity,
  isRounding,
  type Neighbor,
} from '../tokenize/tokenQueries';
import { addValues } from '../values/arithmetic';
import { ZERO } from '../values/decimal';
import { copyValue, createValue, type Value } from '../values/value';
import { WEEKDAYS } from '../vocabulary/contextWords';
import { SUBUNIT_BY_SYMBOL, type Unit, UNIT_BY_SYMBOL } from '../vocabulary/units';

const ROUND_YEN = /^[15][0,]*円/;

/** A token that replaces the first `tokenCount` tokens. */
type Join = Pick<Token, 'kind' | 'value'> & { tokenCount: number; errorCause?: ErrorCause };

/** Returns the token's `value` if it continues a quantity in `unit`. After hours, m means minutes. */
function readSubunit(unit: Unit | null, { value }: Token): Value | null {
  if (!unit || !value?.unit) return null;
  if (unit.symbol === 'h' && value.unit.symbol === 'm') {
    return { ...value, unit: UNIT_BY_SYMBOL.min };
  }
  return SUBUNIT_BY_SYMBOL[unit.symbol] === value.unit.symbol ? value : null;
}

/** 5 ft 10 in, 4時間30分. */
function joinQuantities(tokens: Token[]): Join | null {
  let { value } = tokens[0];
  if (!value || tokens[0].text.includes(':')) return null;
  let tokenCount = 1;
  let part = readSubunit(value.unit, tokens[1]);
  while (part) {
    value = addValues(value, part);
    tokenCount++;
    part = tokenCount < tokens.length ? readSubunit(part.unit, tokens[tokenCount]) : null;
  }
  return tokenCount > 1 ? { kind: 'amount', value, tokenCount } : null;
}

/** 1 1/2 cups. Without a unit, 2 1/2 could be a count and a date. */
function joinMixedNumber([whole, fraction]: Token[]): Join | null {
  if (!isInteger(whole, 2) || !fraction.value?.unit || !/^\d+\/\d+ ?[a-z]/.test(fraction.text)) {
    return null;
  }
  return {
    kind: 'amount',
    value: copyValue(fraction.value, fraction.value.amount.plus(whole.text)),
    tokenCount: 2,
  };
}

/** "Fri 9-5" is working hours without am and pm, or a subtraction. */
function joinBareHours([from, mark, to, next]: Token[], previous: Neighbor): Join | null {
  const isHour = (token: Neighbor): boolean => isInteger(token, 2) && Number(token?.text) <= 24;
  const isRange = isHour(from) && mark.text === '-' && areAdjacent(from, mark) && isHour(to);
  if (!isRange || !WEEKDAYS.has(previous?.text ?? '') || next) return null;
  const value = createValue(ZERO, UNIT_BY_SYMBOL.h);
  return { kind: 'amount', value, tokenCount: 3, errorCause: 'ambiguousTimeRange' };
}

/** 2〜3個, 2、3滴, 10-15 min, 大さじ1〜2, seats 5-8, won 7-4 today. */
function joinRange([low, mark, high, next]: Token[], previous: Neighbor): Join | null {
  if (!low.value || !high?.value) return null;
  const isHyphenated =
    mark.text === '-' && isInteger(low) && areAdjacent(low, mark) && areAdjacent(mark, high);
  const isListed = mark.text === '、' && isInteger(low, 1) && high.kind === 'count';
  if (mark.text !== '~' && !isHyphenated && !isListed) return null;

  const isAscending = low.value.amount.lessThan(high.value.amount);
  const endsLabel =
    previous?.kind === 'word' && next?.syntaxRole !== 'infix' && next?.kind !== 'equals';
  const isRange =
    (isAscending && isHyphenated && isInteger(low, 1) && isInteger(high, 2) && endsLabel) ||
    (isAscending && (high.kind === 'count' || isQuantity(high))) ||
    (isInteger(high, 2) &&
      ((isQuantity(low) && areAdjacent(low, mark)) ||
        (isInteger(low, isAscending ? 2 : 1) && next?.kind === 'word')));
  return isRange ? { kind: 'literal', value: null, tokenCount: 3 } : null;
}

/** 100円単位で切り上げ, 切り上げ 100円単位, round up to the nearest 5. */
function joinRoundingStep(tokens: Token[]): Join | null {
  const hasStepWord =
    tokens[1].kind === 'step' ||
    tokens[2]?.kind === 'step' ||
    (tokens[1].text === 'で' && ROUND_YEN.test(tokens[0].text));
  if (!hasStepWord) return null;
  const tokenCount = tokens[2]?.kind === 'word' ? 4 : 3;
  const phrase = tokens.slice(0, tokenCount);
  const rounding = [phrase[0], phrase[tokenCount - 1]].find(isRounding);
  const step = phrase.find(isPrice);
  return rounding && step ? { kind: rounding.kind, value: step.value, tokenCount } : null;
}

const MAX_JOINED_TOKEN_COUNT = 4;

/** Replaces each sequence of tokens that spells one amount or one phrase with a single token. */
export function joinAmounts(line: LineContext, tokens: Token[]): void {
  for (let index = 0; index < tokens.length - 1; index++) {
    if (!tokens[index].value && !isRounding(tokens[index])) continue;
    const lookaheadTokens = tokens.slice(index, index + MAX_JOINED_TOKEN_COUNT);
    const join =
      joinQuantities(lookaheadTokens) ??
      joinMixedNumber(lookaheadTokens) ??
      joinBareHours(lookaheadTokens, tokens[index - 1]) ??
      joinRange(lookaheadTokens, tokens[index - 1]) ??
      joinRoundingStep(lookaheadTokens);
    if (!join) continue;
    const parts = lookaheadTokens.slice(0, join.tokenCount);
    const token = createToken(join.kind, line.text, parts[0].start, parts[parts.length - 1].end);
    token.value = join.value;
    token.errorCause = parts.find((part) => part.errorCause)?.errorCause ?? join.errorCause ?? null;
    tokens.splice(index, parts.length, token);
  }
}
