import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { WriteQueue } from '@/lib/storage/writeQueue';

/** What each store needs in order to load and write its data. */
export type Persistence = {
  storage: KeyValueStorage;
  writeQueue: WriteQueue;
  reportUnreadableRecords(recordCount: number): void;
};
