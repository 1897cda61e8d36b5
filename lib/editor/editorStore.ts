import { createStore } from 'zustand/vanilla';

import { type CalculationSettings, evaluateNote, splitLines } from '@/lib/engine';

import { applyStep, buildStep, openPage } from './editorDocument';
import type { EditorState, EditorStore } from './editorState';
import { inferChange } from './inferChange';
import { attachResults, createLine, joinLines } from './lineEdits';
import { convertPositionToOffset, getPageFrom, getTargetPage, hasTargetPage } from './pages';
import {
  createCaret,
  deleteBackward,
  type InputState,
  insertLines,
  insertText,
  insertTotal,
  insertWord,
  replaceSpan,
} from './textEdits';
import { type EditKind, invertStep, recordStep } from './undoHistory';

/** Evaluates the first page at once. `watchRecalculation` evaluates the rest, and every edit. */
export function createEditorStore(body: string, settings: CalculationSettings): EditorStore {
  const initialLines = splitLines(body).map(createLine);
  const firstPage = getPageFrom(initialLines, 0);
  const firstPageResult = evaluateNote(joinLines(initialLines.slice(0, firstPage.end)), settings);
  const isEvaluated = firstPage.end === initialLines.length;

  return createStore<EditorState>()((set, get) => {
    function commitEdit(input: InputState, kind: EditKind = 'atomic'): void {
      const state = get();
      if (input.text === state.text) return state.setSelection(input.selection);
      const replacesSelection = state.selection.start < state.selection.end;
      const step = buildStep(state, { ...input, kind: replacesSelection ? 'atomic' : kind });
      set({ ...applyStep(state, step), ...recordStep(state, step), revision: state.revision + 1 });
    }

    function getOffset(lineIndex: number, column: number): number {
      return convertPositionToOffset(get().lines, get().page, { lineIndex, column });
    }

    return {
      ...openPage(attachResults(initialLines, firstPageResult), firstPage),
      undoSteps: [],
      redoSteps: [],
      revision: 0,
      result: firstPageResult,
      resultRevision: isEvaluated ? 0 : null,
      progress: isEvaluated ? null : 0,
      isEditing: body === '',

      changeText(text) {
        if (text === get().text) return;
        const change = inferChange(get(), splitLines(text).join('\n'));
        commitEdit(change, change.kind);
      },

      setSelection({ start, end }) {
        const clamp = (offset: number): number => Math.min(Math.max(offset, 0), get().text.length);
        set({ selection: { start: clamp(start), end: clamp(end) } });
      },

      insertText: (text) => commitEdit(insertText(get(), text), 'typing'),
      insertTotal: (keyword) => commitEdit(insertTotal(get(), keyword)),
      insertWord: (word) => commitEdit(insertWord(get(), word)),
      insertLines: (text) => commitEdit(insertLines(get(), text)),
      deleteBackward: () => commitEdit(deleteBackward(get()), 'deletion'),

      completeWord(word, prefixLength) {
        const { end } = get().selection;
        commitEdit(replaceSpan(get().text, { start: end - prefixLength, end }, word));
      },

      replaceLine(lineIndex, text) {
        const start = getOffset(lineIndex, 0);
        const end = start + get().lines[lineIndex].text.length;
        // Undo returns to the caret from before the edit, which must be on the replaced line.
        get().setSelection(createCaret(end));
        commitEdit(replaceSpan(get().text, { start, end }, text));
      },

      moveCaret: (lineIndex, column) =>
        get().setSelection(createCaret(getOffset(lineIndex, column))),

      undoEdit() {
        const { undoSteps, redoSteps, revision } = get();
        const step = undoSteps.at(-1);
        if (!step) return;
        const history = { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, step] };
        set({ ...applyStep(get(), invertStep(step)), ...history, revision: revision + 1 });
      },

      redoEdit() {
        const { undoSteps, redoSteps, revision } = get();
        const step = redoSteps.at(-1);
        if (!step) return;
        const history = { undoSteps: [...undoSteps, step], redoSteps: redoSteps.slice(0, -1) };
        set({ ...applyStep(get(), step), ...history, revision: revision + 1 });
      },

      showPage(target) {
        const { lines, page: currentPage } = get();
        if (!hasTargetPage(lines.length, currentPage, target)) return;
        const page = getTargetPage(lines, currentPage, target);
        const opensAtEnd = target === 'previous' || target === 'last';
        set(openPage(lines, page, opensAtEnd ? undefined : { lineIndex: page.start, column: 0 }));
      },

      setResult(result) {
        const lines = attachResults(get().lines, result);
        set({ lines, result, resultRevision: get().revision, progress: null });
      },
    };
  });
}
