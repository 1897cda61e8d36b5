import type { EditorLine } from './lineEdits';

/** The line indexes that the input holds. `end` is exclusive. */
export type Page = { start: number; end: number };

export type PageTarget = 'first' | 'previous' | 'next' | 'last';

/** A position in the whole note, independent of the page. */
export type TextPosition = { lineIndex: number; column: number };

type Lines = readonly Pick<EditorLine, 'text'>[];

/** In lines. A line counts once more for each `CHARACTERS_PER_LINE` that it holds. */
const PAGE_SIZE = 500;
/** A page grows to this size where that avoids a very short first or last page. */
export const MAX_PAGE_SIZE = 550;
const CHARACTERS_PER_LINE = 200;

/** Counts the lines that fill `size`, from `firstIndex` in the direction of `step`. */
function countFittingLines(lines: Lines, firstIndex: number, step: 1 | -1, size: number): number {
  let lineCount = 0;
  let usedSize = 0;
  for (let index = firstIndex; lines[index] && usedSize < size; index += step) {
    usedSize += 1 + Math.floor(lines[index].text.length / CHARACTERS_PER_LINE);
    lineCount += 1;
  }
  return lineCount;
}

function countPageLines(lines: Lines, firstIndex: number, step: 1 | -1): number {
  const maxLineCount = countFittingLines(lines, firstIndex, step, MAX_PAGE_SIZE);
  const reachesEdge = !lines[firstIndex + step * maxLineCount];
  return reachesEdge ? maxLineCount : countFittingLines(lines, firstIndex, step, PAGE_SIZE);
}

export function getPageFrom(lines: Lines, start: number): Page {
  return { start, end: start + countPageLines(lines, start, 1) };
}

export function getPageContaining(lines: Lines, lineIndex: number): Page {
  let page = getPageFrom(lines, 0);
  while (page.end <= lineIndex && page.end < lines.length) page = getPageFrom(lines, page.end);
  return page;
}

export function hasTargetPage(lineCount: number, page: Page, target: PageTarget): boolean {
  return target === 'first' || target === 'previous' ? page.start > 0 : page.end < lineCount;
}

export function getTargetPage(lines: Lines, page: Page, target: PageTarget): Page {
  switch (target) {
    case 'first':
      return getPageFrom(lines, 0);
    case 'previous':
      return { start: page.start - countPageLines(lines, page.start - 1, -1), end: page.start };
    case 'next':
      return getPageFrom(lines, page.end);
    case 'last':
      return getPageContaining(lines, lines.length - 1);
  }
}

/** `offset` is in the text of `page`. */
export function convertOffsetToPosition(lines: Lines, page: Page, offset: number): TextPosition {
  let lineIndex = page.start;
  let column = offset;
  while (column > lines[lineIndex].text.length && lineIndex < page.end - 1) {
    column -= lines[lineIndex].text.length + 1;
    lineIndex += 1;
  }
  return { lineIndex, column };
}

/** `position` must be on `page`. */
export function convertPositionToOffset(lines: Lines, page: Page, position: TextPosition): number {
  return lines
    .slice(page.start, position.lineIndex)
    .reduce((offset, line) => offset + line.text.length + 1, position.column);
}
