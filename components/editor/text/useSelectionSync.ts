import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

import type { EditorStore } from '@/lib/editor/editorState';
import type { InputState } from '@/lib/editor/textEdits';

import { isPageReplaced, isStaleText } from './staleText';

/** Only Android reports the selection after each programmatic edit, possibly after the next one. */
const ECHO_TIMEOUT_MS = Platform.OS === 'android' ? 200 : 0;

/** When their text is replaced, both native inputs keep the caret's distance from its end. */
function isCaretPreserved(previous: InputState, next: InputState): boolean {
  return (
    previous.selection.start === previous.selection.end &&
    previous.text.length - previous.selection.end === next.text.length - next.selection.end
  );
}

/**
 * Returns the input's handlers, and moves its caret after a programmatic edit. The selection is
 * never a controlled prop, which would interrupt an IME's composition.
 */
export function useSelectionSync(
  editor: EditorStore,
  inputRef: RefObject<TextInput | null>,
  onStaleText: () => void,
): Pick<TextInputProps, 'onChangeText' | 'onSelectionChange'> {
  /** The input's own text, while one of its events is being handled. */
  const reportedText = useRef<string | null>(null);
  /** The input's text before the last change of page. */
  const replacedText = useRef<string | null>(null);
  const echoDeadlineMs = useRef(0);

  useEffect(
    () =>
      editor.subscribe((state, previous) => {
        if (isPageReplaced(previous, state)) {
          replacedText.current = reportedText.current ?? previous.text;
        }
        if (state.selection === previous.selection || state.text === reportedText.current) return;
        echoDeadlineMs.current = Date.now() + ECHO_TIMEOUT_MS;
        if (reportedText.current === null && isCaretPreserved(previous, state)) return;
        // Android runs a view command before the updates of the same frame, the new text included.
        requestAnimationFrame(() => {
          const { start, end } = editor.getState().selection;
          inputRef.current?.setSelection(start, end);
        });
      }),
    [editor, inputRef],
  );

  function reportEvent(text: string, updateEditor: () => void): void {
    echoDeadlineMs.current = 0;
    reportedText.current = text;
    updateEditor();
    reportedText.current = null;
  }

  return {
    onChangeText(text) {
      const { text: pageText, changeText } = editor.getState();
      if (replacedText.current !== null && isStaleText(text, replacedText.current, pageText)) {
        return onStaleText();
      }
      replacedText.current = null;
      reportEvent(text, () => changeText(text));
    },

    onSelectionChange({ nativeEvent }) {
      const { text, selection, setSelection } = editor.getState();
      const isStaleEcho =
        Date.now() < echoDeadlineMs.current && nativeEvent.selection.end !== selection.end;
      if (!isStaleEcho) reportEvent(text, () => setSelection(nativeEvent.selection));
    },
  };
}
