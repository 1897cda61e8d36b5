import { requireLineError } from '../errors';
import { isPureArithmetic } from '../mark/isPureArithmetic';
import { markAssignedText, markText } from '../mark/markText';
import { sliceSource } from '../normalize';
import { selectRun } from '../select/selectRun';
import {
  findAssignment,
  findCommentStart,
  findContentStart,
  isHeading,
} from '../tokenize/lineStructure';
import type { LineContext, TokenKind } from '../tokenize/token';
import { tokenizeLine } from '../tokenize/tokenizeLine';
import { getSpan } from '../tokenize/tokenQueries';
import type { Span } from '../types';
import { SUM_KIND_BY_WORD } from '../vocabulary/keywords';

import { applyPriceStyle } from './applyPriceStyle';
import { checkCounts } from './checkCounts';
import { getPriceStyle } from './getPriceStyle';
import { parseAction } from './parseAction';
import { EMPTY_LABEL, readLabel } from './readLabel';
import type { Action, MarkedLine, Statement } from './statement';

export type ParsedLine = {
  statement: Statement;
  marked: MarkedLine;
  /** The line without its list marker and comment. */
  content: Span;
};

const CLOSED_RANGES = new Map<TokenKind | undefined, Statement['closes']>([
  ['total', 'section'],
  ['grandTotal', 'section'],
  ['subtotal', 'subtotal'],
]);

function findClosedRange({ tokens, sumLabel, assignment }: MarkedLine): Statement['closes'] {
  // The tokens are searched, and not the run, so that a line with a syntax error closes its range too.
  const kind =
    sumLabel?.kind ??
    SUM_KIND_BY_WORD.get(assignment?.name ?? '') ??
    tokens.find((token) => CLOSED_RANGES.has(token.kind))?.kind;
  return CLOSED_RANGES.get(kind) ?? null;
}

function isItem(action: Action | null): boolean {
  return (action?.type === 'conditional' ? action.fallback : action)?.type === 'value';
}

function createStatement(
  line: LineContext,
  marked: MarkedLine,
  action: Action | null,
  content: Span,
): Statement {
  const { run, label, sumLabel, assignment } = marked;
  const expressionSpan = run.length > 0 ? getSpan(run) : (sumLabel?.token ?? content);
  const labelName = label.name === '' || SUM_KIND_BY_WORD.has(label.name) ? null : label.name;
  const labelKind = label.isDashed ? 'dashedLabel' : 'label';
  const priceStyle = isItem(action) && label !== EMPTY_LABEL ? getPriceStyle(marked) : null;
  return {
    action: action && applyPriceStyle(action, priceStyle, marked),
    priceStyle,
    label: assignment ? sliceSource(line, assignment.start, assignment.end) : label.text,
    expressionText: sliceSource(line, expressionSpan.start, expressionSpan.end).trim(),
    expressionSpan,
    name: assignment ? assignment.name : labelName,
    bindingKind: assignment ? 'variable' : labelKind,
    closes: findClosedRange(marked),
  };
}

/** Runs the stages that need no values: tokenize, mark text, select the expression and parse it. */
export function parseLine(wholeLine: LineContext): ParsedLine {
  const { text } = wholeLine;
  const content = {
    start: findContentStart(text),
    end: isHeading(text) ? 0 : findCommentStart(text),
  };
  const line =
    content.end < text.length ? { ...wholeLine, text: text.slice(0, content.end) } : wholeLine;
  const assignment = findAssignment(line.text, content.start);
  const tokens = tokenizeLine(line, assignment?.valueStart ?? content.start);
  const marked: MarkedLine = { tokens, run: [], label: EMPTY_LABEL, sumLabel: null, assignment };

  let action: Action | null;
  try {
    if (isPureArithmetic(tokens)) {
      marked.run = tokens;
    } else {
      if (assignment) markAssignedText(line, tokens);
      else marked.sumLabel = markText(line, tokens);
      marked.run = selectRun(line, tokens);
      marked.label = readLabel(line, tokens, marked.run);
      checkCounts(marked);
    }
    action = parseAction(marked);
  } catch (error) {
    action = { type: 'error', error: requireLineError(error) };
  }
  return { statement: createStatement(line, marked, action, content), marked, content };
}
