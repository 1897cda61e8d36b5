import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useStores } from '@/context/StoresContext';
import type { NoteState } from '@/lib/stores/noteState';
import { subscribeToForeground } from '@/lib/subscribeToForeground';

type NoteSnapshot = Pick<NoteState, 'status' | 'notes'> & { now: Date };

function createSnapshot({ status, notes }: NoteState): NoteSnapshot {
  return { status, notes, now: new Date() };
}

/**
 * The notes and the current time. Both update only while the calling screen is focused, so an
 * autosave does not re-render the screens below the editor.
 */
export function useNoteSnapshot(): NoteSnapshot {
  const store = useStores().notes;
  const [snapshot, setSnapshot] = useState(() => createSnapshot(store.getState()));

  useFocusEffect(
    useCallback(() => {
      const updateSnapshot = (): void => setSnapshot(createSnapshot(store.getState()));
      updateSnapshot();
      const cleanups = [store.subscribe(updateSnapshot), subscribeToForeground(updateSnapshot)];
      return () => cleanups.forEach((unsubscribe) => unsubscribe());
    }, [store]),
  );

  return snapshot;
}
