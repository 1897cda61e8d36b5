import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { queryBanner } from '@/test/support/adActions';
import { changeAppState } from '@/test/support/appState';
import {
  changeNoteText,
  getNoteText,
  getResultTexts,
  openLink,
  pressButtons,
  renderEditor,
  selectText,
} from '@/test/support/editorDriver';
import { advanceTime, pressButton, renderApp, restartApp } from '@/test/support/renderApp';
import { createSeededStorage, renderSeededApp } from '@/test/support/seededApp';
import { getNoteCard } from '@/test/support/tabActions';

function getStoredText(storage) {
  return [...storage.rows.values()].join();
}

describe('opening', () => {
  it('shows the results in the first render', async () => {
    await renderSeededApp({ notes: ['Trip\r\ncabin 145 × 2\rtotal'] });
    fireEvent.press(getNoteCard('Trip'));
    expect(getResultTexts()).toEqual(['', '290', '290']);
    await advanceTime();
  });

  it('leads back to the list from a note that does not exist', async () => {
    await renderApp();
    await openLink('/note/missing');
    expect(screen.getByText('Note not found')).toBeOnTheScreen();
    await pressButton('Go back');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it('shows progress while the notes load', async () => {
    const storage = await createSeededStorage({ notes: [{ id: 'trip', body: 'Trip' }] });
    storage.getAllKeys = () => new Promise(() => {});
    await renderApp({ storage });
    await openLink('/note/trip');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('opens the note when a failed load is retried', async () => {
    const storage = await createSeededStorage({ notes: [{ id: 'trip', body: 'Trip' }] });
    const getAllKeys = jest
      .spyOn(storage, 'getAllKeys')
      .mockRejectedValue(new Error('Simulated read failure.'));
    await renderApp({ storage });
    await openLink('/note/trip');
    getAllKeys.mockRestore();
    await pressButton('Try again');
    expect(getNoteText()).toBe('Trip');
  });
});

describe('saving', () => {
  it('keeps the note across a restart', async () => {
    const services = await renderEditor('Trip\ncabin 290');
    await advanceTime(500);
    await restartApp(services);
    await pressButton(/^Trip,/);
    expect(getNoteText()).toBe('Trip\ncabin 290');
  });

  it('saves the last keystroke with its own total on leaving the editor', async () => {
    await renderEditor('Trip\ncabin 29');
    changeNoteText('Trip\ncabin 29×3');
    await pressButton('Back');
    expect(getNoteCard('Trip')).toHaveTextContent(/87/);
  });

  it('saves at once on leaving the app', async () => {
    const { storage } = await renderEditor();
    changeNoteText('cabin 290');
    await changeAppState('background');
    expect(getStoredText(storage)).toContain('cabin 290');
  });

  it('saves the text whose render crashes the screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const NoteTextInput = jest.fn((props) => <TextInput {...props} />);
    const { storage } = await renderEditor('', { NoteTextInput });
    NoteTextInput.mockImplementation(() => {
      throw new Error('Simulated render failure.');
    });
    changeNoteText('cabin 290');
    await advanceTime();
    consoleError.mockRestore();
    expect(getStoredText(storage)).toContain('cabin 290');
  });

  it('keeps the text in the editor and reports a failed write', async () => {
    const { storage } = await renderEditor();
    storage.writeFailureCount = Infinity;
    changeNoteText('cabin 290');
    await advanceTime(2000);
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getNoteText()).toBe('cabin 290');
  });

  it('discards a note that is blank on close', async () => {
    await renderEditor(' \n');
    await pressButton('Back');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });
});

it('shows the first line as the title while it is typed', async () => {
  await renderEditor();
  changeNoteText('Lake weekend');
  expect(screen.getByRole('heading', { name: 'Lake weekend' })).toBeOnTheScreen();
});

it('shows the banner only while no keyboard is open', async () => {
  await renderEditor('cabin 290');
  expect(queryBanner()).toBeNull();
  await pressButton('Hide keyboard');
  expect(queryBanner()).toBeOnTheScreen();
});

it('inserts an example from the guide on its own line', async () => {
  await renderEditor('cabin 290\ntotal');
  selectText(3);
  await pressButtons('How to write', /Lunch 1,200 × 3/);
  expect(getNoteText()).toBe('cabin 290\nLunch 1,200 × 3\ntotal');
});
