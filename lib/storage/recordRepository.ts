import { MAX_CHUNK_LENGTH } from './bodyChunks';
import { createChunkWriter } from './chunkWriter';
import { checkFormatVersion } from './formatVersion';
import { readRecords, type RecordLocation, type TextRecord } from './readRecords';
import { splitIntoBatches } from './splitIntoBatches';
import { getRecordKeyOfChunk, isChunkKey } from './storageKeys';
import type { WriteOperation } from './writeQueue';

/** Notes or templates, one row each. Changes are staged, and stay staged until they are written. */
export type RecordRepository<Item> = {
  loadRecords(): Promise<{ records: Item[]; unreadableIds: string[] }>;
  stageRecord(record: Item): void;
  stageRemoval(id: string): void;
  /** The operations that write the staged changes. They must run one at a time. */
  getPendingWrites(): WriteOperation[];
};

export function createRecordRepository<Item extends TextRecord>(
  location: RecordLocation<Item>,
): RecordRepository<Item> {
  const { storage, keyPrefix } = location;
  const chunkWriter = createChunkWriter(storage);
  const stagedRecords = new Map<string, Item>();
  const stagedRemovalKeys = new Set<string>();
  /** A staged record in this set has failed to be written. */
  const attemptedRecords = new WeakSet<Item>();
  const getKey = (record: Item): string => keyPrefix + record.id;
  const needsChunks = (record: Item): boolean => record.body.length > MAX_CHUNK_LENGTH;

  /** A record that was staged again during its write stays staged. */
  function unstageRecord(record: Item): void {
    if (stagedRecords.get(record.id) === record) stagedRecords.delete(record.id);
  }

  async function writeShortRecords(records: Item[]): Promise<void> {
    records.forEach((record) => attemptedRecords.add(record));
    await storage.multiSet(records.map((record) => [getKey(record), JSON.stringify(record)]));
    await chunkWriter.removeChunks(records.map(getKey));
    records.forEach(unstageRecord);
  }

  /** Chunks, then the row that points to them, then cleanup: the row always has a complete body. */
  async function writeLongRecord(record: Item): Promise<void> {
    const key = getKey(record);
    const reference = await chunkWriter.writeBody(key, record.body);
    await storage.setItem(key, JSON.stringify({ ...record, body: reference }));
    await chunkWriter.removeChunks([key], reference);
    unstageRecord(record);
  }

  async function removeRows(keys: string[]): Promise<void> {
    await storage.multiRemove(keys);
    await chunkWriter.removeChunks(keys);
    keys.forEach((key) => stagedRemovalKeys.delete(key));
  }

  /** A record that does not fit on the disk fails its whole batch, so new changes get their own. */
  function splitShortRecords(records: Item[]): Item[][] {
    return [
      ...splitIntoBatches(records.filter((record) => !attemptedRecords.has(record))),
      ...splitIntoBatches(records.filter((record) => attemptedRecords.has(record))),
    ];
  }

  /** An interrupted write leaves chunks behind. Those of an unreadable record are kept. */
  function stageOrphanRemovals(chunkKeys: string[], unreadableKeys: Set<string>): void {
    chunkKeys
      .filter((key) => !chunkWriter.isTracked(key) && !unreadableKeys.has(getRecordKeyOfChunk(key)))
      .forEach((key) => stagedRemovalKeys.add(key));
  }

  return {
    async loadRecords() {
      await checkFormatVersion(storage);
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const recordKeys = keys.filter((key) => !isChunkKey(key));
      const loadedRecords = await readRecords(location, recordKeys);

      const unreadableKeys = new Set(recordKeys);
      for (const { record, reference } of loadedRecords) {
        unreadableKeys.delete(getKey(record));
        if (reference) chunkWriter.trackBody(getKey(record), { body: record.body, reference });
      }
      stageOrphanRemovals(keys.filter(isChunkKey), unreadableKeys);
      return {
        records: loadedRecords.map(({ record }) => record),
        unreadableIds: [...unreadableKeys].map((key) => key.slice(keyPrefix.length)),
      };
    },

    stageRecord(record) {
      stagedRemovalKeys.delete(getKey(record));
      stagedRecords.set(record.id, record);
    },

    stageRemoval(id) {
      stagedRecords.delete(id);
      stagedRemovalKeys.add(keyPrefix + id);
    },

    getPendingWrites() {
      const records = [...stagedRecords.values()];
      const shortRecords = records.filter((record) => !needsChunks(record));
      // Removals come first, because they free space on a full disk.
      return [
        ...splitIntoBatches([...stagedRemovalKeys]).map((keys) => () => removeRows(keys)),
        ...splitShortRecords(shortRecords).map((batch) => () => writeShortRecords(batch)),
        ...records.filter(needsChunks).map((record) => () => writeLongRecord(record)),
      ];
    },
  };
}
