import {
  formatAmount,
  formatLineResult,
  splitLines,
  type CalculationSettings,
  type LineResult,
  type NoteResult,
} from '@/lib/engine';

import type { ExportLabels } from './exportLabels';

// Results and the footer are comments, so the text gives the same results when pasted into a note.
// A bare `= 198` would not: it turns `牛乳198` into an assignment.
const FOOTER_RULE = '----------';
const FOOTER_SIGNATURE = '※ Kazunote: ';
const FOOTER_PATTERN = new RegExp(
  `\n *\n${FOOTER_RULE} *\n(?:※ .*\n)?${FOOTER_SIGNATURE}.*(\n$)?`,
  'g',
);

const RESULT_SEPARATOR = '  // = ';
const RESULT_SUFFIX_PATTERN = / {2}\/\/ = (\?|-?[\d,.]+( \S+)?)? *$/;

export function formatLineWithResult(line: LineResult, settings: CalculationSettings): string {
  const resultText = formatLineResult(line, settings);
  // A line whose own text looks like a result gets an empty one, for the import to remove instead.
  const needsSuffix = resultText !== '' || RESULT_SUFFIX_PATTERN.test(line.text);
  return needsSuffix ? line.text + RESULT_SEPARATOR + resultText : line.text;
}

/** Each line with its result, the total and the disclaimer: the txt file and the clipboard text. */
export function formatNoteText(
  { lines, total }: NoteResult,
  settings: CalculationSettings,
  labels: Pick<ExportLabels, 'total' | 'disclaimer'>,
): string {
  const bodyText = lines.map((line) => formatLineWithResult(line, settings)).join('\n');
  const totalLine = total ? `※ ${labels.total}: ${formatAmount(total, settings)}\n` : '';
  return `${bodyText}\n\n${FOOTER_RULE}\n${totalLine}${FOOTER_SIGNATURE}${labels.disclaimer}\n`;
}

/**
 * Returns the note body in `fileText`, with LF line endings. From the output of `formatNoteText`,
 * it removes the results and the footer, which would go stale at the first edit.
 */
export function parseNoteText(fileText: string): string {
  const text = splitLines(fileText).join('\n');
  const footer = [...text.matchAll(FOOTER_PATTERN)].pop();
  if (!footer) return text;
  const exportedLines = splitLines(text.slice(0, footer.index));
  const body = exportedLines.map((line) => line.replace(RESULT_SUFFIX_PATTERN, '')).join('\n');
  return body + text.slice(footer.index + footer[0].length);
}
