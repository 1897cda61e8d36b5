import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createWriteQueue } from '@/lib/storage/writeQueue';

import type { NoteState } from './noteState';
import { createNoteStore } from './noteStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStorageFailureStore, type StorageFailureState } from './storageFailureStore';
import { createTemplateStore, type TemplateState } from './templateStore';
import { watchNoteTotals } from './watchNoteTotals';

export type Stores = {
  notes: StoreApi<NoteState>;
  templates: StoreApi<TemplateState>;
  settings: StoreApi<SettingsState>;
  storageFailures: StoreApi<StorageFailureState>;
  /**
   * Writes every unsaved change, those that failed earlier included. Call it when the app leaves
   * the foreground. Resolves to whether everything is stored.
   */
  flushWrites(): Promise<boolean>;
};

export function createStores(storage: KeyValueStorage): Stores {
  const storageFailures = createStorageFailureStore();
  const { reportWriteFailure, reportUnreadableRecords } = storageFailures.getState();
  const writeQueue = createWriteQueue(storage, reportWriteFailure);
  const persistence = { storage, writeQueue, reportUnreadableRecords };

  const settings = createSettingsStore(persistence);
  const notes = createNoteStore(persistence, () => settings.getState().settings);
  const templates = createTemplateStore(persistence);
  watchNoteTotals(notes, settings);
  return { notes, templates, settings, storageFailures, flushWrites: writeQueue.flushWrites };
}

/** Loads each store that is not loaded yet. Never rejects: a failure sets that store's `status`. */
export async function loadStores({ settings, notes, templates }: Stores): Promise<void> {
  await Promise.all([
    settings.getState().loadSettings(),
    notes.getState().loadNotes(),
    templates.getState().loadTemplates(),
  ]);
}
