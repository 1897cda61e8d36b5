import { LineError } from '../errors';
import { isMonthAndDay } from '../mark/markDates';
import type { Token } from '../tokenize/token';
import {
  areAdjacent,
  getSpan,
  hasLeadingZero,
  isInteger,
  isQuantity,
  joinTokenTexts,
} from '../tokenize/tokenQueries';

import type { Run } from './splitRuns';

const FRACTION = /^[1-7]\/[2-8](?!\d)|^\d{1,2}\/(?:16|32)(?!\d)/;
const NUMBER_SEPARATORS = new Set(',、.。');
const DIGIT_GROUP = /^\d{3}(?!\d)/;
const MULTIPLIER_ENDING = /[千万億兆]$/;
const SMALL_INTEGER_ENDING = /(?:^|[^\d.,$€£¥])\d{1,2}$/;

/** 2(3+4), (1+2)3, 2a. */
function isImplicitProduct(leftTokens: Token[], first: Token): boolean {
  const last = leftTokens[leftTokens.length - 1];
  if (last.kind === 'close') return true;
  return first.syntaxRole === 'prefix'
    ? !isQuantity(last)
    : first.kind === 'name' && leftTokens.length === 1 && isInteger(last);
}

/** 1、200円, 1 000円, 3万 5000円, 5 ft 10, 4時間30, 1000〜2000円. */
function isOneNumber(last: Token, separator: string, first: Token): boolean {
  if (
    separator === '' &&
    (MULTIPLIER_ENDING.test(last.text) ||
      (last.value?.unit?.symbol === 'ft' && isInteger(first, 2)))
  ) {
    return true;
  }
  if (!isInteger(last) && !(isQuantity(last) && isInteger(first, 2))) return false;
  if (NUMBER_SEPARATORS.has(separator)) {
    return DIGIT_GROUP.test(first.text) || first.start === last.end + 1;
  }
  return separator === '~' || areAdjacent(last, first) || hasLeadingZero(first);
}

/** Rejects two runs that read as one number or one product, whatever their rank. */
export function checkAdjacentRuns(left: Run, right: Run): void {
  if (isMonthAndDay(left.tokens)) return;
  const last = left.tokens[left.tokens.length - 1];
  const first = right.tokens[0];
  const separator = joinTokenTexts(right.textBefore);
  const spans = [getSpan(left.tokens), getSpan(right.tokens)];
  const gap = { start: last.end, end: first.start };

  if (
    separator === '' &&
    SMALL_INTEGER_ENDING.test(last.text) &&
    FRACTION.test(joinTokenTexts(right.tokens))
  ) {
    throw new LineError('mixedFraction', spans, { fix: { ...gap, replacement: ' and ' } });
  }
  if (separator === '' && isImplicitProduct(left.tokens, first)) {
    throw new LineError('missingOperator', spans, { fix: { ...gap, replacement: ' × ' } });
  }
  if (isOneNumber(last, separator, first)) throw new LineError('multipleAmounts', spans);
}
