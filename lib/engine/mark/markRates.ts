import { LineError } from '../errors';
import type { Token } from '../tokenize/token';
import { endsInCents, getNeighbors, isMoney, isPrice, isQuantity } from '../tokenize/tokenQueries';
import { convertAmount } from '../values/arithmetic';
import { UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';
import { HOURLY_RATE_NAMES } from '../vocabulary/labels';
import { matchSpelling } from '../vocabulary/spellingTable';
import { PERIOD_COUNTERS, type Unit, UNIT_BY_SYMBOL } from '../vocabulary/units';

const NUMBER_OR_RATE_MARK = /^(?:[\d./ ]|per |an? )+/;
const SCALE_FACTOR = /\.(?:25|33|50|66|67|75)$|^[01]\.\d[^9]$/;

/** A smaller factor may count the periods instead: 20 × 8h is 160 h. */
const MIN_PRICE_BY_UNIT: Record<string, number | undefined> = { h: 100, day: 10, week: 10 };

/** After a duration, these repeat it over a year: 2 days × 12. */
const PERIODS_PER_YEAR = new Set(['10', '12', '24', '26', '48', '52', '365']);

function getPeriod(token: Token): Unit | undefined {
  const unit = token.unit ?? token.value?.unit;
  if (unit) return unit.dimension === 'time' ? unit : undefined;
  if (token.kind !== 'count' && token.kind !== 'per') return undefined;
  return matchSpelling(PERIOD_COUNTERS, token.text.replace(NUMBER_OR_RATE_MARK, ''), 0)?.meaning;
}

/** "Rent 148 × 13 weeks" and "Beef 1.5 lb × 4.99" have a price. "Flour 200 g × 1.25" has a scale factor. */
function isUnitPrice(number: Token, unit: Unit, isFirstFactor: boolean): boolean {
  const minPrice = MIN_PRICE_BY_UNIT[unit.symbol];
  if (endsInCents(number)) return minPrice !== undefined || !SCALE_FACTOR.test(number.text);
  return (
    minPrice !== undefined &&
    (isFirstFactor || !PERIODS_PER_YEAR.has(number.text)) &&
    Boolean(number.value?.amount.gte(minPrice))
  );
}

/** After a label, a price times a quantity is money even without its mark. 時給 makes it a rate per hour. */
function markLabelledPrice(tokens: Token[], timesIndex: number): void {
  const label = tokens[timesIndex - 2];
  const factors = [tokens[timesIndex - 1], tokens[timesIndex + 1]];
  const price = factors.find(isPrice);
  const unit = factors.find(isQuantity)?.value?.unit;
  if (label?.syntaxRole !== 'text' || !price?.value || !unit) return;
  const isHourly = HOURLY_RATE_NAMES.has(label.text);
  if (isHourly && unit === UNIT_BY_SYMBOL.min) price.value.rateUnit = UNIT_BY_SYMBOL.h;
  if (isHourly || isUnitPrice(price, unit, price === factors[0])) {
    price.value.currency ??= UNSPECIFIED_CURRENCY;
  }
}

/** Converts the 2 years of "$50/month × 2 years", since skipping its counter would give 100. */
function convertDuration(rate: Token, period: Unit, duration: Token): void {
  const unit = getPeriod(duration);
  if (!unit || !duration.value) return;
  if (unit.dimension !== period.dimension) throw new LineError('periodMismatch', [rate, duration]);
  if (!duration.value.unit) {
    duration.value.amount = convertAmount({ ...duration.value, unit }, period);
  }
}

function markDurations(tokens: Token[], rate: Token, period: Unit): void {
  const factors = tokens.filter((token, index) => {
    const { previous, next } = getNeighbors(tokens, index);
    return (
      token.syntaxRole === 'operand' &&
      next !== rate &&
      !isMoney(token) &&
      (previous?.kind === 'times' || next?.kind === 'times')
    );
  });
  const durations = factors.filter((token) => token.kind !== 'count' || getPeriod(token));
  if (durations.length === 1) {
    convertDuration(rate, period, durations[0]);
    return;
  }
  // In "$15/h × 40 × 2 weeks" the 40 is the hours, and the weeks only repeat them.
  for (const { value } of durations) {
    if (value?.unit?.dimension === period.dimension && value.unit.size.greaterThan(period.size)) {
      value.unit = null;
    }
  }
}

/** Relates a price per period to the durations that multiply it. */
export function markRates(tokens: Token[]): void {
  const timesIndex = tokens.findIndex((token) => token.kind === 'times');
  if (timesIndex < 1 || tokens.some((token) => token.kind === 'conversion')) return;
  markLabelledPrice(tokens, timesIndex);
  const rates = tokens.filter((token) => token.kind === 'per');
  const period = rates.length === 1 ? getPeriod(rates[0]) : undefined;
  if (period) markDurations(tokens, rates[0], period);
}
