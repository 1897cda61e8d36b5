import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { CARD_GAP, CardList } from '@/components/ui/CardList';
import { LoadFailureView } from '@/components/ui/LoadFailureView';
import { LoadingView } from '@/components/ui/LoadingView';
import { StatusView } from '@/components/ui/StatusView';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import {
  type DeletedNote,
  getDeletedNotes,
  getRemainingDays,
  RETENTION_DAYS,
} from '@/lib/notes/deletedNotes';

import { DeletedNoteSheet } from './DeletedNoteSheet';
import { NoteCard } from './NoteCard';
import { PurgeNotesDialog } from './PurgeNotesDialog';
import { useNoteSnapshot } from './useNoteSnapshot';

export function DeletedNoteBrowser(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { status, notes, now } = useNoteSnapshot();
  const deletedNotes = useMemo(() => getDeletedNotes(notes), [notes]);
  const [selectedNote, setSelectedNote] = useState<DeletedNote | null>(null);
  const [noteIdsToPurge, setNoteIdsToPurge] = useState<string[] | null>(null);
  const retentionText = t('deletedNotes.retention', { dayCount: RETENTION_DAYS });

  function formatRemainingDays(note: DeletedNote): string {
    return t('deletedNotes.remainingDays', { count: getRemainingDays(note, now) });
  }

  function requestPurge(notesToPurge: DeletedNote[]): void {
    setSelectedNote(null);
    setNoteIdsToPurge(notesToPurge.map((note) => note.id));
  }

  if (status === 'loading') return <LoadingView />;
  if (status === 'failed') return <LoadFailureView title={t('notes.loadFailed')} />;
  if (deletedNotes.length === 0) {
    return (
      <StatusView
        icon="trash-outline"
        title={t('deletedNotes.emptyTitle')}
        message={retentionText}
      />
    );
  }
  return (
    <>
      <CardList
        data={deletedNotes}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <NoteCard
              note={item}
              dateText={formatRemainingDays(item)}
              onPress={() => setSelectedNote(item)}
            />
          </View>
        )}
        keyExtractor={(note) => note.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="detail" color="mutedText" style={styles.retention}>
              {retentionText}
            </AppText>
            <Touchable onPress={() => requestPurge(deletedNotes)} style={styles.purgeButton}>
              <AppText variant="smallLabel" color="error">
                {t('deletedNotes.purgeAll')}
              </AppText>
            </Touchable>
          </View>
        }
        bottomInset={insets.bottom}
      />
      {selectedNote && (
        <DeletedNoteSheet
          note={selectedNote}
          subtitle={formatRemainingDays(selectedNote)}
          onPurge={() => requestPurge([selectedNote])}
          onDismiss={() => setSelectedNote(null)}
        />
      )}
      {noteIdsToPurge && (
        <PurgeNotesDialog noteIds={noteIdsToPurge} onDismiss={() => setNoteIdsToPurge(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  retention: { flex: 1 },
  purgeButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  row: { marginBottom: CARD_GAP },
});
