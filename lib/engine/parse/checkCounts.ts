import { LineError } from '../errors';
import { isMoney, type Neighbor } from '../select/tokenQueries';
import type { Token } from '../tokenize/token';
import { matchSpelling } from '../vocabulary/spellingTable';
import { CALENDAR_PERIODS } from '../vocabulary/suffixes';

const NUMBER_OR_RATE_MARK = /^(?:[\d./ ]|per |an? )+/;

function isTermBoundary(token: Neighbor): boolean {
  return !token || token.kind === 'plus' || token.kind === 'minus';
}

/** 900円 + ドリンク1杯 is not 901. */
function checkCountTerms(run: Token[]): void {
  const countTerm = run.find(
    ({ kind, value }, index) =>
      kind === 'count' &&
      !value?.isPercent &&
      !value?.currency &&
      isTermBoundary(run[index - 1]) &&
      isTermBoundary(run[index + 1]),
  );
  if (countTerm && run.some(isMoney)) throw new LineError('countInSum', [countTerm]);
}

function getPeriod(token: Token): string | undefined {
  const unit = token.unit ?? token.value?.unit;
  if (unit) return unit.dimension === 'time' ? unit.dimension : undefined;
  return matchSpelling(CALENDAR_PERIODS, token.text.replace(NUMBER_OR_RATE_MARK, ''), 0)?.meaning;
}

/** $50/month × 2 years is not 100. */
function checkPeriods(rate: Token, duration: Token): void {
  const periods = [getPeriod(rate), getPeriod(duration)];
  if (periods.every(Boolean) && periods[0] !== periods[1]) {
    throw new LineError('periodMismatch', [rate, duration]);
  }
}

/** Rejects arithmetic in which skipping a counter gives a wrong number. */
export function checkCounts(run: Token[]): void {
  checkCountTerms(run);
  if (run.length === 4 && run[1].kind === 'per' && run[2].kind === 'times') {
    checkPeriods(run[1], run[3]);
  }
}
