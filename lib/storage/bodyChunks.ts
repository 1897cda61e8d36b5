import { z } from 'zod';

import { truncateText } from '@/lib/notes/truncateText';

import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { readRows } from './readRows';
import { getChunkKey } from './storageKeys';

/** JSON takes at most 6 bytes per code unit, which keeps a row under Android's 2 MB read limit. */
export const MAX_CHUNK_LENGTH = 256 * 1024;

/** Bounds the reads that a corrupt reference can cause. No JavaScript string needs more chunks. */
const MAX_CHUNK_COUNT = 8192;

/** Replaces a long `body` in its record's row. */
export const chunkReferenceSchema = z.object({
  revision: z.string(),
  chunkCount: z.int().min(1).max(MAX_CHUNK_COUNT),
});

export type ChunkReference = z.infer<typeof chunkReferenceSchema>;

export function splitIntoChunks(body: string): string[] {
  const chunks: string[] = [];
  for (let offset = 0; offset < body.length;) {
    const chunk = truncateText(body.slice(offset, offset + MAX_CHUNK_LENGTH + 1), MAX_CHUNK_LENGTH);
    chunks.push(chunk);
    offset += chunk.length;
  }
  return chunks;
}

export function getChunkKeys(
  recordKey: string,
  { revision, chunkCount }: ChunkReference,
): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(recordKey, revision, index));
}

/** Resolves to null when a chunk is missing or corrupt. */
export async function readChunkedBody(
  storage: KeyValueStorage,
  recordKey: string,
  reference: ChunkReference,
): Promise<string | null> {
  const rows = await readRows(storage, getChunkKeys(recordKey, reference));
  const chunks = rows.map((row) => parseJson(row, z.string()));
  return chunks.includes(null) ? null : chunks.join('');
}
