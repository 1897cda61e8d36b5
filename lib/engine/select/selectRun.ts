import { LineError } from '../errors';
import type { NormalizedLine } from '../normalize';
import type { Token } from '../tokenize/token';
import { getSpan } from '../tokenize/tokenQueries';

import { checkAdjacentRuns } from './checkAdjacentRuns';
import { endsInLineAmount } from './endsInLineAmount';
import { isSecondItem } from './isSecondItem';
import { RANK, rankRun } from './rankRun';
import { splitRuns } from './splitRuns';

/** Returns the run with a currency mark, else the plain number, else the quantity. */
export function selectRun(line: NormalizedLine, tokens: Token[]): Token[] {
  const runs = splitRuns(tokens);
  if (runs.length <= 1) return runs[0]?.tokens ?? [];
  if (endsInLineAmount(tokens, runs)) return runs[runs.length - 1].tokens;
  runs.slice(1).forEach((run, index) => checkAdjacentRuns(runs[index], run));

  const ranks = runs.map((run, index) => rankRun(line, run, runs[index + 1]));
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
