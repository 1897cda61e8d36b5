import {
  launchStores,
  relaunchStores,
  setCurrentDate,
  waitUntilIdle,
} from '@/test/support/storeDriver';

let app;

beforeEach(async () => {
  setCurrentDate('2027-01-08T00:00:00.000Z');
  app = await launchStores();
});

afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('keeps a note with its title, total and dates across a restart', async () => {
    const { id } = app.notes.createNote('');
    setCurrentDate('2027-01-09T00:00:00.000Z');
    app.notes.saveNoteBody(id, 'Cake\nflour 100 g', { value: '100', unit: 'g' });

    expect((await relaunchStores(app)).getNote(id)).toMatchObject({
      title: 'Cake',
      body: 'Cake\nflour 100 g',
      lastTotal: '100',
      lastTotalUnit: 'g',
      createdAt: '2027-01-08T00:00:00.000Z',
      updatedAt: '2027-01-09T00:00:00.000Z',
    });
  });

  it('writes nothing for a blank note', async () => {
    app.notes.createNote('');
    await waitUntilIdle(app);

    expect(app.storage.rows.size).toBe(0);
  });

  it('keeps the date when the body is unchanged', () => {
    const { id } = app.notes.createNote('100');
    setCurrentDate('2027-01-09T00:00:00.000Z');
    app.notes.saveNoteBody(id, '100', { value: '100', unit: null });

    expect(app.getNote(id).updatedAt).toBe('2027-01-08T00:00:00.000Z');
  });

  it('writes only the saved note', async () => {
    app.notes.createNote('other');
    const { id } = app.notes.createNote('100');
    await waitUntilIdle(app);
    app.storage.calls.length = 0;

    app.notes.saveNoteBody(id, '200', { value: '200', unit: null });
    await waitUntilIdle(app);

    expect(app.storage.calls.flatMap((call) => call.keys)).toEqual([`kazunote:note:${id}`]);
  });

  it('keeps a note deleted when its editor saves after the deletion', () => {
    const { id } = app.notes.createNote('old');
    app.notes.deleteNote(id);
    app.notes.saveNoteBody(id, 'new');

    expect(app.getDeletedBodies()).toEqual(['new']);
  });
});

describe('closing', () => {
  it('discards a new note that holds only whitespace', async () => {
    const { id } = app.notes.createNote('');
    app.notes.saveNoteBody(id, 'a');
    await waitUntilIdle(app);
    app.notes.saveNoteBody(id, ' \n　');
    app.notes.closeNote(id);

    expect(app.getNote(id)).toBeUndefined();
    expect((await relaunchStores(app)).getNote(id)).toBeUndefined();
  });

  it('moves an emptied note to Recently deleted with the text that it had when opened', () => {
    const { id } = app.notes.createNote('first visit');
    app.notes.saveNoteBody(id, 'second visit');
    app.notes.closeNote(id);

    app.notes.saveNoteBody(id, 'second');
    app.notes.saveNoteBody(id, '');
    app.notes.closeNote(id);

    expect(app.getListedBodies()).toEqual([]);
    expect(app.getDeletedBodies()).toEqual(['second visit']);
  });

  it('keeps the text of an emptied note when the app is terminated before it closes', async () => {
    const { id } = app.notes.createNote('rent 72,000');
    app.notes.saveNoteBody(id, '', null);

    expect((await relaunchStores(app)).getDeletedBodies()).toEqual(['rent 72,000']);
  });

  it('lists an emptied note again once it has text', async () => {
    const { id } = app.notes.createNote('old');
    app.notes.saveNoteBody(id, '');
    await waitUntilIdle(app);
    app.notes.saveNoteBody(id, 'new');

    expect((await relaunchStores(app)).getListedBodies()).toEqual(['new']);
  });
});

describe('organizing', () => {
  it('edits a duplicate independently of its original', () => {
    const { id } = app.notes.createNote('100');
    const duplicate = app.notes.duplicateNote(id);
    app.notes.saveNoteBody(id, '200');

    expect(app.getNote(duplicate.id).body).toBe('100');
  });

  it('lists a pinned note above newer ones after a restart', async () => {
    const { id } = app.notes.createNote('older');
    setCurrentDate('2027-01-09T00:00:00.000Z');
    app.notes.createNote('newer');
    app.notes.setNotePinned(id, true);

    expect((await relaunchStores(app)).getListedBodies()).toEqual(['older', 'newer']);
  });
});

describe('Recently deleted', () => {
  it('restores a note after a restart', async () => {
    const { id } = app.notes.createNote('100');
    app.notes.deleteNote(id);
    const relaunched = await relaunchStores(app);
    relaunched.notes.restoreNote(id);

    expect((await relaunchStores(relaunched)).getListedBodies()).toEqual(['100']);
  });

  it('removes a permanently deleted note from storage', async () => {
    const { id } = app.notes.createNote('100');
    app.notes.deleteNote(id);
    await waitUntilIdle(app);
    app.notes.deleteNotesPermanently([id]);

    expect((await relaunchStores(app)).getNote(id)).toBeUndefined();
  });

  it('does not permanently delete a listed note', () => {
    app.notes.deleteNotesPermanently([app.notes.createNote('100').id]);

    expect(app.getListedBodies()).toEqual(['100']);
  });

  it.each([
    ['2027-02-06T23:59:59.999Z', ['100']],
    ['2027-02-07T00:00:00.000Z', []],
  ])('keeps a note for exactly 30 days: at %s it holds %j', async (timestamp, expected) => {
    app.notes.deleteNote(app.notes.createNote('100').id);
    setCurrentDate(timestamp);

    expect((await relaunchStores(app)).getDeletedBodies()).toEqual(expected);
  });
});
