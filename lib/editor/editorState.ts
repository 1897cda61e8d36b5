import type { StoreApi } from 'zustand/vanilla';

import type { NoteResult, Span } from '@/lib/engine';

import type { EditorDocument } from './editorDocument';
import type { PageTarget } from './pages';
import type { UndoHistory } from './undoHistory';

export type EditorState = EditorDocument &
  UndoHistory & {
    /** Counts the edits, undo and redo included. */
    revision: number;
    result: NoteResult;
    /** The `revision` that `result` belongs to. Null while it covers only a long note's first page. */
    resultRevision: number | null;
    /** From 0 to 1 while the results of a long note are stale, otherwise null. */
    progress: number | null;
    /** Whether the system keyboard or the keypad is open. */
    isEditing: boolean;

    /** Takes the text of the page as the input reports it. */
    changeText(text: string): void;
    setSelection(selection: Span): void;
    insertText(text: string): void;
    insertWord(word: string): void;
    insertTotal(keyword: string): void;
    insertLines(text: string): void;
    deleteBackward(): void;
    /** Replaces the `prefixLength` characters before the caret. */
    completeWord(word: string, prefixLength: number): void;
    /** `lineIndex` must be on the page. */
    replaceLine(lineIndex: number, text: string): void;
    /** `lineIndex` must be on the page. */
    moveCaret(lineIndex: number, column: number): void;
    undoEdit(): void;
    redoEdit(): void;
    showPage(target: PageTarget): void;
    /** `result` must belong to the current `revision`. */
    setResult(result: NoteResult): void;
  };

export type EditorStore = StoreApi<EditorState>;
