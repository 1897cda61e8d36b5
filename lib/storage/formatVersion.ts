import type { KeyValueStorage } from './keyValueStorage';
import { STORAGE_KEYS } from './storageKeys';

const FORMAT_VERSION = 1;

/** Rejects data from a newer release, because rewriting its records would drop their new fields. */
export async function checkFormatVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = Number(await storage.getItem(STORAGE_KEYS.formatVersion));
  if (storedVersion > FORMAT_VERSION) {
    throw new Error(`Stored format version ${storedVersion} is newer than ${FORMAT_VERSION}.`);
  }
}

/** Returns a function to await before each write. It stores the format version once per launch. */
export function createFormatVersionWriter(storage: KeyValueStorage): () => Promise<void> {
  let isWritten = false;
  return async () => {
    if (isWritten) return;
    await checkFormatVersion(storage);
    await storage.setItem(STORAGE_KEYS.formatVersion, String(FORMAT_VERSION));
    isWritten = true;
  };
}
