import type { Amount } from '@/lib/engine';
import type { Note } from '@/lib/storage/recordSchemas';

import { truncateText } from './truncateText';

export const MAX_EXCERPT_LENGTH = 120;
const PREVIEW_LINE_COUNT = 4;
const HEADING_MARKER = /^[#＃]+\s+/;

export function isBlankText(text: string): boolean {
  return !/\S/.test(text);
}

/** Returns the first non-blank lines, trimmed and truncated, without scanning the rest of `body`. */
function getLeadingLines(body: string, lineCount: number): string[] {
  const linePattern = /\S[^\r\n]*/g;
  const lines: string[] = [];
  while (lines.length < lineCount) {
    const match = linePattern.exec(body);
    if (!match) break;
    lines.push(truncateText(match[0], MAX_EXCERPT_LENGTH).trimEnd().replace(HEADING_MARKER, ''));
  }
  return lines;
}

/** The first non-blank line, or '' for a blank body. */
export function getNoteTitle(body: string): string {
  return getLeadingLines(body, 1)[0] ?? '';
}

/** The lines after the title, on one line. */
export function getNotePreview(body: string): string {
  return getLeadingLines(body, 1 + PREVIEW_LINE_COUNT)
    .slice(1)
    .join(' · ');
}

export function getNoteTotal({ lastTotal, lastTotalUnit }: Note): Amount | null {
  return lastTotal === null ? null : { value: lastTotal, unit: lastTotalUnit };
}
