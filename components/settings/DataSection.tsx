import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNoteActions } from '@/components/notes/useNoteActions';
import { useNoteSnapshot } from '@/components/notes/useNoteSnapshot';
import type { IconName } from '@/components/ui/Icon';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import {
  applyRestore,
  previewRestore,
  type RestorePreview,
  shareBackup,
} from '@/lib/export/backup';
import { importNote } from '@/lib/export/importNote';
import { getDeletedNotes } from '@/lib/notes/deletedNotes';

import { RestorePreviewDialog } from './RestorePreviewDialog';
import { type FileTaskName, useFileTask } from './useFileTask';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const stores = useStores();
  const showToast = useShowToast();
  const { openNote } = useNoteActions();
  const { runningTaskName, failure, runTask, clearFailure } = useFileTask();
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function pickBackup(): Promise<void> {
    setPreview(await previewRestore(sharing, stores));
  }

  async function mergeBackup({ backup }: RestorePreview): Promise<void> {
    setPreview(null);
    const isStored = await applyRestore(backup, stores);
    // useStorageMaintenance reports a failed write.
    if (isStored) showToast(t('data.restored'));
  }

  async function importTextFile(): Promise<void> {
    const note = await importNote(sharing, stores);
    if (note) openNote(note.id);
  }

  function renderTaskRow(
    name: FileTaskName,
    icon: IconName,
    task: () => Promise<void>,
  ): ReactElement {
    return (
      <SettingsRow
        icon={icon}
        iconColor="info"
        title={t(`data.${name}.title`)}
        description={t(`data.${name}.description`)}
        isBusy={runningTaskName === name}
        disabled={runningTaskName !== null}
        onPress={() => runTask(name, task)}
      />
    );
  }

  return (
    <>
      <SettingsSection title={t('settings.sections.data')}>
        {renderTaskRow('backup', 'share-outline', () => shareBackup(sharing, stores))}
        {renderTaskRow('restore', 'download-outline', pickBackup)}
        {renderTaskRow('import', 'document-text-outline', importTextFile)}
        <DeletedNotesRow />
      </SettingsSection>
      {preview && (
        <RestorePreviewDialog
          preview={preview}
          onConfirm={() => runTask('restore', () => mergeBackup(preview))}
          onDismiss={() => setPreview(null)}
        />
      )}
      {failure && <MessageDialog {...failure} onDismiss={clearFailure} />}
    </>
  );
}

function DeletedNotesRow(): ReactElement {
  const { t } = useTranslation();
  const deletedCount = getDeletedNotes(useNoteSnapshot().notes).length;
  return (
    <SettingsRow
      icon="trash-outline"
      iconColor="error"
      title={t('deletedNotes.title')}
      value={deletedCount > 0 ? String(deletedCount) : undefined}
      onPress={() => router.navigate('/recently-deleted')}
    />
  );
}
