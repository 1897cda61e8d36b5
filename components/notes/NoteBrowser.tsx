import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { LoadFailureView } from '@/components/ui/LoadFailureView';
import { LoadingView } from '@/components/ui/LoadingView';
import { StatusView } from '@/components/ui/StatusView';
import { getListedNotes } from '@/lib/notes/noteLists';
import { searchNotes } from '@/lib/notes/searchNotes';

import { NoNotesView } from './NoNotesView';
import { NoteList } from './NoteList';
import { SearchField } from './SearchField';
import { useNoteSnapshot } from './useNoteSnapshot';

/** The content of the Notes tab: the searchable list, or the state that replaces it. */
export function NoteBrowser(): ReactElement {
  const { t } = useTranslation();
  const { status, notes, now } = useNoteSnapshot();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listedNotes = useMemo(() => getListedNotes(notes), [notes]);
  const matchingNotes = useMemo(
    () => searchNotes(listedNotes, deferredQuery),
    [listedNotes, deferredQuery],
  );

  function openTemplatePicker(): void {
    // An active query would hide the new note on return.
    setQuery('');
    router.navigate('/new-note');
  }

  if (status === 'loading') return <LoadingView />;
  if (status === 'failed') return <LoadFailureView title={t('notes.loadFailed')} />;
  if (listedNotes.length === 0) return <NoNotesView onCreateNote={openTemplatePicker} />;

  return (
    <>
      <SearchField query={query} onChangeQuery={setQuery} />
      {matchingNotes.length > 0 ? (
        <NoteList notes={matchingNotes} query={deferredQuery} now={now} />
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.noMatch}>
          <StatusView
            icon="search-outline"
            title={t('notes.noMatchTitle')}
            message={t('notes.noMatchMessage')}
          />
        </KeyboardAvoidingView>
      )}
      <FloatingButton label={t('notes.newNote')} onPress={openTemplatePicker} />
    </>
  );
}

const styles = StyleSheet.create({ noMatch: { flex: 1 } });
