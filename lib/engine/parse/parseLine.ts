import { requireLineError } from '../errors';
import { sliceSource } from '../normalize';
import { isPureArithmetic } from '../select/isPureArithmetic';
import { markText } from '../select/markText';
import { selectRun } from '../select/selectRun';
import { getSpan } from '../select/tokenQueries';
import {
  findAssignment,
  findCommentStart,
  findContentStart,
  isHeading,
} from '../tokenize/lineStructure';
import type { LineContext } from '../tokenize/token';
import { tokenizeLine } from '../tokenize/tokenizeLine';
import type { Span } from '../types';
import { SUM_WORDS } from '../vocabulary/keywords';

import { checkCounts } from './checkCounts';
import { parseAction } from './parseAction';
import { EMPTY_LABEL, readLabel } from './readLabel';
import type { Action, MarkedLine, Statement } from './statement';

export type ParsedLine = {
  statement: Statement;
  marked: MarkedLine;
  /** The line without its list marker and comment. */
  content: Span;
};

function findClosedRange({ tokens, run, sumLabel }: MarkedLine): Statement['closes'] {
  const kind = sumLabel?.kind ?? (run.length === 1 ? run[0].kind : null);
  if (kind === 'subtotal') return 'subtotal';
  if (sumLabel) return kind === 'average' ? null : 'section';
  return tokens.some((token) => token.kind === 'total' || token.kind === 'grandTotal')
    ? 'section'
    : null;
}

function createStatement(
  line: LineContext,
  marked: MarkedLine,
  action: Action | null,
  content: Span,
): Statement {
  const { run, label, sumLabel, assignment } = marked;
  const expressionSpan = run.length > 0 ? getSpan(run) : (sumLabel?.token ?? content);
  const labelName = label.name === '' || SUM_WORDS.has(label.name) ? null : label.name;
  const labelKind = label.isDashed ? 'dashedLabel' : 'label';
  return {
    action,
    label: assignment ? sliceSource(line, assignment.start, assignment.end) : label.text,
    expressionText: sliceSource(line, expressionSpan.start, expressionSpan.end).trim(),
    expressionSpan,
    name: assignment ? assignment.name : labelName,
    bindingKind: assignment ? 'variable' : labelKind,
    closes: findClosedRange(marked),
  };
}

/** Runs the stages that need no values: tokenize, mark text, select the expression and parse it. */
export function parseLine(line: LineContext): ParsedLine {
  const { text } = line;
  const content = {
    start: findContentStart(text),
    end: isHeading(text) ? 0 : findCommentStart(text),
  };
  const assignment = findAssignment(text, content.start);
  const tokens = tokenizeLine(line, assignment?.valueStart ?? content.start, content.end);
  const marked: MarkedLine = { tokens, run: [], label: EMPTY_LABEL, sumLabel: null, assignment };

  let action: Action | null;
  try {
    if (isPureArithmetic(tokens)) {
      marked.run = tokens;
    } else {
      marked.sumLabel = markText(line, tokens, assignment !== null);
      marked.run = selectRun(line, tokens);
      marked.label = readLabel(line, tokens, marked.run);
      checkCounts(marked.run);
    }
    action = parseAction(marked);
  } catch (error) {
    action = { type: 'error', error: requireLineError(error) };
  }
  return { statement: createStatement(line, marked, action, content), marked, content };
}
