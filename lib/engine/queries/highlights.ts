import { normalizeLine, toSourceSpan } from '../normalize';
import { type ParsedLine, parseLine } from '../parse/parseLine';
import { MAX_LINE_LENGTH } from '../parse/parseSource';
import { isHeading } from '../tokenize/lineStructure';
import type { LineContext, Token } from '../tokenize/token';
import type { Highlight, HighlightRole, NoteResult } from '../types';
import { SYMBOLS } from '../vocabulary/keywords';

import { findBinding } from './names';

function getTokenRole(line: LineContext, token: Token): HighlightRole | null {
  if (token.kind === 'amount' || token.kind === 'count') return 'number';
  if (token.kind === 'literal') return null;
  if (token.kind === 'name') {
    const bindingKind = line.getBindingKind(token.text);
    return bindingKind && bindingKind !== 'forward' ? 'variable' : null;
  }
  return SYMBOLS.has(token.text) || token.text === 'x' ? 'operator' : 'keyword';
}

function listHighlights(
  line: LineContext,
  { statement, marked, content }: ParsedLine,
): Highlight[] {
  const { assignment, sumLabel, run } = marked;
  const highlights: Highlight[] = [];
  if (assignment) {
    highlights.push({ ...assignment, role: 'variable' });
    highlights.push({
      start: assignment.valueStart - 1,
      end: assignment.valueStart,
      role: 'operator',
    });
  } else if (sumLabel) {
    highlights.push({ ...sumLabel.token, role: 'keyword' });
  } else if (statement.action?.type === 'conditional' && run.length === 0) {
    highlights.push({ ...content, role: 'keyword' });
  } else if (!statement.action && line.isFirstLine) {
    highlights.push({ start: 0, end: content.end, role: 'heading' });
  }
  for (const token of statement.action ? run : []) {
    const role = getTokenRole(line, token);
    if (role) highlights.push({ ...token, role });
  }
  highlights.push({ start: content.end, end: line.text.length, role: 'comment' });
  return highlights;
}

/**
 * Returns the sorted, disjoint highlights of `text` as line `lineIndex` of the note. `result`
 * supplies only the names above that line, so it may be older than `text`.
 */
export function getLineHighlights(
  text: string,
  lineIndex: number,
  result?: NoteResult,
): Highlight[] {
  if (text.length > MAX_LINE_LENGTH) return [];
  const line: LineContext = {
    ...normalizeLine(text),
    isFirstLine:
      lineIndex <= Math.max(0, result?.lines.findIndex((other) => other.text.trim() !== '') ?? 0),
    getBindingKind: (name) => result && findBinding(result, name, lineIndex)?.kind,
  };
  if (isHeading(line.text)) return [{ start: 0, end: text.length, role: 'heading' }];
  return listHighlights(line, parseLine(line))
    .map((highlight) => ({ ...toSourceSpan(line, highlight), role: highlight.role }))
    .filter(({ start, end }) => end > start)
    .sort((left, right) => left.start - right.start);
}
