export type StorageEntry = readonly [key: string, value: string];

/** The part of AsyncStorage that the app uses. `multiSet` and `multiRemove` reject an empty list. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: readonly StorageEntry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};
