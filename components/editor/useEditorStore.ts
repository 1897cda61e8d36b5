import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useCalculationSettings } from '@/context/StoresContext';
import { createAutosave, type SaveBody } from '@/lib/editor/autosave';
import type { EditorStore } from '@/lib/editor/editorState';
import { createEditorStore } from '@/lib/editor/editorStore';
import { watchRecalculation } from '@/lib/editor/recalculation';

type EditedRecord = {
  body: string;
  saveBody: SaveBody;
  /** Called on unmount, after the last save. */
  onClose?: () => void;
};

/** Keeps the text of `record` recalculated and saved. Only the first render's `record` is read. */
export function useEditorStore(record: EditedRecord): {
  editor: EditorStore;
  savePendingEdits: () => void;
} {
  const settings = useCalculationSettings();
  const [{ body, saveBody, onClose }] = useState(record);
  const [editor] = useState(() => createEditorStore(body, settings));
  const [{ watchEdits, savePendingEdits }] = useState(() => createAutosave(editor, saveBody));

  useEffect(() => watchRecalculation(editor, settings), [editor, settings]);

  useEffect(() => {
    const stopAutosave = watchEdits();
    const subscription = AppState.addEventListener('change', savePendingEdits);
    return () => {
      subscription.remove();
      stopAutosave();
      onClose?.();
    };
  }, [onClose, savePendingEdits, watchEdits]);

  useFocusEffect(useCallback(() => savePendingEdits, [savePendingEdits]));

  return { editor, savePendingEdits };
}
