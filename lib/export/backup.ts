import { getListedNotes } from '@/lib/notes/noteLists';
import type { SharingService } from '@/lib/sharing/SharingService';
import { loadStores, type Stores } from '@/lib/stores/createStores';

import { BACKUP_FORMAT_NAME, parseBackup, serializeBackup, type Backup } from './backupFormat';
import { FileError } from './FileError';
import { buildFileName } from './fileName';
import { planRestore } from './planRestore';
import { checkFileSize, readTextFile } from './readTextFile';

/** A valid backup, with how many notes and templates it would add and settings it would change. */
export type RestorePreview = {
  backup: Backup;
  noteCount: number;
  templateCount: number;
  settingCount: number;
};

async function requireLoadedStores(stores: Stores): Promise<void> {
  await loadStores(stores);
  for (const store of [stores.notes, stores.templates, stores.settings]) {
    const { status, loadError } = store.getState();
    if (status !== 'ready') throw new FileError('notLoaded', 'A store failed to load.', loadError);
  }
}

/**
 * Opens the share sheet with the notes, templates and settings as one file. Recently deleted notes
 * are left out. Rejects with a `FileError` rather than share a file that cannot be restored.
 */
export async function shareBackup(sharing: SharingService, stores: Stores): Promise<void> {
  await requireLoadedStores(stores);
  const content = serializeBackup({
    notes: getListedNotes(stores.notes.getState().notes),
    templates: stores.templates.getState().templates,
    settings: stores.settings.getState().settings,
  });
  checkFileSize(new TextEncoder().encode(content).length);
  const name = buildFileName(BACKUP_FORMAT_NAME, 'json', new Date());
  await sharing.shareFile({ name, type: 'json', content });
}

/**
 * Validates a backup that the user picks, and changes nothing. Resolves to null when they cancel,
 * and rejects with a `FileError` when the file is refused.
 */
export async function previewRestore(
  sharing: SharingService,
  stores: Stores,
): Promise<RestorePreview | null> {
  await requireLoadedStores(stores);
  const file = await sharing.pickFile('json');
  if (!file) return null;
  // A file cut inside a character must be reported as truncated, not as another encoding.
  const backup = parseBackup(await readTextFile(file, { allowTruncation: true }));
  const { notes, templates, settingsPatch } = planRestore(backup, stores);
  return {
    backup,
    noteCount: notes.length,
    templateCount: templates.length,
    settingCount: Object.keys(settingsPatch).length,
  };
}

/** Merges `backup` into the stores. Resolves to false when it could not all be written. */
export function applyRestore(backup: Backup, stores: Stores): Promise<boolean> {
  const { notes, templates, settingsPatch } = planRestore(backup, stores);
  stores.settings.getState().updateSettings(settingsPatch);
  stores.templates.getState().putTemplates(templates);
  stores.notes.getState().putNotes(notes);
  return stores.flushWrites();
}
