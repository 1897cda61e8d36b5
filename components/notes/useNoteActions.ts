import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStores } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import type { Note } from '@/lib/storage/recordSchemas';

type NoteActions = {
  openNote: (id: string) => void;
  /** Creates a note and opens it above the current screen. */
  openNewNote: (body: string) => void;
  duplicateNote: (id: string) => Note | null;
  togglePin: (note: Pick<Note, 'id' | 'isPinned'>) => void;
};

export function useNoteActions(): NoteActions {
  const { t } = useTranslation();
  const store = useStores().notes;
  const showToast = useShowToast();
  const triggerHaptic = useHapticFeedback();

  return {
    openNote(id) {
      // The search field's keyboard would stay open above the editor.
      Keyboard.dismiss();
      router.navigate(`/note/${id}`);
    },

    openNewNote: (body) => router.push(`/note/${store.getState().createNote(body).id}`),

    duplicateNote(id) {
      triggerHaptic('success');
      showToast(t('notes.duplicated'));
      return store.getState().duplicateNote(id);
    },

    togglePin({ id, isPinned }) {
      store.getState().setNotePinned(id, !isPinned);
      triggerHaptic('key');
      showToast(t(isPinned ? 'notes.unpinned' : 'notes.pinned'));
    },
  };
}
