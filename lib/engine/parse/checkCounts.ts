import { LineError } from '../errors';
import { isMoney, isQuantity, type Neighbor } from '../select/tokenQueries';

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

  // 100gあたり198円 × 350g is not 69,300.
  const basis = run.some(isQuantity) && tokens.find((token) => PRICE_BASIS.test(token.text));
  if (basis) throw new LineError('priceBasisInLabel', [basis]);
}
