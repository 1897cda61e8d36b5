import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteNoteDialog } from '@/components/notes/DeleteNoteDialog';
import { useNoteActions } from '@/components/notes/useNoteActions';
import { TemplateNameDialog } from '@/components/templates/TemplateNameDialog';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { navigateBack } from '@/components/ui/navigateBack';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useTemplateStore } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import type { EditorStore } from '@/lib/editor/editorState';
import { isBlankText } from '@/lib/notes/noteSummary';
import type { Note } from '@/lib/storage/recordSchemas';

import { type OutputTarget, useNoteOutput } from './useNoteOutput';

const OUTPUT_ROWS = [
  { target: 'clipboard', icon: 'copy-outline', titleKey: 'editor.menu.copyNote' },
  { target: 'txt', icon: 'document-text-outline', titleKey: 'editor.menu.exportText' },
  { target: 'csv', icon: 'grid-outline', titleKey: 'editor.menu.exportCsv' },
] as const;

type Props = {
  /** Must hold the editor's current text. */
  note: Note;
  editor: EditorStore;
  onDismiss: () => void;
};

/** The sheet of actions for the open note, and the dialogs that it leads to. */
export function NoteMenu({ note, editor, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sendNote = useNoteOutput(editor);
  const { duplicateNote, togglePin } = useNoteActions();
  const createTemplate = useTemplateStore((state) => state.createTemplate);
  const [dialog, setDialog] = useState<'template' | 'delete' | null>(null);
  const [pendingTarget, setPendingTarget] = useState<OutputTarget | null>(null);

  function startOutput(target: OutputTarget): void {
    setPendingTarget(target);
    void sendNote(target).finally(onDismiss);
  }

  function saveAsTemplate(name: string): void {
    createTemplate(name, note.body);
    showToast(t('templates.saved'));
  }

  function togglePinAndDismiss(): void {
    togglePin(note);
    onDismiss();
  }

  function openDuplicate(): void {
    onDismiss();
    const duplicate = duplicateNote(note.id);
    if (duplicate) router.replace(`/note/${duplicate.id}`);
  }

  if (dialog === 'delete') {
    return <DeleteNoteDialog noteId={note.id} onDismiss={onDismiss} onDeleted={navigateBack} />;
  }
  if (dialog === 'template') {
    return (
      <TemplateNameDialog
        title={t('editor.menu.saveAsTemplate')}
        initialName={note.title}
        onSubmit={saveAsTemplate}
        onDismiss={onDismiss}
      />
    );
  }

  const rowProps = { accessory: false, disabled: pendingTarget !== null || isBlankText(note.body) };
  return (
    <BottomSheet title={note.title || t('notes.newNote')} onDismiss={onDismiss}>
      <SettingsSection>
        {OUTPUT_ROWS.map(({ target, icon, titleKey }) => (
          <SettingsRow
            key={target}
            {...rowProps}
            icon={icon}
            title={t(titleKey)}
            isBusy={pendingTarget === target}
            onPress={() => startOutput(target)}
          />
        ))}
      </SettingsSection>
      <SettingsSection>
        <SettingsRow
          {...rowProps}
          icon="albums-outline"
          iconColor="success"
          title={t('editor.menu.saveAsTemplate')}
          onPress={() => setDialog('template')}
        />
        <SettingsRow
          {...rowProps}
          icon={note.isPinned ? 'pin' : 'pin-outline'}
          iconColor="warning"
          title={t(note.isPinned ? 'notes.unpin' : 'notes.pin')}
          onPress={togglePinAndDismiss}
        />
        <SettingsRow
          {...rowProps}
          icon="duplicate-outline"
          iconColor="info"
          title={t('notes.duplicate')}
          onPress={openDuplicate}
        />
        <SettingsRow
          accessory={false}
          disabled={pendingTarget !== null}
          icon="trash-outline"
          iconColor="error"
          title={t('common.delete')}
          onPress={() => setDialog('delete')}
        />
      </SettingsSection>
    </BottomSheet>
  );
}
