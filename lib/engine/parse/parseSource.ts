import { LineError } from '../errors';
import { normalizeLine } from '../normalize';
import { findAssignment, findContentStart } from '../tokenize/lineStructure';
import type { LineContext } from '../tokenize/token';

import { parseLine } from './parseLine';
import type { Statement } from './statement';

export const MAX_LINE_LENGTH = 10_000;
/** Longer than any list marker and name together. */
const ASSIGNMENT_PREFIX_LENGTH = 200;

export function findAssignedName(source: string): string | null {
  if (!source.includes('=') && !source.includes('＝')) return null;
  const { text } = normalizeLine(source.slice(0, ASSIGNMENT_PREFIX_LENGTH));
  return findAssignment(text, findContentStart(text))?.name ?? null;
}

function createLineTooLongStatement(source: string): Statement {
  const error = new LineError('lineTooLong', [], {
    subjects: [MAX_LINE_LENGTH.toLocaleString('en-US')],
  });
  return {
    action: { type: 'error', error },
    label: '',
    expressionText: source,
    expressionSpan: { start: 0, end: source.length },
    name: findAssignedName(source),
    bindingKind: 'variable',
    priceStyle: null,
    closes: null,
  };
}

export function parseSource(
  source: string,
  isFirstLine: boolean,
  getBindingKind: LineContext['getBindingKind'],
): Statement {
  if (source.length > MAX_LINE_LENGTH) return createLineTooLongStatement(source);
  const { text, offsets } = normalizeLine(source);
  return parseLine({ source, text, offsets, isFirstLine, getBindingKind }).statement;
}
