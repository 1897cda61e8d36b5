import { createFormatVersionWriter } from './formatVersion';
import type { KeyValueStorage } from './keyValueStorage';
import { retryOnce } from './retryOnce';

export type WriteOperation = () => Promise<void>;

export type WriteQueue = {
  /** `getPendingWrites` must keep returning an operation for a change until that one succeeds. */
  addSource(getPendingWrites: () => WriteOperation[]): void;
  /** Writes every pending change. Resolves to false when a write and its retry failed. */
  flushWrites(): Promise<boolean>;
};

/** Runs one write at a time, so that an older write can never finish after a newer one. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onWriteFailure: (cause: unknown) => void,
): WriteQueue {
  const sources: (() => WriteOperation[])[] = [];
  const writeFormatVersion = createFormatVersionWriter(storage);
  let lastFlush = Promise.resolve(true);
  let isFlushQueued = false;

  async function runPendingWrites(): Promise<boolean> {
    isFlushQueued = false;
    const errors: unknown[] = [];
    for (const operation of sources.flatMap((getPendingWrites) => getPendingWrites())) {
      try {
        await retryOnce(() => writeFormatVersion().then(operation));
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) onWriteFailure(errors[0]);
    return errors.length === 0;
  }

  return {
    addSource(getPendingWrites) {
      sources.push(getPendingWrites);
    },

    flushWrites() {
      if (!isFlushQueued) lastFlush = lastFlush.then(runPendingWrites, runPendingWrites);
      isFlushQueued = true;
      return lastFlush;
    },
  };
}
