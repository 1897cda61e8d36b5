import { buildNewNote } from '@/lib/notes/noteChanges';

import { createFakeStorage } from './fakeStorage';
import { advanceTime, renderApp } from './renderApp';
import { launchStores } from './storeDriver';

/** A note is its body, or an object with `body` and any other fields of a note. */
export async function createSeededStorage({ notes = [], templates = [], settings = {} }) {
  const app = await launchStores();
  app.settings.updateSettings(settings);
  templates.forEach(({ name, body }) => app.templates.createTemplate(name, body));
  app.notes.putNotes(
    notes.map((note) =>
      typeof note === 'string' ? buildNewNote(note) : { ...buildNewNote(note.body), ...note },
    ),
  );
  await advanceTime(1000);
  await app.stores.flushWrites();
  return createFakeStorage(app.storage.rows);
}

/** Launches the whole app over stored `notes`, `templates` and `settings`. */
export async function renderSeededApp(content) {
  const services = await renderApp({ storage: await createSeededStorage(content) });
  await advanceTime(1000);
  return services;
}

export function getStoredText(storage) {
  return [...storage.rows.values()].join();
}
