import { LineError, requireLineError } from '../errors';
import { sliceSource } from '../normalize';
import type { SumLabel } from '../select/extractSumLabel';
import { markText, selectExpression } from '../select/selectExpression';
import { getRunSpan } from '../select/selectRun';
import {
  type Assignment,
  findAssignment,
  findCommentStart,
  findContentStart,
  isHeading,
} from '../tokenize/lineStructure';
import type { LineContext, Token } from '../tokenize/token';
import { tokenizeLine } from '../tokenize/tokenizeLine';
import type { Span } from '../types';
import { SUM_WORDS } from '../vocabulary/keywords';
import { parseAction } from './parseAction';
import { readLabel } from './readLabel';
import type { Action, Statement } from './statement';

export type ParsedLine = {
  statement: Statement;
  assignment: Assignment | null;
  sumLabel: SumLabel | null;
  /** The tokens that are calculated. */
  run: Token[];
  /** The line without its list marker and comment. */
  content: Span;
};

function findClosedRange(run: Token[], sumLabel: SumLabel | null): Statement['closes'] {
  const kinds = sumLabel ? [sumLabel.kind] : run.map((token) => token.kind);
  if (kinds.includes('total') || kinds.includes('grandTotal')) return 'section';
  return kinds.length === 1 && kinds[0] === 'subtotal' ? 'subtotal' : null;
}

export function parseLine(line: LineContext): ParsedLine {
  const { text } = line;
  const content = {
    start: findContentStart(text),
    end: isHeading(text) ? 0 : findCommentStart(text),
  };
  const assignment = findAssignment(text, content.start);
  const tokens = tokenizeLine(line, assignment?.valueStart ?? content.start, content.end);
  const isAssignment = assignment !== null;
  const sumLabel = markText(line, tokens, isAssignment);

  let run: Token[] = [];
  let label = null;
  let action: Action | null;
  try {
    if (assignment && tokens.length === 0) {
      throw new LineError('missingOperand', [
        { start: assignment.start, end: assignment.valueStart },
      ]);
    }
    run = selectExpression(tokens);
    label = readLabel(line, tokens, run);
    action = parseAction({ tokens, run, labelName: label.name, sumLabel, isAssignment });
  } catch (error) {
    action = { type: 'error', error: requireLineError(error) };
  }

  const expressionSpan = run.length > 0 ? getRunSpan(run) : (sumLabel?.token ?? content);
  const statement: Statement = {
    action,
    label: assignment ? sliceSource(line, assignment.start, assignment.end) : (label?.text ?? ''),
    expressionText: sliceSource(line, expressionSpan.start, expressionSpan.end).trim(),
    expressionSpan,
    name: assignment?.name ?? (label?.name && !SUM_WORDS.has(label.name) ? label.name : null),
    bindingKind: assignment ? 'variable' : label?.isDashed ? 'dashedLabel' : 'label',
    closes: findClosedRange(run, sumLabel),
  };
  return { statement, assignment, sumLabel, run, content };
}
