import { createEditorStore } from '@/lib/editor/editorStore';
import { joinLines } from '@/lib/editor/lineEdits';
import { DEFAULT_CALCULATION_SETTINGS } from '@/lib/engine';

export function createEditor(body = '') {
  return createEditorStore(body, DEFAULT_CALCULATION_SETTINGS);
}

export function getBody(editor) {
  return joinLines(editor.getState().lines);
}

export function getResultValues(editor) {
  return editor.getState().lines.map((line) => line.result?.value ?? null);
}

/** Reports one change for each character, as the system keyboard does. */
export function typeCharacters(editor, characters) {
  for (const character of characters) {
    const { text, selection, changeText } = editor.getState();
    changeText(text.slice(0, selection.start) + character + text.slice(selection.end));
  }
}
