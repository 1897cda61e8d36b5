import type { KeyValueStorage, StorageEntry } from '@/lib/storage/keyValueStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

type StorageCall = {
  method: keyof KeyValueStorage;
  keys: readonly string[];
  isWrite: boolean;
};

export type FakeStorage = KeyValueStorage & {
  rows: Map<string, string>;
  calls: StorageCall[];
  /** How many of the next read or write calls reject. Infinity fails all of them. */
  readFailureCount: number;
  writeFailureCount: number;
  /** A write that would take the stored values past this size rejects, as on a full disk. */
  capacityBytes: number;
  /** Awaited before a call takes effect. It can delay the call or make it reject. */
  beforeCall?: (call: StorageCall) => void | Promise<void>;
  /** Runs after each single row is written or removed. */
  afterRowChange?: () => void;
};

/**
 * An in-memory AsyncStorage with the limits of both platforms. As on Android, a row over 2 MB can
 * be written but not read. As on iOS, `multiSet` is not a transaction.
 */
export function createFakeStorage(initialRows: Iterable<StorageEntry> = []): FakeStorage {
  const rows = new Map(initialRows);

  async function runCall<Result>(call: StorageCall, operation: () => Result) {
    storage.calls.push(call);
    await storage.beforeCall?.(call);
    const counter = call.isWrite ? 'writeFailureCount' : 'readFailureCount';
    if (storage[counter] > 0) {
      storage[counter] -= 1;
      throw new Error(`Simulated ${call.method} failure.`);
    }
    if (call.method !== 'getAllKeys' && call.keys.length === 0) {
      throw new Error(`${call.method} was called without keys.`);
    }
    return operation();
  }

  function readRow(key: string) {
    const value = rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function exceedsCapacity([key, value]: StorageEntry) {
    if (storage.capacityBytes === Infinity) return false;
    const values = [...new Map(rows).set(key, value).values()];
    return values.reduce((sum, row) => sum + Buffer.byteLength(row), 0) > storage.capacityBytes;
  }

  function writeRow([key, value]: StorageEntry) {
    if (exceedsCapacity([key, value])) throw new Error('database or disk is full');
    // Native storage holds UTF-8, in which a lone surrogate becomes U+FFFD.
    rows.set(key, Buffer.from(value).toString());
    storage.afterRowChange?.();
  }

  function removeRow(key: string) {
    rows.delete(key);
    storage.afterRowChange?.();
  }

  const storage: FakeStorage = {
    rows,
    calls: [],
    readFailureCount: 0,
    writeFailureCount: 0,
    capacityBytes: Infinity,
    getAllKeys: () =>
      runCall({ method: 'getAllKeys', keys: [], isWrite: false }, () => [...rows.keys()]),
    getItem: (key) =>
      runCall({ method: 'getItem', keys: [key], isWrite: false }, () => readRow(key)),
    multiGet: (keys) =>
      runCall({ method: 'multiGet', keys, isWrite: false }, () =>
        keys.map((key) => [key, readRow(key)] as const),
      ),
    setItem: (key, value) =>
      runCall({ method: 'setItem', keys: [key], isWrite: true }, () => writeRow([key, value])),
    multiSet: (entries) =>
      runCall({ method: 'multiSet', keys: entries.map(([key]) => key), isWrite: true }, () =>
        entries.forEach(writeRow),
      ),
    multiRemove: (keys) =>
      runCall({ method: 'multiRemove', keys, isWrite: true }, () => keys.forEach(removeRow)),
  };
  return storage;
}
