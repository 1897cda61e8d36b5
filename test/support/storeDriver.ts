import { getEvaluationKey } from '@/lib/engine';
import { getDeletedNotes } from '@/lib/notes/deletedNotes';
import { getListedNotes } from '@/lib/notes/noteLists';
import { createStores, loadStores } from '@/lib/stores/createStores';

import { createFakeStorage, type FakeStorage } from './fakeStorage';

export type StoreDriver = Awaited<ReturnType<typeof launchStores>>;

/** Loads the stores over `storage`. `notes`, `templates` and `settings` are their current states. */
export async function launchStores(storage: FakeStorage = createFakeStorage()) {
  const stores = createStores(storage);
  await loadStores(stores);
  return {
    storage,
    stores,
    get notes() {
      return stores.notes.getState();
    },
    get templates() {
      return stores.templates.getState();
    },
    get settings() {
      return stores.settings.getState();
    },
    get failures() {
      return stores.storageFailures.getState();
    },
    getNote: (id: string) => stores.notes.getState().notes.get(id),
    getListedBodies: () => getListedNotes(stores.notes.getState().notes).map(({ body }) => body),
    getDeletedBodies: () => getDeletedNotes(stores.notes.getState().notes).map(({ body }) => body),
  };
}

/** Waits until every total is computed and every write has been attempted. */
export async function waitUntilIdle(app: StoreDriver) {
  const currentKey = getEvaluationKey(app.settings.settings);
  while ([...app.notes.notes.values()].some((note) => note.totalSettingsKey !== currentKey)) {
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
  await app.stores.flushWrites();
}

/** Launches again over a copy of the stored rows, as after a termination while idle. */
export async function relaunchStores(app: StoreDriver) {
  await waitUntilIdle(app);
  return launchStores(createFakeStorage(app.storage.rows));
}

/** Runs `action`, and launches once for each point between two row changes at which it could stop. */
export async function relaunchAfterEachRowChange(app: StoreDriver, action: () => unknown) {
  await waitUntilIdle(app);
  const snapshots = [new Map(app.storage.rows)];
  app.storage.afterRowChange = () => snapshots.push(new Map(app.storage.rows));
  await action();
  await waitUntilIdle(app);
  const launches = await Promise.all(
    snapshots.map((rows) => launchStores(createFakeStorage(rows))),
  );
  await Promise.all(launches.map(waitUntilIdle));
  return launches;
}

/** Sets the date and leaves timers running. Undo it with `jest.useRealTimers`. */
export function setCurrentDate(timestamp: string) {
  jest.useFakeTimers({
    now: new Date(timestamp),
    doNotFake: ['setTimeout', 'performance', 'nextTick', 'queueMicrotask'],
  });
}
