import { LineError } from '../errors';
import type { Token } from '../tokenize/token';
import type { Span } from '../types';
import { QUALIFIER_WORDS } from '../vocabulary/labels';
import { MONTH_AND_DAY } from './markDates';
import type { Run } from './splitRuns';
import {
  areTouching,
  isInteger,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  joinTokenTexts,
} from './tokenQueries';

const RANK = { detail: 0, quantity: 1, plain: 2, money: 3 };

const FRACTION = /^[1-7]\/[2-8](?!\d)|^\d{1,2}\/(?:16|32)(?!\d)/;
const PRICE_WITH_CENTS = /\.\d\d$/;
const MIN_PRODUCT_CODE_LENGTH = 8;

export function getRunSpan(tokens: Token[]): Span {
  return { start: tokens[0].start, end: tokens[tokens.length - 1].end };
}

function hasWordBefore(run: Run): boolean {
  return run.textBefore.some((token) => token.kind === 'word');
}

/** A run that describes the item when the line has another: a date, a code, 2% milk, 2人+1人. */
function isDetail({ tokens, textBefore }: Run, nextRun: Run | undefined): boolean {
  const [first] = tokens;
  if (tokens.length === 3 && MONTH_AND_DAY.test(joinTokenTexts(tokens))) return true;
  if (tokens.length > 1)
    return tokens.every((token) => token.position !== 'operand' || token.kind === 'count');
  if (isInteger(first) && first.text.length >= MIN_PRODUCT_CODE_LENGTH) return true;
  if (!nextRun) return false;
  // A receipt puts the item count first: 2 Latte 9.00.
  const isItemCount = isInteger(first) && textBefore.length === 0 && hasWordBefore(nextRun);
  return isPercent(first) || (isItemCount && PRICE_WITH_CENTS.test(nextRun.tokens[0].text));
}

function rankRun(run: Run, index: number, runs: Run[]): number {
  if (run.tokens.some(isMoney)) return RANK.money;
  if (run.tokens.some(isQuantity)) return RANK.quantity;
  return isDetail(run, runs[index + 1]) ? RANK.detail : RANK.plain;
}

/** Whether `run` is an item of its own, like パン 150 beside 牛乳 200円. */
function isLabelledAmount(run: Run): boolean {
  const lastWord = run.textBefore[run.textBefore.length - 1];
  const hasAmount = run.tokens.some(isPrice) || run.tokens.every(isPercent);
  return hasAmount && hasWordBefore(run) && !QUALIFIER_WORDS.has(lastWord.text);
}

/** Rejects neighbours that read as one number or one product, whatever their rank. */
function checkNeighbors(left: Run, right: Run): void {
  const last = left.tokens[left.tokens.length - 1];
  const [first] = right.tokens;
  const spans = [getRunSpan(left.tokens), getRunSpan(right.tokens)];
  const gap = { start: last.end, end: first.start };
  const separator = joinTokenTexts(right.textBefore);
  if (
    separator === '' &&
    isInteger(last, 2) &&
    left.tokens.length !== 3 &&
    FRACTION.test(joinTokenTexts(right.tokens))
  ) {
    throw new LineError('mixedFraction', spans, { fix: { ...gap, replacement: ' and ' } });
  }
  const isBracketed = last.kind === 'close' || first.position === 'prefix' || first.kind === 'name';
  if (separator === '' && isBracketed) {
    throw new LineError('missingOperator', spans, { fix: { ...gap, replacement: ' × ' } });
  }
  const isSplitNumber =
    areTouching(last, first) ||
    [',', '、', '~', '.', '。'].includes(separator) ||
    /^0\d/.test(first.text);
  if (
    isSplitNumber &&
    (isInteger(last) || (isQuantity(last) && isInteger(first, 2))) &&
    left.tokens.length !== 3
  ) {
    throw new LineError('multipleAmounts', spans);
  }
}

/** Returns the run with a currency mark, else the plain number, else the quantity. */
export function selectRun(runs: Run[]): Run {
  if (runs.length === 1) return runs[0];
  runs.slice(1).forEach((run, index) => checkNeighbors(runs[index], run));

  const ranks = runs.map(rankRun);
  const bestRank = Math.max(...ranks);
  const selected = runs[ranks.indexOf(bestRank)];
  const rivals = runs.filter((run, index) => {
    const isSecondItem =
      ranks[index] === RANK.plain && isLabelledAmount(run) && hasWordBefore(selected);
    return ranks[index] === bestRank || isSecondItem;
  });
  if (rivals.length === 1) return selected;
  throw new LineError(
    'multipleAmounts',
    rivals.slice(0, 2).map((run) => getRunSpan(run.tokens)),
  );
}
