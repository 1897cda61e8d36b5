export const STORAGE_KEYS = {
  formatVersion: 'kazunote:formatVersion',
  settings: 'kazunote:settings',
  entitlement: 'kazunote:entitlement',
  notePrefix: 'kazunote:note:',
  templatePrefix: 'kazunote:template:',
} as const;

const CHUNK_KEY_SEPARATOR = '/';

export function getChunkKey(recordKey: string, revision: string, index: number): string {
  return [recordKey, revision, index].join(CHUNK_KEY_SEPARATOR);
}

export function isChunkKey(key: string): boolean {
  return key.includes(CHUNK_KEY_SEPARATOR);
}

export function getRecordKeyOfChunk(chunkKey: string): string {
  return chunkKey.slice(0, chunkKey.indexOf(CHUNK_KEY_SEPARATOR));
}
