import type { ErrorCause, LineError } from '../errors';
import { normalizeLine, toSourceSpan } from '../normalize';
import type { Diagnostic, Span } from '../types';

/** Causes whose reason names the operation as one subject, not each of its operands. */
const NAMES_WHOLE_OPERATION = new Set<ErrorCause>([
  'zeroDivisor',
  'nonRealResult',
  'tooLarge',
  'tooSmall',
]);

/** Maps an error in the normalized line back to the `source` that the user typed. */
export function createDiagnostic(
  error: LineError,
  source: string,
  expressionSpan: Span,
): Diagnostic {
  const { errorCause: cause, details } = error;
  const line =
    cause === 'lineTooLong' ? { source, text: source, offsets: null } : normalizeLine(source);
  const spans = (error.spans.length > 0 ? error.spans : [expressionSpan]).map((span) =>
    toSourceSpan(line, span),
  );
  const span = {
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
  };
  const subjectSpans = NAMES_WHOLE_OPERATION.has(cause) ? [span] : spans;
  const fix = details.fix && { ...details.fix, ...toSourceSpan(line, details.fix) };
  return {
    cause,
    span,
    subjects: details.subjects ?? subjectSpans.map(({ start, end }) => source.slice(start, end)),
    isIncomplete:
      cause === 'missingOperand' ||
      cause === 'unclosedParenthesis' ||
      (cause === 'decimalComma' && span.end === source.length),
    fixedText: fix ? source.slice(0, fix.start) + fix.replacement + source.slice(fix.end) : null,
  };
}
