import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  changeNoteText,
  getNoteText,
  pressButtons,
  renderEditor,
} from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';
import { queryNoteCards, submitField } from '@/test/support/tabActions';

it('exports a text file named after the title and the date', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  const { sharing } = await renderEditor('Trip\ncabin 290');
  await pressButtons('Note menu', 'Export as text');
  expect(sharing.sharedFiles).toMatchObject([{ name: 'Trip-20270108.txt' }]);
});

it('exports the results of an edit that is not recalculated yet', async () => {
  const { sharing } = await renderEditor('cabin 145');
  changeNoteText('cabin 145 × 2');
  await pressButtons('Note menu', 'Export as text');
  expect(sharing.sharedFiles[0].content).toContain('cabin 145 × 2  // = 290');
});

it('reports a failed export', async () => {
  const { sharing } = await renderEditor('cabin 290');
  sharing.isFailing = true;
  await pressButtons('Note menu', 'Export as CSV');
  expect(screen.getByText(/^Couldn’t export the note/)).toBeOnTheScreen();
});

it('cannot start an export while one is running', async () => {
  const { sharing } = await renderEditor('cabin 290');
  sharing.shareFile = jest.fn(() => new Promise(() => {}));
  await pressButtons('Note menu', 'Export as CSV', 'Export as CSV', 'Export as text');
  expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeBusy();
  expect(sharing.shareFile).toHaveBeenCalledTimes(1);
});

it('copies the note with its results', async () => {
  await renderEditor('Trip\ncabin 145 × 2');
  await pressButtons('Note menu', 'Copy with results');
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringContaining('Trip\ncabin 145 × 2  // = 290'),
  );
});

it('saves the note as a template', async () => {
  await renderEditor('Trip\ncabin 290');
  await pressButtons('Note menu', 'Save as template');
  await submitField('Template name', 'Getaway');
  await pressButtons('Back', 'New note', /^Getaway/);
  expect(getNoteText()).toBe('Trip\ncabin 290');
});

it('pins the note', async () => {
  await renderEditor('Trip');
  await pressButtons('Note menu', 'Pin', 'Back');
  expect(screen.getByRole('heading', { name: 'Pinned' })).toBeOnTheScreen();
});

it('continues in the duplicate and leaves the original unchanged', async () => {
  await renderEditor('Trip\ncabin 290');
  await pressButtons('Note menu', 'Duplicate');
  changeNoteText(getNoteText().replace('Trip', 'Copy'));
  await pressButton('Back');
  expect([queryNoteCards('Trip').length, queryNoteCards('Copy').length]).toEqual([1, 1]);
});

it('deletes the note after confirmation and returns to the list', async () => {
  await renderEditor('Trip');
  await pressButtons('Note menu', 'Delete', 'Delete');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

it('restores the latest text when the deletion is undone', async () => {
  await renderEditor('Trip');
  changeNoteText('Trip\ncabin 290');
  await pressButtons('Note menu', 'Delete', 'Delete');
  await advanceTime(500);
  await pressButtons('Undo', /^Trip,/);
  expect(getNoteText()).toBe('Trip\ncabin 290');
});

it('disables the export of a blank note', async () => {
  await renderEditor();
  await pressButton('Note menu');
  expect(screen.getByRole('button', { name: 'Export as text' })).toBeDisabled();
});
