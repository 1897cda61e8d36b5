import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getCaretPosition } from '@/lib/editor/editorDocument';
import type { EditorStore } from '@/lib/editor/editorState';
import type { TextPosition } from '@/lib/editor/pages';
import { isUnfinishedLine, listSuggestions, type Suggestion } from '@/lib/editor/suggestions';
import { listVariables } from '@/lib/engine';

export type CaretLine = TextPosition & {
  suggestions: Suggestion[];
  /** True while the user is still typing the line, whose error is then not shown. */
  isUnfinished: boolean;
};

export function useCaretLine(editor: EditorStore): CaretLine {
  const { lineIndex, column, line, result, isEditing, hasSelectedText } = useStore(
    editor,
    useShallow((state) => {
      const position = getCaretPosition(state);
      return {
        ...position,
        line: state.lines[position.lineIndex],
        result: state.result,
        isEditing: state.isEditing,
        hasSelectedText: state.selection.start < state.selection.end,
      };
    }),
  );
  const variables = useMemo(
    () => (isEditing ? listVariables(result, lineIndex) : []),
    [isEditing, lineIndex, result],
  );
  const canComplete = isEditing && !hasSelectedText;
  return {
    lineIndex,
    column,
    suggestions: canComplete ? listSuggestions(line.text.slice(0, column), variables) : [],
    isUnfinished: isEditing && line.result !== null && isUnfinishedLine(line.result, variables),
  };
}
