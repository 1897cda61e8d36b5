import { z } from 'zod';

import type { NoteContent } from '@/lib/notes/noteChanges';
import { storedNoteSchema, templateSchema, type Template } from '@/lib/storage/recordSchemas';
import { settingsSchema, type Settings } from '@/lib/storage/settingsSchema';

import { FileError } from './FileError';

export const BACKUP_FORMAT_NAME = 'kazunote-backup';
const BACKUP_FORMAT_VERSION = 1;

export type Backup = {
  notes: readonly NoteContent[];
  templates: readonly Template[];
  settings: Settings;
};

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), version: z.int().min(1) });

// `z.array` would copy a list before its first invalid item is found.
const listSchema = z.custom<unknown[]>(Array.isArray);

const contentSchema = z.object({
  notes: listSchema,
  templates: listSchema,
  settings: settingsSchema,
});

const backupNoteSchema = storedNoteSchema.pick({
  id: true,
  body: true,
  createdAt: true,
  updatedAt: true,
  isPinned: true,
});

export function serializeBackup({ notes, templates, settings }: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    settings,
    templates,
    notes: notes.map(({ id, body, createdAt, updatedAt, isPinned }) => ({
      id,
      body,
      createdAt,
      updatedAt,
      isPinned,
    })),
  });
}

function parseDocument(text: string): unknown {
  if (!text.includes(`"${BACKUP_FORMAT_NAME}"`)) {
    throw new FileError('notBackup', `File does not contain "${BACKUP_FORMAT_NAME}".`);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError('truncated', 'Backup is not complete JSON.', error);
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new FileError('damaged', 'Backup has an invalid value.', result.error);
  return result.data;
}

/** Stops at the first invalid record, so that a bad file cannot produce millions of issues. */
function parseRecords<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  values: unknown[],
): Item[] {
  const records = values.map((value) => parseValue(schema, value));
  if (new Set(records.map((record) => record.id)).size < records.length) {
    throw new FileError('damaged', 'Backup has two records with the same id.');
  }
  return records;
}

/** Throws a `FileError` unless the whole of `text` is valid. Unknown fields are dropped. */
export function parseBackup(text: string): Backup {
  const document = parseDocument(text);
  const header = headerSchema.safeParse(document).data;
  if (!header) throw new FileError('notBackup', 'File has no valid format and version fields.');
  if (header.version > BACKUP_FORMAT_VERSION) {
    const message = `Backup version ${header.version} is newer than ${BACKUP_FORMAT_VERSION}.`;
    throw new FileError('newerVersion', message);
  }
  const { notes, templates, settings } = parseValue(contentSchema, document);
  return {
    notes: parseRecords(backupNoteSchema, notes),
    templates: parseRecords(templateSchema, templates),
    settings,
  };
}
