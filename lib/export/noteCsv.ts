import { unparse } from 'papaparse';

import {
  formatAmount,
  formatLineResult,
  type CalculationSettings,
  type LineResult,
  type NoteResult,
} from '@/lib/engine';

const HEADER = ['line', 'label', 'expression', 'result', 'unit'];

/** Without it, Japanese Excel reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Japanese Excel also starts a formula at the full-width forms. */
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

/** A word or a comment, as opposed to a list marker, a separator or a typed answer. */
const REMARK_PATTERN = /\p{L}|\/\/|※/u;

// Papa Parse's own escaping applies to every column, and would turn a negative result into text.
function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

/** Returns the line's label, followed by the remarks that neither it nor the expression holds. */
function getLabelField({ kind, text, label, expression }: LineResult): string {
  if (kind === 'none') return text;
  // The longer field is removed first, because it can contain the other.
  const [longerField, shorterField] =
    label.length > expression.length ? [label, expression] : [expression, label];
  const otherParts = text.replace(longerField, '\n').replace(shorterField, '\n').split('\n');
  const remarks = otherParts.filter((part) => REMARK_PATTERN.test(part)).map((part) => part.trim());
  return [label, ...remarks].join(' ').trim();
}

function buildRow(line: LineResult, lineNumber: number, settings: CalculationSettings): string[] {
  const { value, unit } = line;
  return [
    String(lineNumber),
    escapeFormula(getLabelField(line)),
    escapeFormula(line.expression),
    value === null
      ? formatLineResult(line, settings)
      : formatAmount({ value, unit: null }, settings),
    unit ?? '',
  ];
}

export function formatNoteCsv(
  { lines }: NoteResult,
  settings: CalculationSettings,
  disclaimer: string,
): string {
  const rows = lines.map((line, index) => buildRow(line, index + 1, settings));
  const csv = unparse([HEADER, ...rows, ['', disclaimer, '', '', '']], { newline: '\r\n' });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
