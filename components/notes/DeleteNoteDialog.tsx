import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageDialog } from '@/components/ui/MessageDialog';
import { useNoteStore, useStores } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import { RETENTION_DAYS } from '@/lib/notes/deletedNotes';

type Props = {
  noteId: string;
  onDismiss: () => void;
  /** Called after `onDismiss`. */
  onDeleted?: () => void;
};

export function DeleteNoteDialog({ noteId, onDismiss, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStores().notes;
  const title = useNoteStore((state) => state.notes.get(noteId)?.title);
  const showToast = useShowToast();
  const triggerHaptic = useHapticFeedback();

  function confirmDeletion(): void {
    const { deleteNote, restoreNote } = store.getState();
    deleteNote(noteId);
    triggerHaptic('delete');
    showToast(t('notes.deleted'), { label: t('common.undo'), onPress: () => restoreNote(noteId) });
    onDismiss();
    onDeleted?.();
  }

  return (
    <MessageDialog
      title={t('notes.deleteTitle')}
      message={t('notes.deleteMessage', {
        title: title || t('notes.newNote'),
        dayCount: RETENTION_DAYS,
      })}
      confirmAction={{
        label: t('common.delete'),
        variant: 'destructive',
        onPress: confirmDeletion,
      }}
      onDismiss={onDismiss}
    />
  );
}
