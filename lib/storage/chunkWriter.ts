import { randomUUID } from 'expo-crypto';

import { getChunkKeys, splitIntoChunks, type ChunkReference } from './bodyChunks';
import type { KeyValueStorage } from './keyValueStorage';
import { getRecordKeyOfChunk } from './storageKeys';

type ChunkedBody = { body: string; reference: ChunkReference };

export type ChunkWriter = {
  /** Registers a body that was loaded from chunks. */
  trackBody(recordKey: string, chunkedBody: ChunkedBody): void;
  isTracked(chunkKey: string): boolean;
  /** Writes `body` under a new revision, unless the record's latest revision already holds it. */
  writeBody(recordKey: string, body: string): Promise<ChunkReference>;
  /** Removes the records' chunks, except those of `retained`. Call it after writing the records. */
  removeChunks(recordKeys: string[], retained?: ChunkReference): Promise<void>;
};

export function createChunkWriter(storage: KeyValueStorage): ChunkWriter {
  const latestBodies = new Map<string, ChunkedBody>();
  const chunkKeys = new Set<string>();

  function trackKeys(recordKey: string, reference: ChunkReference): string[] {
    const keys = getChunkKeys(recordKey, reference);
    keys.forEach((key) => chunkKeys.add(key));
    return keys;
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
    keys.forEach((key) => chunkKeys.delete(key));
  }

  return {
    trackBody(recordKey, chunkedBody) {
      trackKeys(recordKey, chunkedBody.reference);
      if (!latestBodies.has(recordKey)) latestBodies.set(recordKey, chunkedBody);
    },

    isTracked: (chunkKey) => chunkKeys.has(chunkKey),

    async writeBody(recordKey, body) {
      const latest = latestBodies.get(recordKey);
      if (latest?.body === body) return latest.reference;

      const chunks = splitIntoChunks(body);
      const reference = { revision: randomUUID(), chunkCount: chunks.length };
      const keys = trackKeys(recordKey, reference);
      try {
        for (const [index, key] of keys.entries()) {
          await storage.setItem(key, JSON.stringify(chunks[index]));
        }
      } catch (error) {
        // On a full disk, a partial revision would take the space that smaller writes need.
        await removeKeys(keys);
        throw error;
      }
      latestBodies.set(recordKey, { body, reference });
      return reference;
    },

    removeChunks(recordKeys, retained) {
      if (!retained) recordKeys.forEach((recordKey) => latestBodies.delete(recordKey));
      const retainedKeys = retained ? recordKeys.flatMap((key) => getChunkKeys(key, retained)) : [];
      return removeKeys(
        [...chunkKeys].filter(
          (key) => recordKeys.includes(getRecordKeyOfChunk(key)) && !retainedKeys.includes(key),
        ),
      );
    },
  };
}
