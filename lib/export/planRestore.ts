import { randomUUID } from 'expo-crypto';

import { buildNote } from '@/lib/notes/noteChanges';
import { isBlankText } from '@/lib/notes/noteSummary';
import type { Note, Template } from '@/lib/storage/recordSchemas';
import { DEFAULT_APP_SETTINGS, SETTING_NAMES, type Settings } from '@/lib/storage/settingsSchema';
import type { Stores } from '@/lib/stores/createStores';

import type { Backup } from './backupFormat';

/** What a restore adds to the device. */
export type RestorePlan = {
  notes: Note[];
  templates: Template[];
  settingsPatch: Partial<Settings>;
};

type MergeRecord = { id: string; createdAt: string; body: string; name?: string };

function getContentKey({ createdAt, name, body }: MergeRecord): string {
  return JSON.stringify([createdAt, name, body]);
}

/**
 * Returns a function that finds a backup record on the device: the record with its id and content,
 * or else the copy that an earlier restore added under a new id.
 */
function createRecordMatcher<Item extends MergeRecord>(
  deviceRecords: readonly Item[],
  backupRecords: readonly MergeRecord[],
): (backupRecord: MergeRecord) => Item | undefined {
  const backupIds = new Set(backupRecords.map(({ id }) => id));
  const recordsById = new Map(deviceRecords.map((record) => [record.id, record]));
  const otherRecords = deviceRecords.filter(({ id }) => !backupIds.has(id));
  const recordsByContent = new Map(otherRecords.map((record) => [getContentKey(record), record]));

  return (backupRecord) => {
    const record = recordsById.get(backupRecord.id);
    const isUnchanged = record?.body === backupRecord.body && record.name === backupRecord.name;
    return isUnchanged ? record : recordsByContent.get(getContentKey(backupRecord));
  };
}

function assignUnusedId<Item extends MergeRecord>(record: Item, usedIds: Set<string>): Item {
  return usedIds.has(record.id) ? { ...record, id: randomUUID() } : record;
}

function planNotes(backup: Backup, stores: Stores): Note[] {
  const { notes, unreadableIds } = stores.notes.getState();
  const findMatch = createRecordMatcher([...notes.values()], backup.notes);
  const usedIds = new Set([...notes.keys(), ...unreadableIds]);
  return backup.notes
    .filter((backupNote) => !isBlankText(backupNote.body))
    .flatMap((backupNote) => {
      const match = findMatch(backupNote);
      if (!match) return [buildNote(assignUnusedId(backupNote, usedIds))];
      return match.deletedAt === null ? [] : [{ ...match, deletedAt: null }];
    });
}

function planTemplates(backup: Backup, stores: Stores): Template[] {
  const { templates, unreadableIds } = stores.templates.getState();
  const findMatch = createRecordMatcher(templates, backup.templates);
  const usedIds = new Set([...templates.map(({ id }) => id), ...unreadableIds]);
  return backup.templates
    .filter((template) => !findMatch(template))
    .map((template) => assignUnusedId(template, usedIds));
}

/** A setting that the user changed on this device keeps its value. */
function planSettings(backup: Backup, stores: Stores): Partial<Settings> {
  const { settings } = stores.settings.getState();
  const names = SETTING_NAMES.filter(
    (name) =>
      settings[name] === DEFAULT_APP_SETTINGS[name] && settings[name] !== backup.settings[name],
  );
  return Object.fromEntries(names.map((name) => [name, backup.settings[name]]));
}

/** Changes nothing. Where a record differs from the backup's, the plan keeps both versions. */
export function planRestore(backup: Backup, stores: Stores): RestorePlan {
  return {
    notes: planNotes(backup, stores),
    templates: planTemplates(backup, stores),
    settingsPatch: planSettings(backup, stores),
  };
}
