import type { Amount } from '@/lib/engine';

import type { EditorStore } from './editorState';
import { joinLines } from './lineEdits';
import { subscribeToEdits } from './subscribeToEdits';

const AUTOSAVE_DELAY_MS = 500;

/** `total` is undefined when the recalculation of `body` has not finished. */
export type SaveBody = (body: string, total: Amount | null | undefined) => void;

export type Autosave = {
  /** Saves at once if there is an unsaved edit. */
  savePendingEdits(): void;
  /** Saves after each pause in editing. Returns the function that saves once more and stops. */
  watchEdits(): () => void;
};

export function createAutosave(editor: EditorStore, saveBody: SaveBody): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedRevision = editor.getState().revision;

  function savePendingEdits(): void {
    clearTimeout(timer);
    const { lines, revision, result, resultRevision } = editor.getState();
    if (revision === savedRevision) return;
    saveBody(joinLines(lines), resultRevision === revision ? result?.total : undefined);
    savedRevision = revision;
  }

  function watchEdits(): () => void {
    const unsubscribe = subscribeToEdits(editor, () => {
      clearTimeout(timer);
      timer = setTimeout(savePendingEdits, AUTOSAVE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      savePendingEdits();
    };
  }

  return { savePendingEdits, watchEdits };
}
