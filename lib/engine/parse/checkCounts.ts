import { LineError } from '../errors';
import { isMoney } from '../select/tokenQueries';
import type { Token } from '../tokenize/token';
import { matchSpelling } from '../vocabulary/spellingTable';
import { CALENDAR_PERIODS } from '../vocabulary/suffixes';

function isTermBoundary(token: Token | undefined): boolean {
  return !token || token.kind === 'plus' || token.kind === 'minus';
}

function getPeriod(token: Token): string | undefined {
  const unit = token.unit ?? token.value?.unit;
  if (unit) return unit.dimension === 'time' ? unit.dimension : undefined;
  return matchSpelling(CALENDAR_PERIODS, token.text.replace(/^(?:[\d./ ]|per |an? )+/, ''), 0)
    ?.meaning;
}

/** Rejects arithmetic in which skipping a counter gives a wrong number. */
export function checkCounts(tokens: Token[]): void {
  // 900円 + ドリンク1杯 is not 901.
  const countTerm = tokens.find(
    ({ kind, value }, index) =>
      kind === 'count' &&
      !value?.isPercent &&
      !value?.currency &&
      isTermBoundary(tokens[index - 1]) &&
      isTermBoundary(tokens[index + 1]),
  );
  if (countTerm && tokens.some(isMoney)) throw new LineError('countInSum', [countTerm]);

  // $50/month × 2 years is not 100.
  const [, rate, operator, duration] = tokens;
  if (tokens.length !== 4 || rate.kind !== 'per' || operator.kind !== 'times') return;
  const periods = [getPeriod(rate), getPeriod(duration)];
  if (periods.every(Boolean) && periods[0] !== periods[1]) {
    throw new LineError('periodMismatch', [rate, duration]);
  }
}
