import { MAX_CHUNK_LENGTH } from '@/lib/storage/bodyChunks';
import { createFakeStorage } from '@/test/support/fakeStorage';
import {
  launchStores,
  relaunchAfterEachRowChange,
  waitUntilIdle,
} from '@/test/support/storeDriver';

const BODIES = {
  short: 'old',
  'another short': 'new',
  long: 'あ'.repeat(2 * MAX_CHUNK_LENGTH + 1),
  'another long': 'い'.repeat(2 * MAX_CHUNK_LENGTH + 1),
};

let app;

beforeEach(async () => {
  app = await launchStores();
});

async function createStoredNote(body) {
  const { id } = app.notes.createNote(body);
  await waitUntilIdle(app);
  return id;
}

/** Keeps a failure message short when a body has half a million characters. */
function getBodyName(note) {
  if (!note) return 'absent';
  return Object.keys(BODIES).find((name) => BODIES[name] === note.body) ?? 'mixed';
}

async function getStoredNote(id) {
  return (await launchStores(createFakeStorage(app.storage.rows))).getNote(id);
}

function waitForQueuedWrites() {
  return new Promise(setImmediate);
}

describe('a failed write', () => {
  it('is retried without a report', async () => {
    const id = await createStoredNote('old');
    app.storage.writeFailureCount = 1;
    app.notes.saveNoteBody(id, 'new', null);
    await waitForQueuedWrites();

    expect((await getStoredNote(id)).body).toBe('new');
    expect(app.failures.writeFailure).toBeNull();
  });

  describe('whose retry fails', () => {
    let id;

    beforeEach(async () => {
      id = await createStoredNote('old');
      app.storage.writeFailureCount = 2;
      app.notes.saveNoteBody(id, 'new', null);
      await waitForQueuedWrites();
    });

    it('is reported with its cause', () => {
      expect(app.failures.writeFailure.cause.message).toBe('Simulated multiSet failure.');
    });

    it('leaves the new text in memory and the old text in storage', async () => {
      expect(app.getNote(id).body).toBe('new');
      expect((await getStoredNote(id)).body).toBe('old');
    });

    it('is written by the next flush', async () => {
      expect(await app.stores.flushWrites()).toBe(true);
      expect((await getStoredNote(id)).body).toBe('new');
    });

    it('is written by the next save, even of the same text', async () => {
      app.notes.saveNoteBody(id, 'new', null);
      await waitForQueuedWrites();

      expect((await getStoredNote(id)).body).toBe('new');
    });
  });
});

it('stores the newer text when an older write is slow', async () => {
  const id = await createStoredNote('first');
  let finishSlowWrite;
  app.storage.beforeCall = () => new Promise((resolve) => (finishSlowWrite = resolve));
  app.notes.saveNoteBody(id, 'second', null);
  await waitForQueuedWrites();

  app.storage.beforeCall = undefined;
  app.notes.saveNoteBody(id, 'third', null);
  await waitForQueuedWrites();
  finishSlowWrite();
  await waitForQueuedWrites();

  expect((await getStoredNote(id)).body).toBe('third');
});

it('stores a note while an earlier short note does not fit on the disk', async () => {
  app.storage.capacityBytes = 5_000;
  await createStoredNote('あ'.repeat(5_000));
  const id = await createStoredNote('tea 300');

  expect((await getStoredNote(id)).body).toBe('tea 300');
});

describe('on a disk too full for a second copy of a long note', () => {
  let id;

  beforeEach(async () => {
    id = await createStoredNote(BODIES.long);
    app.storage.capacityBytes = 1.6 * Buffer.byteLength(BODIES.long);
  });

  it('keeps the old text of that note', async () => {
    app.notes.saveNoteBody(id, BODIES['another long'], null);

    expect(await app.stores.flushWrites()).toBe(false);
    expect(getBodyName(await getStoredNote(id))).toBe('long');
  });

  it('still stores other notes', async () => {
    app.notes.saveNoteBody(id, BODIES['another long'], null);
    await app.stores.flushWrites();
    const otherId = await createStoredNote('う'.repeat(MAX_CHUNK_LENGTH));

    expect((await getStoredNote(otherId)).body).toHaveLength(MAX_CHUNK_LENGTH);
  });

  it('still deletes that note', async () => {
    app.notes.deleteNote(id);

    expect(await app.stores.flushWrites()).toBe(true);
  });
});

describe('a termination after any row change', () => {
  it.each([
    ['short', 'another short'],
    ['short', 'long'],
    ['long', 'short'],
    ['long', 'another long'],
  ])('leaves the old or the new text when a %s body becomes %s', async (oldName, newName) => {
    const id = await createStoredNote(BODIES[oldName]);

    const launches = await relaunchAfterEachRowChange(app, () =>
      app.notes.saveNoteBody(id, BODIES[newName]),
    );

    const outcomes = launches.map((launch) => getBodyName(launch.getNote(id)));
    expect([...new Set(outcomes)]).toEqual([oldName, newName]);
  });

  it('leaves a whole note when it is deleted and restored', async () => {
    const id = await createStoredNote(BODIES.long);

    const launches = await relaunchAfterEachRowChange(app, async () => {
      app.notes.deleteNote(id);
      await app.stores.flushWrites();
      app.notes.restoreNote(id);
    });

    const outcomes = launches.map((launch) => getBodyName(launch.getNote(id)));
    expect(outcomes).toEqual(['long', 'long', 'long']);
  });

  it('leaves a whole note or no rows when it is created and permanently deleted', async () => {
    let id;
    const launches = await relaunchAfterEachRowChange(app, async () => {
      id = await createStoredNote(BODIES.long);
      app.notes.deleteNote(id);
      app.notes.deleteNotesPermanently([id]);
    });

    const outcomes = launches.map(({ storage, getNote }) => {
      const rowCount = [...storage.rows.keys()].filter((key) => key.includes(id)).length;
      return `${getBodyName(getNote(id))} in ${rowCount} rows`;
    });
    expect([...new Set(outcomes)]).toEqual(['absent in 0 rows', 'long in 4 rows']);
  });
});
