import type { Binding } from '../evaluate/scope';
import type { Segment } from '../evaluate/segment';
import type { Statement } from '../parse/statement';
import type { LineResult } from '../types';
import type { Value } from '../values/value';

/** A name that a line looked up, and what it found. */
export type Dependency = { name: string; binding: Binding | undefined };

/** The result of one line, with all that the next evaluation needs to decide whether it holds. */
export type LineRecord = {
  result: LineResult;
  statement: Statement;
  value: Value | null;
  /** What `statement.name` refers to below this line. */
  binding: Binding | null;
  isFirstLine: boolean;
  dependencies: Dependency[];
  readsAccumulator: boolean;
  segment: Segment | null;
};
