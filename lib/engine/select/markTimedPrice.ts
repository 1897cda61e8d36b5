import type { Token } from '../tokenize/token';
import { UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';

import { hasCents, isPrice } from './tokenQueries';

/** A smaller factor may count the periods instead: 20 × 8h is 160 h. */
const MIN_PRICE_BY_UNIT: Record<string, number | undefined> = { h: 100, day: 10, week: 10 };

/** In "Rent 148 × 13 weeks" and "時給 1200 × 8時間" the labelled number is money without its mark. */
export function markTimedPrice(tokens: Token[]): void {
  const index = tokens.findIndex((token) => token.kind === 'times');
  if (index < 2) return;
  const [label, price, , duration] = tokens.slice(index - 2, index + 2);
  const minPrice = MIN_PRICE_BY_UNIT[duration?.value?.unit?.symbol ?? ''];
  if (label.position !== 'text' || !isPrice(price) || !price.value || minPrice === undefined) {
    return;
  }
  const isConverted = tokens.some((token) => token.kind === 'conversion');
  if (!isConverted && (price.value.amount.gte(minPrice) || hasCents(price))) {
    price.value.currency ??= UNSPECIFIED_CURRENCY;
  }
}
