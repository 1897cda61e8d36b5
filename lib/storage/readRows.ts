import type { KeyValueStorage } from './keyValueStorage';

/** Returns the value of each key, or null where the row is missing or cannot be read. */
export async function readRows(
  storage: KeyValueStorage,
  keys: string[],
): Promise<(string | null)[]> {
  try {
    return (await storage.multiGet(keys)).map(([, value]) => value);
  } catch {
    // One unreadable row fails the whole multiGet.
    return Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
  }
}
