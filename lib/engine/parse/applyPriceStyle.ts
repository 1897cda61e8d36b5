import { LineError } from '../errors';
import { areAdjacent } from '../tokenize/tokenQueries';

import type { Expression } from './expression';
import {
  type Action,
  createConditional,
  type MarkedLine,
  type PriceStyle,
  requireValues,
} from './statement';

/** Counts are not added to prices. They describe the note if they have no label and no item above. */
function excludeCounts(
  item: Action & { expression: Expression },
  { tokens, run }: MarkedLine,
): Action {
  const unsummed: Action = { type: 'total', expression: item.expression };
  const previous = tokens[tokens.indexOf(run[0]) - 1];
  const hasLabel = previous !== undefined && !areAdjacent(previous, run[0]);
  const isSum = run.every((token) => token.text !== '/');
  if (!isSum) return createConditional('hasMarkedPrices', null, item);
  return createConditional(
    'hasMarkedPrices',
    hasLabel ? unsummed : requireValues(unsummed, null),
    item,
  );
}

/**
 * Restricts `item` in a note that marks its amounts. There a bare number fails if it is in a
 * sentence, or in a phrase above the first item, where a note describes itself.
 */
export function applyPriceStyle(item: Action, style: PriceStyle | null, line: MarkedLine): Action {
  if (item.type !== 'value' || style === null || style === 'marked' || style === 'plain') {
    return item;
  }
  if (style === 'counts') return excludeCounts(item, line);
  const checkedItem = createConditional(
    'hasMarkedPrices',
    { type: 'error', error: new LineError('unmarkedNumber') },
    item,
  );
  return style === 'inPhrase' ? requireValues(item, checkedItem) : checkedItem;
}
