import * as fc from 'fast-check';

import { isBlankText } from '@/lib/notes/noteSummary';
import { getBackupContent, previewContent, restoreContent } from '@/test/support/backupDriver';
import { createFakeStorage } from '@/test/support/fakeStorage';
import {
  launchStores,
  relaunchAfterEachRowChange,
  relaunchStores,
  waitUntilIdle,
} from '@/test/support/storeDriver';

const NO_CHANGES = { noteCount: 0, templateCount: 0, settingCount: 0 };

let app;
let noteId;
let templateId;
let content;

beforeEach(async () => {
  app = await launchStores();
  noteId = app.notes.createNote('tea 100').id;
  app.notes.createNote('cake 400');
  templateId = app.templates.createTemplate('Budget', 'rent 72,000').id;
  app.settings.updateSettings({ taxRate: '0.05' });
  content = await getBackupContent(app);
});

it('leaves Recently deleted notes out of a backup', async () => {
  app.notes.deleteNote(noteId);

  expect(JSON.parse(await getBackupContent(app)).notes).toMatchObject([{ body: 'cake 400' }]);
});

it('refuses to back up when the stored data cannot be loaded', async () => {
  const storage = Object.assign(createFakeStorage(), { readFailureCount: Infinity });

  await expect(getBackupContent(await launchStores(storage))).rejects.toMatchObject({
    code: 'notLoaded',
  });
});

it('previews what a restore adds without writing', async () => {
  const target = await launchStores();

  const preview = await previewContent(target, content);
  await waitUntilIdle(target);

  expect(preview).toMatchObject({ noteCount: 2, templateCount: 1, settingCount: 1 });
  expect(target.storage.rows.size).toBe(0);
});

describe('over records that changed since the backup', () => {
  beforeEach(async () => {
    app.notes.saveNoteBody(noteId, 'tea 200');
    app.templates.renameTemplate(templateId, 'Rent');
    app.settings.updateSettings({ taxRate: '0.2' });
    await restoreContent(app, content);
  });

  it('keeps both versions of a note', () => {
    expect(app.getListedBodies().sort()).toEqual(['cake 400', 'tea 100', 'tea 200']);
  });

  it('keeps both versions of a template', () => {
    expect(app.templates.templates.map(({ name }) => name).sort()).toEqual(['Budget', 'Rent']);
  });

  it('keeps the changed setting', () => {
    expect(app.settings.settings.taxRate).toBe('0.2');
  });

  it('adds nothing the second time', async () => {
    expect(await previewContent(await relaunchStores(app), content)).toMatchObject(NO_CHANGES);
  });
});

it('brings a note back from Recently deleted without duplicating it', async () => {
  app.notes.deleteNote(noteId);
  await restoreContent(app, content);

  expect(app.getListedBodies().sort()).toEqual(['cake 400', 'tea 100']);
  expect(app.getDeletedBodies()).toEqual([]);
});

it('restores a note beside an unreadable record with its id', async () => {
  const key = `kazunote:note:${noteId}`;
  const target = await launchStores(createFakeStorage([[key, '{"corrupt']]));
  await restoreContent(target, content);

  expect(target.getListedBodies().sort()).toEqual(['cake 400', 'tea 100']);
  expect(target.storage.rows.get(key)).toBe('{"corrupt');
});

it('reports a restore that could not be written', async () => {
  const target = await launchStores(Object.assign(createFakeStorage(), { capacityBytes: 10 }));

  expect(await restoreContent(target, content)).toBe(false);
});

it('completes a restore that was terminated at any point when it is repeated', async () => {
  const target = await launchStores();
  const launches = await relaunchAfterEachRowChange(target, () => restoreContent(target, content));

  for (const launch of launches) {
    await restoreContent(launch, content);
    expect(launch.getListedBodies().sort()).toEqual(['cake 400', 'tea 100']);
    expect(launch.templates.templates).toEqual(app.templates.templates);
  }
});

it('restores any notes, templates and settings exactly on an empty device', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 40 }).filter((value) => !isBlankText(value));
  const deviceData = fc.record({
    notes: fc.array(fc.tuple(fc.oneof(text, fc.constant('1,980 税込')), fc.boolean())),
    templates: fc.array(fc.tuple(text, fc.string({ unit: 'binary' }))),
    settings: fc.record({
      taxRate: fc.nat(99).map((digits) => `0.${digits}`),
      decimals: fc.integer({ min: -1, max: 10 }),
      theme: fc.constantFrom('system', 'light', 'dark'),
    }),
  });

  const property = fc.asyncProperty(deviceData, async ({ notes, templates, settings }) => {
    const source = await launchStores();
    source.settings.updateSettings(settings);
    templates.forEach(([name, body]) => source.templates.createTemplate(name, body));
    for (const [body, isPinned] of notes) {
      source.notes.setNotePinned(source.notes.createNote(body).id, isPinned);
    }
    await waitUntilIdle(source);

    const target = await launchStores();
    await restoreContent(target, await getBackupContent(source));

    expect((await relaunchStores(target)).notes.notes).toEqual(source.notes.notes);
    expect(target.templates.templates).toEqual(source.templates.templates);
    expect(target.settings.settings).toEqual(source.settings.settings);
  });
  await fc.assert(property, { seed: 1 });
});
