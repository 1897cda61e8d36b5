import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AdBanner } from '@/components/ads/AdBanner';
import { IconButton } from '@/components/ui/IconButton';
import { useStores } from '@/context/StoresContext';
import { getNoteTitle } from '@/lib/notes/noteSummary';
import type { Note } from '@/lib/storage/recordSchemas';

import { EditorLayout } from './EditorLayout';
import { NoteMenu } from './sheets/NoteMenu';
import { useEditorStore } from './useEditorStore';

export function NoteEditorScreen({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  const { saveNoteBody, closeNote } = useStores().notes.getState();
  const { editor, savePendingEdits } = useEditorStore({
    body: note.body,
    saveBody: (body, total) => saveNoteBody(note.id, body, total),
    onClose: () => closeNote(note.id),
  });
  const isEditing = useStore(editor, (state) => state.isEditing);
  const title = useStore(editor, ({ page, text }) =>
    page.start === 0 ? getNoteTitle(text) : note.title,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(): void {
    savePendingEdits();
    setIsMenuOpen(true);
  }

  return (
    <>
      <EditorLayout
        editor={editor}
        title={title || t('notes.newNote')}
        headerAction={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('editor.header.menu')}
            onPress={openMenu}
          />
        }
        banner={<AdBanner isHidden={isEditing} />}
      />
      {isMenuOpen && (
        <NoteMenu note={note} editor={editor} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
