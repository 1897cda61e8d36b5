import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageDialog } from '@/components/ui/MessageDialog';
import { useNoteStore } from '@/context/StoresContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';

type Props = { noteIds: readonly string[]; onDismiss: () => void };

export function PurgeNotesDialog({ noteIds, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const deleteNotesPermanently = useNoteStore((state) => state.deleteNotesPermanently);
  const triggerHaptic = useHapticFeedback();

  function confirmPurge(): void {
    deleteNotesPermanently(noteIds);
    triggerHaptic('delete');
    onDismiss();
  }

  return (
    <MessageDialog
      title={t('deletedNotes.purgeTitle', { count: noteIds.length })}
      message={t('deletedNotes.purgeMessage')}
      confirmAction={{ label: t('common.delete'), variant: 'destructive', onPress: confirmPurge }}
      onDismiss={onDismiss}
    />
  );
}
