import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { STORAGE_KEYS } from '@/lib/storage/storageKeys';
import { changeAppState } from '@/test/support/appState';
import { renderEditor, typeNoteText } from '@/test/support/editorDriver';
import { advanceTime, pressButton, renderApp } from '@/test/support/renderApp';
import { createSeededStorage, getStoredText, renderSeededApp } from '@/test/support/seededApp';
import { getNoteCard } from '@/test/support/tabActions';

/** Leaves the editor with `text` unsaved. Later writes succeed. */
async function failToSave(text) {
  const { storage } = await renderEditor();
  storage.writeFailureCount = Infinity;
  await typeNoteText(text);
  await pressButton('Back');
  await advanceTime(1000);
  storage.writeFailureCount = 0;
  return storage;
}

it('reports a failed write in a toast', async () => {
  const storage = await failToSave('Lunch 700');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(getStoredText(storage)).not.toContain('Lunch 700');
});

it('writes again on Retry', async () => {
  const storage = await failToSave('Lunch 700');

  await pressButton('Retry');

  expect(getStoredText(storage)).toContain('Lunch 700');
});

it('reports a Retry that fails too', async () => {
  const storage = await failToSave('Lunch 700');
  storage.writeFailureCount = Infinity;

  await pressButton('Retry');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

it('writes again when the app leaves the foreground', async () => {
  const storage = await failToSave('Lunch 700');

  await changeAppState('background');

  expect(getStoredText(storage)).toContain('Lunch 700');
});

it('reports an unreadable note and lists the others', async () => {
  const storage = await createSeededStorage({ notes: ['Lunch'] });
  storage.rows.set(`${STORAGE_KEYS.notePrefix}corrupt`, '{');

  await renderApp({ storage });

  expect(screen.getByText(/^1 saved item couldn’t be read/)).toBeOnTheScreen();
  expect(getNoteCard('Lunch')).toBeOnTheScreen();
});

it('purges a note that expired while the app was in the background', async () => {
  const { storage } = await renderSeededApp({
    notes: [{ body: 'Lunch', deletedAt: new Date().toISOString() }],
  });
  jest.setSystemTime(addDays(new Date(), 31));

  await changeAppState('active');

  expect(getStoredText(storage)).not.toContain('Lunch');
});
