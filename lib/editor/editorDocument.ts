import type { InputChange } from './inferChange';
import { applyLineEdit, diffLines, type EditorLine, joinLines } from './lineEdits';
import {
  convertOffsetToPosition,
  convertPositionToOffset,
  getPageContaining,
  getPageFrom,
  type Page,
  type TextPosition,
} from './pages';
import { createCaret, type InputState } from './textEdits';
import type { UndoStep } from './undoHistory';

/** Every line of a note, and the `page` of them whose `text` and `selection` the input holds. */
export type EditorDocument = InputState & { lines: readonly EditorLine[]; page: Page };

export function getCaretPosition({ lines, page, selection }: EditorDocument): TextPosition {
  return convertOffsetToPosition(lines, page, selection.end);
}

/** Without `caret`, the caret is at the end of `page`. */
export function openPage(
  lines: readonly EditorLine[],
  page: Page,
  caret?: TextPosition,
): EditorDocument {
  const text = joinLines(lines.slice(page.start, page.end));
  const offset = caret ? convertPositionToOffset(lines, page, caret) : text.length;
  return { lines, page, text, selection: createCaret(offset) };
}

/** Describes a change of the page's text in terms of the whole note. */
export function buildStep(document: EditorDocument, change: InputChange): UndoStep {
  const { lines, page } = document;
  const oldTexts = lines.slice(page.start, page.end).map((line) => line.text);
  const textsBeforeCaret = change.text.slice(0, change.selection.end).split('\n');
  const caretRowIndex = textsBeforeCaret.length - 1;
  return {
    ...diffLines(oldTexts, change.text.split('\n'), page.start),
    kind: change.kind,
    timestampMs: Date.now(),
    caretBefore: getCaretPosition(document),
    caretAfter: {
      lineIndex: page.start + caretRowIndex,
      column: textsBeforeCaret[caretRowIndex].length,
    },
  };
}

/** The page follows its own edits. It changes for an edit elsewhere, or a paste that overfills it. */
function getPageAfterStep(page: Page, editedLines: readonly EditorLine[], step: UndoStep): Page {
  const { lineIndex, removedTexts, insertedTexts, caretAfter } = step;
  const addedLineCount = insertedTexts.length - removedTexts.length;
  const end = page.end + addedLineCount;
  const containsEdit = lineIndex >= page.start && lineIndex + removedTexts.length <= page.end;
  const containsCaret = caretAfter.lineIndex >= page.start && caretAfter.lineIndex < end;
  const isOverfilled = addedLineCount > 1 && end > getPageFrom(editedLines, page.start).end;
  if (!containsEdit || !containsCaret || isOverfilled) {
    return getPageContaining(editedLines, caretAfter.lineIndex);
  }
  return addedLineCount === 0 ? page : { start: page.start, end };
}

export function applyStep(document: EditorDocument, step: UndoStep): EditorDocument {
  const lines = applyLineEdit(document.lines, step);
  return openPage(lines, getPageAfterStep(document.page, lines, step), step.caretAfter);
}
