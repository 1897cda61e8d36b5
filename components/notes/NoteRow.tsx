import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMatchingLine } from '@/lib/notes/searchNotes';
import type { Note } from '@/lib/storage/recordSchemas';

import { NoteCard } from './NoteCard';
import { SwipeableRow } from './SwipeableRow';
import { useNoteActions } from './useNoteActions';

type Props = { note: Note; dateText: string; query: string; onDelete: (id: string) => void };

export const NoteRow = memo(function NoteRow({
  note,
  dateText,
  query,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openNote, duplicateNote, togglePin } = useNoteActions();
  const pinLabel = t(note.isPinned ? 'notes.unpin' : 'notes.pin');
  const handlers: Record<string, () => void> = {
    pin: () => togglePin(note),
    duplicate: () => duplicateNote(note.id),
    delete: () => onDelete(note.id),
  };

  return (
    <SwipeableRow
      leadingAction={{ label: pinLabel, icon: 'pin', color: 'accent', onSwipe: handlers.pin }}
      trailingAction={{
        label: t('common.delete'),
        icon: 'trash',
        color: 'error',
        onSwipe: handlers.delete,
      }}
    >
      {(isSwiping) => (
        <NoteCard
          note={note}
          dateText={dateText}
          matchingLine={getMatchingLine(note, query)}
          onPress={isSwiping ? undefined : () => openNote(note.id)}
          onLongPress={isSwiping ? undefined : handlers.duplicate}
          accessibilityActions={[
            { name: 'pin', label: pinLabel },
            { name: 'duplicate', label: t('notes.duplicate') },
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => handlers[nativeEvent.actionName]?.()}
        />
      )}
    </SwipeableRow>
  );
});
