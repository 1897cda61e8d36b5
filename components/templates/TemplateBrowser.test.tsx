import { screen } from '@testing-library/react-native';

import { getNoteText, getResultTexts, typeNoteText } from '@/test/support/editorDriver';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { pressButton, renderApp } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { openTab, submitField } from '@/test/support/tabActions';

it('invites the user to save a note when there is no template', async () => {
  await renderApp();

  await openTab('Templates');

  expect(screen.getByText('Save any note as a template.')).toBeOnTheScreen();
});

it('shows a failed load as a failure', async () => {
  const storage = createFakeStorage();
  storage.readFailureCount = Infinity;
  await renderApp({ storage });

  await openTab('Templates');

  expect(screen.getByRole('heading', { name: 'Couldn’t load your templates' })).toBeOnTheScreen();
});

it('creates a template from a name and the text typed in its editor', async () => {
  await renderApp();
  await openTab('Templates');

  await pressButton('New template');
  await submitField('Template name', 'Bills');
  await typeNoteText('Rent 900');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Bills' })).toHaveTextContent(/Rent 900/);
});

describe('a saved template', () => {
  beforeEach(async () => {
    await renderSeededApp({ templates: [{ name: 'Bills', body: 'Rent 450 × 2' }] });
    await openTab('Templates');
  });

  async function renameTemplate(name) {
    await pressButton('Actions for Bills');
    await pressButton('Rename');
    await submitField('Template name', name);
  }

  it('opens in the editor with its results', async () => {
    await pressButton('Bills');

    expect(getResultTexts()).toEqual(['900']);
  });

  it('starts a note', async () => {
    await pressButton('Actions for Bills');
    await pressButton('Start a note from this');

    expect(getNoteText()).toBe('Rent 450 × 2');
  });

  it.each(['A', '家'.repeat(40), '🧾'.repeat(40)])('takes the name %s', async (name) => {
    await renameTemplate(name);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a name.'],
    ['\u3000 ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name "%s" inline and keeps the typed text', async (name, expectedMessage) => {
    await renameTemplate(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Template name')).toHaveProp('value', name);
  });

  it('is deleted', async () => {
    await pressButton('Actions for Bills');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'No templates yet' })).toBeOnTheScreen();
  });

  it('comes back on Undo', async () => {
    await pressButton('Actions for Bills');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Bills' })).toHaveTextContent(/Rent 450 × 2/);
  });
});
