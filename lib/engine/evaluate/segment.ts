import type { Value } from '../values/value';

import { type SumGroups, updateGroups } from './sumGroups';

/** The value lines between two lines that read a sum. */
export type Segment = { values: Value[]; sumGroups: SumGroups };

/**
 * Sums `values`. An unchanged line keeps its Value object, so with the same segment of the
 * previous evaluation only the changed lines are subtracted and added.
 */
export function createSegment(values: Value[], previous: Segment | null): Segment {
  const previousValues = previous?.values ?? [];
  let end = values.length;
  let previousEnd = previousValues.length;
  while (end > 0 && values[end - 1] === previousValues[previousEnd - 1]) {
    end--;
    previousEnd--;
  }

  const addedValues: Value[] = [];
  const removedValues: Value[] = [];
  for (let index = 0; index < end || index < previousEnd; index++) {
    if (index < end && index < previousEnd && values[index] === previousValues[index]) continue;
    if (index < end) addedValues.push(values[index]);
    if (index < previousEnd) removedValues.push(previousValues[index]);
  }

  const isUpdateCheaper = previous && addedValues.length + removedValues.length < values.length;
  const sumGroups = isUpdateCheaper
    ? updateGroups(previous.sumGroups, addedValues, removedValues)
    : updateGroups([], values, []);
  return { values, sumGroups };
}
