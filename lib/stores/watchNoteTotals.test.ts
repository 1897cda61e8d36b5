import { buildNewNote } from '@/lib/notes/noteChanges';
import {
  launchStores,
  relaunchAfterEachRowChange,
  setCurrentDate,
  waitUntilIdle,
} from '@/test/support/storeDriver';

let app;
let noteId;

beforeEach(async () => {
  setCurrentDate('2027-01-08T00:00:00.000Z');
  app = await launchStores();
  noteId = app.notes.createNote('1000 税込').id;
  await waitUntilIdle(app);
});

afterEach(() => jest.useRealTimers());

it('computes the total of a body that was saved without one', async () => {
  app.notes.saveNoteBody(noteId, '2 kg\n3 kg');
  await waitUntilIdle(app);

  expect(app.getNote(noteId)).toMatchObject({ lastTotal: '5', lastTotalUnit: 'kg' });
});

it('recomputes a total after a change of tax rate and keeps the date', async () => {
  setCurrentDate('2027-01-09T00:00:00.000Z');
  app.settings.updateSettings({ taxRate: '0.2' });
  await waitUntilIdle(app);

  expect(app.getNote(noteId)).toMatchObject({
    lastTotal: '1200',
    updatedAt: '2027-01-08T00:00:00.000Z',
  });
});

it('uses the last of two rates that are set during one recomputation', async () => {
  app.settings.updateSettings({ taxRate: '0.2' });
  app.settings.updateSettings({ taxRate: '0.3' });
  await waitUntilIdle(app);

  expect(app.getNote(noteId).lastTotal).toBe('1300');
});

it('keeps an edit that is saved during a recomputation', async () => {
  app.settings.updateSettings({ taxRate: '0.2' });
  app.notes.saveNoteBody(noteId, '500', { value: '500', unit: null });
  await waitUntilIdle(app);

  expect(app.getNote(noteId)).toMatchObject({ body: '500', lastTotal: '500' });
});

it('rewrites no note after a change of a display setting', async () => {
  app.storage.calls.length = 0;
  app.settings.updateSettings({ decimals: 2 });
  await waitUntilIdle(app);

  const writes = app.storage.calls.filter((call) => call.isWrite);
  expect(writes.flatMap((call) => call.keys)).toEqual(['kazunote:settings']);
});

it('matches every total to the stored rate after a termination at any point', async () => {
  app.notes.putNotes([buildNewNote('1000 税込'), buildNewNote('1000 税込')]);

  const launches = await relaunchAfterEachRowChange(app, () =>
    app.settings.updateSettings({ taxRate: '0.2' }),
  );

  const outcomes = launches.map(({ settings, notes }) =>
    [settings.settings.taxRate, ...[...notes.notes.values()].map((note) => note.lastTotal)].join(),
  );
  expect([...new Set(outcomes)]).toEqual(['0.1,1100,1100,1100', '0.2,1200,1200,1200']);
});
