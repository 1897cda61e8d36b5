import { screen } from '@testing-library/react-native';

import { getNoteText } from '@/test/support/editorDriver';
import { pressButton, renderApp } from '@/test/support/renderApp';
import { getStoredText } from '@/test/support/seededApp';
import { openTab } from '@/test/support/tabActions';

let storage;

beforeEach(async () => {
  ({ storage } = await renderApp());
  await openTab('Templates');
  await pressButton('Example notes');
  await pressButton('Recipe');
});

it('previews an example with its results', () => {
  expect(screen.getByText('585 g')).toBeOnTheScreen();
});

it('stores nothing while an example is only previewed', () => {
  expect(getStoredText(storage)).not.toContain('Recipe');
});

it('turns a picked example into a note', async () => {
  await pressButton('Use as note');

  expect(getNoteText()).toMatch(/^Recipe\nscale = 1.5\n/);
});

it('turns a picked example into a template', async () => {
  await pressButton('Save as template');

  expect(screen.getByRole('button', { name: 'Actions for Recipe' })).toBeOnTheScreen();
});
