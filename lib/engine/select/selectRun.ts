import { LineError } from '../errors';
import { isMonthAndDay } from '../mark/markDates';
import type { NormalizedLine } from '../normalize';
import type { Token } from '../tokenize/token';
import {
  getSpan,
  areAdjacent,
  endsInCents,
  isEnglishWord,
  isInteger,
  isMoney,
  isPercent,
  isQuantity,
  joinTokenTexts,
} from '../tokenize/tokenQueries';

import { checkAdjacentRuns } from './checkAdjacentRuns';
import { isSecondItem } from './isSecondItem';
import { hasWordBefore, type Run, splitRuns } from './splitRuns';

const RANK = { detail: 0, quantity: 1, plain: 2, money: 3 };

const MIN_PRODUCT_CODE_LENGTH = 8;

function isSize({ tokens }: Run): boolean {
  return /^\d+(?:x\d+)+$/.test(joinTokenTexts(tokens));
}

function isLabelPercent(run: Run, nextRun: Run): boolean {
  return run.tokens.every(isPercent) && (hasWordBefore(run) || hasWordBefore(nextRun));
}

/** On a receipt, integers before a price with cents are a count or a code: 2 Latte 9.00. */
function precedesReceiptPrice(run: Run, nextRun: Run): boolean {
  const hasOnlyIntegers = run.tokens.every((token) => isInteger(token) || token.text === '/');
  const isOwnItem = hasWordBefore(run) && hasWordBefore(nextRun);
  return hasOnlyIntegers && !isOwnItem && endsInCents(nextRun.tokens[0]);
}

/** The 2 of "2 pad thai 31" and the 3 of "長3 9800" belong to the label. */
function isLabelNumber(run: Run, nextRun: Run): boolean {
  const { tokens, textBefore } = run;
  if (tokens.length > 1) return false;
  if (hasWordBefore(run)) {
    return isInteger(tokens[0], 1) && areAdjacent(textBefore.at(-1), tokens[0]);
  }
  return isInteger(tokens[0], 2) && nextRun.textBefore.filter(isEnglishWord).length > 1;
}

/** A run that describes the item when the line has another: a date, a code, 2% milk, 2人+1人. */
function isDetail(run: Run, nextRun: Run | undefined): boolean {
  const { tokens } = run;
  const operands = tokens.filter((token) => token.syntaxRole === 'operand');
  return (
    isMonthAndDay(tokens) ||
    operands.every((token) => token.kind === 'count') ||
    tokens.every((token) => isInteger(token) && token.text.length >= MIN_PRODUCT_CODE_LENGTH) ||
    (nextRun !== undefined &&
      (isSize(run) ||
        isLabelNumber(run, nextRun) ||
        isLabelPercent(run, nextRun) ||
        precedesReceiptPrice(run, nextRun)))
  );
}

function rankRun(run: Run, index: number, runs: Run[]): number {
  if (run.tokens.some(isMoney)) return RANK.money;
  if (run.tokens.some(isQuantity)) return RANK.quantity;
  return isDetail(run, runs[index + 1]) ? RANK.detail : RANK.plain;
}

/** Returns the run with a currency mark, else the plain number, else the quantity. */
export function selectRun(line: NormalizedLine, tokens: Token[]): Token[] {
  const runs = splitRuns(tokens);
  if (runs.length <= 1) return runs[0]?.tokens ?? [];
  runs.slice(1).forEach((run, index) => checkAdjacentRuns(runs[index], run));

  const ranks = runs.map(rankRun);
  const bestRank = Math.max(...ranks);
  const selected = runs[ranks.indexOf(bestRank)];
  const conflictingRuns = runs.filter(
    (run, index) =>
      ranks[index] === bestRank ||
      (ranks[index] === RANK.plain && isSecondItem(line, run, runs[index + 1], selected)),
  );
  if (conflictingRuns.length === 1) return selected.tokens;
  throw new LineError(
    'multipleAmounts',
    conflictingRuns.slice(0, 2).map((run) => getSpan(run.tokens)),
  );
}
