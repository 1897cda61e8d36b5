import { act, fireEvent, screen } from '@testing-library/react-native';

import { getNoteText, typeNoteText } from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { getVisibleTexts, openTab, queryNoteCards } from '@/test/support/tabActions';

beforeEach(async () => {
  await renderSeededApp({ templates: [{ name: 'Bills', body: 'Monthly\nRent 900' }] });
  await pressButton('New note');
});

it('lists Blank before the templates', () => {
  expect(getVisibleTexts(/^(Blank|Bills)$/)).toEqual(['Blank', 'Bills']);
});

it('opens an empty note for Blank', async () => {
  await pressButton('Blank');

  expect(getNoteText()).toBe('');
});

it('opens a note with the body of the picked template', async () => {
  await pressButton('Bills');

  expect(getNoteText()).toBe('Monthly\nRent 900');
});

it('leaves the template unchanged when its note is edited', async () => {
  await pressButton('Bills');
  await typeNoteText('Monthly\nRent 950');
  await pressButton('Back');

  await openTab('Templates');

  expect(screen.getByText('Monthly · Rent 900')).toBeOnTheScreen();
});

it('creates one note on a double tap', async () => {
  const card = screen.getByRole('button', { name: 'Bills' });
  act(() => {
    fireEvent.press(card);
    fireEvent.press(card);
  });
  await advanceTime();

  await pressButton('Back');

  expect(queryNoteCards('Monthly')).toHaveLength(1);
});

it('creates no note when it is dismissed', async () => {
  await pressButton('Close');
  await advanceTime(500);

  expect(screen.getByRole('heading', { name: 'No notes yet' })).toBeOnTheScreen();
  expect(screen.queryByText('Blank')).toBeNull();
});
