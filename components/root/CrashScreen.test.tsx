import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import * as breakdownBar from '@/components/breakdown/BreakdownBar';
import { changeNoteText, renderEditor } from '@/test/support/editorDriver';
import { advanceTime, pressButton, restartApp } from '@/test/support/renderApp';
import { getNoteCard } from '@/test/support/tabActions';

function throwRenderError() {
  throw new Error('Simulated render error.');
}

async function crashWhileTyping(text) {
  const NoteTextInput = jest.fn((props) => <TextInput {...props} />);
  const services = await renderEditor('Lunch', { NoteTextInput });
  NoteTextInput.mockImplementation(throwRenderError);
  changeNoteText(text);
  await advanceTime();
  return services;
}

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('replaces a screen that fails to render', async () => {
  await crashWhileTyping('Lunch 700');

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('replaces a sheet that fails to render', async () => {
  jest.spyOn(breakdownBar, 'BreakdownBar').mockImplementation(throwRenderError);
  await renderEditor('Lunch 700');

  await pressButton(/^Note total/);

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('stores the text that was not autosaved yet', async () => {
  const services = await crashWhileTyping('Dinner 900');

  await restartApp(services);

  expect(getNoteCard('Dinner 900')).toBeOnTheScreen();
});

it('leads back to the notes list', async () => {
  await crashWhileTyping('Dinner 900');

  await pressButton('Back to notes');

  expect(getNoteCard('Dinner 900')).toBeOnTheScreen();
});
