import { isMonthAndDay } from '../mark/markDates';
import { isUpperCaseAt, type NormalizedLine } from '../normalize';
import {
  areAdjacent,
  endsInCents,
  isEnglishWord,
  isInteger,
  isMoney,
  isPercent,
  isQuantity,
  joinTokenTexts,
} from '../tokenize/tokenQueries';

import { hasWordBefore, type Run } from './splitRuns';

export const RANK = { detail: 0, quantity: 1, plain: 2, formula: 3, money: 4 };

const MIN_PRODUCT_CODE_LENGTH = 8;

/** Photo 8x10 12.99, ビス 4×30 420. Before a second label, 150×2 may be an item. */
function isSize({ tokens }: Run, nextRun: Run): boolean {
  const text = joinTokenTexts(tokens);
  return /^\d+(?:[x×]\d+)+$/.test(text) && (text.includes('x') || !hasWordBefore(nextRun));
}

function isLabelPercent(run: Run, nextRun: Run): boolean {
  return run.tokens.every(isPercent) && (hasWordBefore(run) || hasWordBefore(nextRun));
}

/** DOT 3, NBN 50. */
function followsAbbreviation(line: NormalizedLine, { textBefore }: Run): boolean {
  return isUpperCaseAt(line, textBefore[textBefore.length - 1].end - 1);
}

/** On a receipt, integers before a price with cents are a count or a code: 2 Latte 9.00. */
function precedesReceiptPrice(line: NormalizedLine, run: Run, nextRun: Run): boolean {
  const hasOnlyIntegers = run.tokens.every((token) => isInteger(token) || token.text === '/');
  const isOwnItem = hasWordBefore(run) && hasWordBefore(nextRun) && !followsAbbreviation(line, run);
  return hasOnlyIntegers && !isOwnItem && endsInCents(nextRun.tokens[0]);
}

/** The first numbers of "2 pad thai 31", "長3 9800" and "529 plan: 50" belong to the label. */
function isLabelNumber(run: Run, nextRun: Run): boolean {
  const { tokens, textBefore } = run;
  if (tokens.length > 1) return false;
  const precedesColon =
    hasWordBefore(nextRun) &&
    nextRun.textBefore.at(-1)?.text === ':' &&
    textBefore.at(-1)?.text !== ':';
  if (precedesColon) return isInteger(tokens[0]);
  if (hasWordBefore(run)) {
    return isInteger(tokens[0], 1) && areAdjacent(textBefore.at(-1), tokens[0]);
  }
  return isInteger(tokens[0], 2) && nextRun.textBefore.filter(isEnglishWord).length > 1;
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
      (isSize(run, nextRun) ||
        isLabelNumber(run, nextRun) ||
        isLabelPercent(run, nextRun) ||
        precedesReceiptPrice(line, run, nextRun)))
  );
}

export function rankRun(line: NormalizedLine, run: Run, nextRun: Run | undefined): number {
  if (run.tokens.some(isMoney)) return RANK.money;
  if (run.tokens.some((token) => token.kind === 'name')) return RANK.formula;
  if (run.tokens.some(isQuantity)) return RANK.quantity;
  return isDetail(line, run, nextRun) ? RANK.detail : RANK.plain;
}
