import { LineError } from '../errors';
import { getNeighbors, isMoney, isQuantity, type Neighbor } from '../tokenize/tokenQueries';

import type { MarkedLine } from './statement';

const PRICE_BASIS = /^\d\d+[a-z]+(?:あたり|当たり)/;

function isTermBoundary(token: Neighbor): boolean {
  return !token || token.kind === 'plus' || token.kind === 'minus';
}

/** Rejects arithmetic in which skipping a counter gives a wrong number. */
export function checkCounts({ tokens, run }: MarkedLine): void {
  if (!run.some(isMoney)) return;

  // 900円 + ドリンク1杯 is not 901.
  const countTerm = run.find(
    ({ kind, value }, index) =>
      kind === 'count' &&
      !value?.isPercent &&
      !value?.currency &&
      isTermBoundary(run[index - 1]) &&
      isTermBoundary(run[index + 1]),
  );
  if (countTerm) throw new LineError('countInSum', [countTerm]);

  // "3 limes $1.25 each" and "@500 6個" state a unit price, so that price is not the line's amount.
  const [price] = run;
  const { previous, next } = getNeighbors(tokens, tokens.indexOf(price));
  const isUnitPrice = run.length === 1 && (previous?.text === '@' || next?.text === 'each');
  const count =
    isUnitPrice &&
    tokens.find((token) => token.kind === 'literal' && token.value?.amount.greaterThan(1));
  if (count) throw new LineError('missingOperator', [count, price]);

  // 100gあたり198円 × 350g is not 69,300.
  const basis = run.some(isQuantity) && tokens.find((token) => PRICE_BASIS.test(token.text));
  if (basis) throw new LineError('priceBasisInLabel', [basis]);
}
