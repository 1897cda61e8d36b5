import type { KeyValueStorage } from './keyValueStorage';

/**
 * Returns the value of each key, or null where the row cannot be read. Rejects when none of several
 * rows can be read, which is a failure of the storage and not of a row.
 */
export async function readRows(
  storage: KeyValueStorage,
  keys: string[],
): Promise<(string | null)[]> {
  try {
    return (await storage.multiGet(keys)).map(([, value]) => value);
  } catch (error) {
    // One unreadable row fails the whole multiGet.
    const reads = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    if (reads.length > 1 && reads.every((read) => read.status === 'rejected')) throw error;
    return reads.map((read) => (read.status === 'fulfilled' ? read.value : null));
  }
}
