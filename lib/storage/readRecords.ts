import { z } from 'zod';

import { chunkReferenceSchema, readChunkedBody, type ChunkReference } from './bodyChunks';
import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { readRows } from './readRows';
import { splitIntoBatches } from './splitIntoBatches';

export type TextRecord = { id: string; body: string };

export type RecordLocation<Item extends TextRecord> = {
  storage: KeyValueStorage;
  keyPrefix: string;
  schema: z.ZodType<Item>;
};

export type LoadedRecord<Item> = { record: Item; reference: ChunkReference | null };

const chunkedRowSchema = z.looseObject({ body: chunkReferenceSchema });

async function readChunkedRecord<Item extends TextRecord>(
  { storage, schema }: RecordLocation<Item>,
  key: string,
  row: string | null,
): Promise<LoadedRecord<Item> | null> {
  const fields = parseJson(row, chunkedRowSchema);
  if (!fields) return null;
  const body = await readChunkedBody(storage, key, fields.body);
  const record = schema.safeParse({ ...fields, body }).data;
  return record ? { record, reference: fields.body } : null;
}

/**
 * Reads the records at `recordKeys`, and leaves out those that are unreadable or invalid. Rejects
 * when none of several rows can be read, which is a failure of the storage and not of a record.
 */
export async function readRecords<Item extends TextRecord>(
  location: RecordLocation<Item>,
  recordKeys: string[],
): Promise<LoadedRecord<Item>[]> {
  const loadedRecords: LoadedRecord<Item>[] = [];
  let hasReadRow = false;
  for (const keys of splitIntoBatches(recordKeys)) {
    const rows = await readRows(location.storage, keys);
    hasReadRow ||= rows.some((row) => row !== null);
    for (const [index, key] of keys.entries()) {
      const record = parseJson(rows[index], location.schema);
      const loaded = record
        ? { record, reference: null }
        : await readChunkedRecord(location, key, rows[index]);
      if (loaded && location.keyPrefix + loaded.record.id === key) loadedRecords.push(loaded);
    }
  }
  if (recordKeys.length > 1 && !hasReadRow) {
    throw new Error(`None of ${recordKeys.length} rows under ${location.keyPrefix} is readable.`);
  }
  return loadedRecords;
}
