import { LineError } from '../errors';
import type { NormalizedLine } from '../normalize';
import type { Token } from '../tokenize/token';
import type { Span } from '../types';
import { isSecondItem } from './isSecondItem';
import { isMonthAndDay } from './markDates';
import { hasWordBefore, type Run, splitRuns } from './splitRuns';
import {
  areTouching,
  hasCents,
  isInteger,
  isMoney,
  isPercent,
  isQuantity,
  joinTokenTexts,
} from './tokenQueries';

const RANK = { detail: 0, quantity: 1, plain: 2, money: 3 };

const FRACTION = /^[1-7]\/[2-8](?!\d)|^\d{1,2}\/(?:16|32)(?!\d)/;
const NUMBER_SEPARATORS = new Set(',、.。');
const DIGIT_GROUP = /^\d{3}(?!\d)/;

const MIN_PRODUCT_CODE_LENGTH = 8;

export function getRunSpan(tokens: Token[]): Span {
  return { start: tokens[0].start, end: tokens[tokens.length - 1].end };
}

function isLabelPercent(run: Run, nextRun: Run): boolean {
  return run.tokens.every(isPercent) && (hasWordBefore(run) || hasWordBefore(nextRun));
}

/** On a receipt, integers before a price with cents are a count or a code: 2 Latte 9.00. */
function precedesReceiptPrice(run: Run, nextRun: Run): boolean {
  const hasOnlyIntegers = run.tokens.every(
    (token) => isInteger(token) || token.text === '/' || token.text === 'x',
  );
  const isOwnItem = hasWordBefore(run) && hasWordBefore(nextRun);
  return hasOnlyIntegers && !isOwnItem && hasCents(nextRun.tokens[0]);
}

/** A run that describes the item when the line has another: a date, a code, 2% milk, 2人+1人. */
function isDetail(run: Run, nextRun: Run | undefined): boolean {
  const { tokens } = run;
  const operands = tokens.filter((token) => token.position === 'operand');
  return (
    isMonthAndDay(tokens) ||
    operands.every((token) => token.kind === 'count') ||
    tokens.every((token) => isInteger(token) && token.text.length >= MIN_PRODUCT_CODE_LENGTH) ||
    (nextRun !== undefined && (isLabelPercent(run, nextRun) || precedesReceiptPrice(run, nextRun)))
  );
}

function rankRun(run: Run, index: number, runs: Run[]): number {
  if (run.tokens.some(isMoney)) return RANK.money;
  if (run.tokens.some(isQuantity)) return RANK.quantity;
  return isDetail(run, runs[index + 1]) ? RANK.detail : RANK.plain;
}

/** Rejects neighbours that read as one number or one product, whatever their rank. */
function checkNeighbors(left: Run, right: Run): void {
  if (isMonthAndDay(left.tokens)) return;
  const last = left.tokens[left.tokens.length - 1];
  const [first] = right.tokens;
  const spans = [getRunSpan(left.tokens), getRunSpan(right.tokens)];
  const gap = { start: last.end, end: first.start };
  const separator = joinTokenTexts(right.textBefore);
  if (separator === '' && isInteger(last, 2) && FRACTION.test(joinTokenTexts(right.tokens))) {
    throw new LineError('mixedFraction', spans, { fix: { ...gap, replacement: ' and ' } });
  }
  const isBracketed =
    last.kind === 'close' ||
    (!isQuantity(last) &&
      (first.position === 'prefix' || (first.kind === 'name' && isInteger(last))));
  if (separator === '' && isBracketed) {
    throw new LineError('missingOperator', spans, { fix: { ...gap, replacement: ' × ' } });
  }
  const isSplitNumber =
    areTouching(last, first) ||
    separator === '~' ||
    (NUMBER_SEPARATORS.has(separator) &&
      (DIGIT_GROUP.test(first.text) || gap.end - gap.start === 1)) ||
    /^0\d/.test(first.text);
  if (isSplitNumber && (isInteger(last) || (isQuantity(last) && isInteger(first, 2)))) {
    throw new LineError('multipleAmounts', spans);
  }
}

/** Returns the run with a currency mark, else the plain number, else the quantity. */
export function selectRun(line: NormalizedLine, tokens: Token[]): Token[] {
  const runs = splitRuns(tokens);
  if (runs.length <= 1) return runs[0]?.tokens ?? [];
  runs.slice(1).forEach((run, index) => checkNeighbors(runs[index], run));

  const ranks = runs.map(rankRun);
  const bestRank = Math.max(...ranks);
  const selected = runs[ranks.indexOf(bestRank)];
  const rivals = runs.filter(
    (run, index) =>
      ranks[index] === bestRank ||
      (ranks[index] === RANK.plain && isSecondItem(line, run, runs[index + 1], selected)),
  );
  if (rivals.length === 1) return selected.tokens;
  throw new LineError(
    'multipleAmounts',
    rivals.slice(0, 2).map((run) => getRunSpan(run.tokens)),
  );
}
