import type { LineResult, NoteResult } from '@/lib/engine';

import { countCommonPrefix, countCommonSuffix } from './commonAffixes';

/** `result` is from the last recalculation, so it can be older than `text`. */
export type EditorLine = { id: number; text: string; result: LineResult | null };

export type LineEdit = {
  lineIndex: number;
  removedTexts: readonly string[];
  insertedTexts: readonly string[];
};

let nextLineId = 0;

export function createLine(text: string): EditorLine {
  return { id: nextLineId++, text, result: null };
}

export function joinLines(lines: readonly EditorLine[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** A substring can retain the whole string that it was sliced from. A copy cannot. */
function copyStrings(strings: string[]): string[] {
  return JSON.parse(JSON.stringify(strings));
}

/** Returns the smallest edit from `oldTexts`, which start at `firstLineIndex`, to `newTexts`. */
export function diffLines(
  oldTexts: string[],
  newTexts: string[],
  firstLineIndex: number,
): LineEdit {
  const sharedCount = Math.min(oldTexts.length, newTexts.length);
  const prefixCount = countCommonPrefix(oldTexts, newTexts, sharedCount);
  const suffixCount = countCommonSuffix(oldTexts, newTexts, sharedCount - prefixCount);
  return {
    lineIndex: firstLineIndex + prefixCount,
    removedTexts: oldTexts.slice(prefixCount, oldTexts.length - suffixCount),
    insertedTexts: copyStrings(newTexts.slice(prefixCount, newTexts.length - suffixCount)),
  };
}

/** The first edited line keeps its id and its result, so its row does not flicker. */
export function applyLineEdit(lines: readonly EditorLine[], edit: LineEdit): EditorLine[] {
  const { lineIndex, removedTexts, insertedTexts } = edit;
  const insertedLines = insertedTexts.map((text, index) =>
    index === 0 && removedTexts.length > 0 ? { ...lines[lineIndex], text } : createLine(text),
  );
  return lines
    .slice(0, lineIndex)
    .concat(insertedLines, lines.slice(lineIndex + removedTexts.length));
}

/** Keeps the identity of each line whose result is unchanged. */
export function attachResults(lines: readonly EditorLine[], noteResult: NoteResult): EditorLine[] {
  return lines.map((line, index) => {
    const result = noteResult.lines[index] ?? null;
    return line.result === result ? line : { id: line.id, text: line.text, result };
  });
}
