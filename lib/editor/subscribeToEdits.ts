import type { EditorStore } from './editorState';

/** Calls `listener` after each change of the note's text. Returns the function that removes it. */
export function subscribeToEdits(editor: EditorStore, listener: () => void): () => void {
  return editor.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) listener();
  });
}
