import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import type { EditorStore } from '@/lib/editor/editorState';
import { getReferenceName } from '@/lib/engine';

import { ErrorSheet } from './ErrorSheet';
import { ResultActionsSheet } from './ResultActionsSheet';

type Props = {
  editor: EditorStore;
  lineId: number;
  caretLineIndex: number;
  onResumeEditing: () => void;
  onDismiss: () => void;
};

/** The reason for a line's error, or the actions for its result. */
export function LineSheet(props: Props): ReactElement | null {
  const { editor, lineId, caretLineIndex, onResumeEditing, onDismiss } = props;
  const lines = useStore(editor, (state) => state.lines);
  const { result, replaceLine, moveCaret, insertWord } = editor.getState();
  const lineIndex = lines.findIndex(({ id }) => id === lineId);
  const line = lines[lineIndex]?.result;
  const hasResult = Boolean(line && line.kind !== 'none');

  useEffect(() => {
    if (!hasResult) onDismiss();
  }, [hasResult, onDismiss]);

  // Waits for the recalculation of an edited line, because a stale fix would revert the edit.
  if (!hasResult || line?.text !== lines[lineIndex].text) return null;

  function resumeEditing(edit: () => void): void {
    edit();
    onDismiss();
    onResumeEditing();
  }

  return line.diagnostic ? (
    <ErrorSheet
      line={line}
      diagnostic={line.diagnostic}
      onFix={(fixedText) => resumeEditing(() => replaceLine(lineIndex, fixedText))}
      onEdit={(column) => resumeEditing(() => moveCaret(lineIndex, column))}
      onDismiss={onDismiss}
    />
  ) : (
    <ResultActionsSheet
      line={line}
      referenceName={getReferenceName(result, line.index, caretLineIndex)}
      onInsertReference={(name) => resumeEditing(() => insertWord(name))}
      onDismiss={onDismiss}
    />
  );
}
