import { buildNewNote } from '@/lib/notes/noteChanges';
import { MAX_CHUNK_LENGTH } from '@/lib/storage/bodyChunks';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { launchStores, relaunchStores, waitUntilIdle } from '@/test/support/storeDriver';

import { loadStores } from './createStores';

let app;

beforeEach(async () => {
  app = await launchStores();
  app.notes.createNote('intact');
  await waitUntilIdle(app);
});

describe.each([
  ['a note that is not JSON', 'kazunote:note:a', '{"id":"a","bo'],
  ['a note with a wrong field type', 'kazunote:note:a', '{"id":"a","body":5}'],
  ['a note over the row limit', 'kazunote:note:a', 'x'.repeat(3_000_000)],
  ['a template that is not an object', 'kazunote:template:a', 'null'],
])('%s', (_description, key, value) => {
  let relaunched;

  beforeEach(async () => {
    app.storage.rows.set(key, value);
    relaunched = await relaunchStores(app);
  });

  it('does not stop other notes from loading', () => {
    expect(relaunched.getListedBodies()).toEqual(['intact']);
  });

  it('is reported once', async () => {
    await loadStores(relaunched.stores);

    expect(relaunched.failures.unreadableRecordCount).toBe(1);
  });

  it('is left untouched by later writes', async () => {
    relaunched.notes.createNote('new');
    await waitUntilIdle(relaunched);

    expect(relaunched.storage.rows.get(key)).toBe(value);
  });
});

it('skips a note with a missing chunk and keeps its other rows', async () => {
  app.notes.createNote('x'.repeat(MAX_CHUNK_LENGTH + 1));
  await waitUntilIdle(app);
  app.storage.rows.delete([...app.storage.rows.keys()].find((key) => key.endsWith('/1')));

  const relaunched = await relaunchStores(app);
  await waitUntilIdle(relaunched);

  expect(relaunched.getListedBodies()).toEqual(['intact']);
  expect([...relaunched.storage.rows.keys()]).toEqual([...app.storage.rows.keys()]);
});

describe('a failed load', () => {
  let relaunched;

  beforeEach(async () => {
    const storage = createFakeStorage(app.storage.rows);
    storage.readFailureCount = Infinity;
    relaunched = await launchStores(storage);
    storage.readFailureCount = 0;
  });

  it('sets the status of each store to failed', () => {
    const { notes, templates, settings } = relaunched;

    expect([notes.status, templates.status, settings.status]).toEqual([
      'failed',
      'failed',
      'failed',
    ]);
  });

  it('can be repeated, and keeps a note that was created in between', async () => {
    relaunched.notes.createNote('new');
    await loadStores(relaunched.stores);

    expect(relaunched.notes.status).toBe('ready');
    expect(relaunched.getListedBodies().sort()).toEqual(['intact', 'new']);
  });
});

it('fails the load when the keys are readable but no note is', async () => {
  app.notes.createNote('second');
  await waitUntilIdle(app);
  app.storage.beforeCall = ({ keys }) => {
    if (keys.some((key) => key.startsWith('kazunote:note:'))) throw new Error('I/O error');
  };

  expect((await launchStores(app.storage)).notes.status).toBe('failed');
});

it('neither loads nor changes data of a newer format version', async () => {
  app.storage.rows.set('kazunote:formatVersion', '2');
  const relaunched = await relaunchStores(app);
  relaunched.notes.createNote('new');
  await relaunched.stores.flushWrites();

  expect(relaunched.notes.status).toBe('failed');
  expect(relaunched.storage.rows).toEqual(app.storage.rows);
});

it('keeps a 5 MB note across a restart', async () => {
  const body = `※${'あ🍎'.repeat(1000)}\n`.repeat(750);
  const { id } = app.notes.createNote(body);

  expect(Buffer.byteLength(body)).toBeGreaterThan(5 * 1024 * 1024);
  expect((await relaunchStores(app)).getNote(id).body === body).toBe(true);
});

it('keeps a note whose characters each take six bytes in JSON', async () => {
  const body = '\u0001\ud800'.repeat(MAX_CHUNK_LENGTH);
  const { id } = app.notes.createNote(body);

  expect((await relaunchStores(app)).getNote(id).body === body).toBe(true);
});

it('keeps 10,000 notes across a restart', async () => {
  const bodies = Array.from({ length: 10_000 }, (_, index) => `item ${index}`);
  app.notes.putNotes(bodies.map(buildNewNote));

  expect((await relaunchStores(app)).getListedBodies().sort()).toEqual(
    ['intact', ...bodies].sort(),
  );
});
