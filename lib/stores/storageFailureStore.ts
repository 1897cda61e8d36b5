import { createStore, type StoreApi } from 'zustand/vanilla';

/** Failures that the user has not been told about. The UI shows each one and then clears it. */
export type StorageFailureState = {
  /** Set when a write and its one retry failed. The change stays in memory. */
  writeFailure: { cause: unknown } | null;
  /** Notes and templates that were skipped while loading. */
  unreadableRecordCount: number;
  reportWriteFailure(cause: unknown): void;
  reportUnreadableRecords(recordCount: number): void;
  clearWriteFailure(): void;
  clearUnreadableRecords(): void;
};

export function createStorageFailureStore(): StoreApi<StorageFailureState> {
  return createStore<StorageFailureState>()((set) => ({
    writeFailure: null,
    unreadableRecordCount: 0,
    reportWriteFailure: (cause) => set({ writeFailure: { cause } }),
    reportUnreadableRecords: (recordCount) =>
      set((state) => ({ unreadableRecordCount: state.unreadableRecordCount + recordCount })),
    clearWriteFailure: () => set({ writeFailure: null }),
    clearUnreadableRecords: () => set({ unreadableRecordCount: 0 }),
  }));
}
