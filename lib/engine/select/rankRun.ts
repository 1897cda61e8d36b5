import { isMonthAndDay } from '../mark/markDates';
import { isUpperCaseAt, type NormalizedLine } from '../normalize';
import {
  areAdjacent,
  endsInCents,
  isEnglishWord,
  isInteger,
  isMoney,
  isPercent,
  isPrice,
  isQuantity,
  joinTokenTexts,
} from '../tokenize/tokenQueries';

import { hasWordBefore, type Run } from './splitRuns';

export const RANK = { detail: 0, quantity: 1, plain: 2, money: 3 };

const MIN_PRODUCT_CODE_LENGTH = 8;

/** Photo 8x10 12.99, ビス 4×30 420. The 150×2 of "パン 150×2 350" is a price and a count. */
function isSizeBeforePrice({ tokens }: Run, nextRun: Run): boolean {
  const text = joinTokenTexts(tokens);
  if (/^\d+(?:x\d+)+$/.test(text)) return true;
  return /^\d\d?×\d+$/.test(text) && !hasWordBefore(nextRun) && isPrice(nextRun.tokens[0]);
}

function isLabelPercent(run: Run, nextRun: Run): boolean {
  return run.tokens.every(isPercent) && (hasWordBefore(run) || hasWordBefore(nextRun));
}

function hasLongLabel(run: Run): boolean {
  return run.textBefore.filter(isEnglishWord).length > 1;
}

/** The 3 of "DOT 3 fluid flush 89.99". */
function isGrade(line: NormalizedLine, { textBefore }: Run, nextRun: Run): boolean {
  return isUpperCaseAt(line, textBefore[textBefore.length - 1].end - 1) && hasLongLabel(nextRun);
}

/** On a receipt, integers before a price with cents are a count or a code: 2 Latte 9.00. */
function precedesReceiptPrice(line: NormalizedLine, run: Run, nextRun: Run): boolean {
  const hasOnlyIntegers = run.tokens.every((token) => isInteger(token) || token.text === '/');
  const isOwnItem = hasWordBefore(run) && hasWordBefore(nextRun) && !isGrade(line, run, nextRun);
  return hasOnlyIntegers && !isOwnItem && endsInCents(nextRun.tokens[0]);
}

/** The first numbers of "2 pad thai 31", "長3 9800" and "529 plan: 50" belong to the label. */
function isLabelNumber(run: Run, nextRun: Run): boolean {
  const { tokens, textBefore } = run;
  if (tokens.length > 1) return false;
  if (hasWordBefore(run)) {
    return isInteger(tokens[0], 1) && areAdjacent(textBefore.at(-1), tokens[0]);
  }
  const precedesColon = hasWordBefore(nextRun) && nextRun.textBefore.at(-1)?.text === ':';
  return precedesColon ? isInteger(tokens[0]) : isInteger(tokens[0], 2) && hasLongLabel(nextRun);
}

/** A run that describes the item when the line has another: a date, a code, 2% milk, 2人+1人. */
function isDetail(line: NormalizedLine, run: Run, nextRun: Run | undefined): boolean {
  const { tokens } = run;
  const operands = tokens.filter((token) => token.syntaxRole === 'operand');
  return (
    isMonthAndDay(tokens) ||
    operands.every((token) => token.kind === 'count') ||
    tokens.every((token) => isInteger(token) && token.text.length >= MIN_PRODUCT_CODE_LENGTH) ||
    (nextRun !== undefined &&
      (isSizeBeforePrice(run, nextRun) ||
        isLabelNumber(run, nextRun) ||
        isLabelPercent(run, nextRun) ||
        precedesReceiptPrice(line, run, nextRun)))
  );
}

/** 単価×38㎡. Hours do not count, since another duration on the line may be their break. */
function isPricedByName({ tokens }: Run): boolean {
  return (
    tokens.some(({ kind }) => kind === 'name') &&
    tokens.every(({ value }) => value?.unit?.dimension !== 'time')
  );
}

export function rankRun(line: NormalizedLine, run: Run, nextRun: Run | undefined): number {
  if (run.tokens.some(isMoney)) return RANK.money;
  if (run.tokens.some(isQuantity)) return isPricedByName(run) ? RANK.plain : RANK.quantity;
  return isDetail(line, run, nextRun) ? RANK.detail : RANK.plain;
}
