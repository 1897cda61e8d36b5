import type { Amount } from '@/lib/engine';

import type { EditorState, EditorStore } from './editorState';
import { joinLines } from './lineEdits';

const AUTOSAVE_DELAY_MS = 500;

/** `total` is undefined when the recalculation of `body` has not finished. A second call then brings it. */
export type SaveBody = (body: string, total: Amount | null | undefined) => void;

type Autosave = {
  /** Saves at once if there is an unsaved edit. */
  savePendingEdits(): void;
  /** Saves after each pause in editing. Returns the function that saves once more and stops. */
  watchEdits(): () => void;
};

export function createAutosave(editor: EditorStore, saveBody: SaveBody): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedRevision = editor.getState().revision;
  let isTotalUnsaved = false;

  function saveState({ lines, revision, result, resultRevision }: EditorState): void {
    isTotalUnsaved = resultRevision !== revision;
    saveBody(joinLines(lines), isTotalUnsaved ? undefined : result.total);
    savedRevision = revision;
  }

  function savePendingEdits(): void {
    clearTimeout(timer);
    if (editor.getState().revision !== savedRevision) saveState(editor.getState());
  }

  function watchEdits(): () => void {
    const unsubscribe = editor.subscribe((state, previous) => {
      if (state.revision !== previous.revision) {
        clearTimeout(timer);
        timer = setTimeout(savePendingEdits, AUTOSAVE_DELAY_MS);
      } else if (isTotalUnsaved && state.resultRevision === savedRevision) {
        saveState(state);
      }
    });
    return () => {
      unsubscribe();
      savePendingEdits();
    };
  }

  return { savePendingEdits, watchEdits };
}
