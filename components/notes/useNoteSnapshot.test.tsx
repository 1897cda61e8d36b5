import { screen } from '@testing-library/react-native';

import * as noteLists from '@/lib/notes/noteLists';
import { typeNoteText } from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';
import { getStoredText, renderSeededApp } from '@/test/support/seededApp';

it('does not rebuild the list while an editor above it autosaves', async () => {
  const { storage } = await renderSeededApp({ notes: ['Lunch\n700'] });
  await pressButton(/^Lunch/);
  const getListedNotes = jest.spyOn(noteLists, 'getListedNotes');

  await typeNoteText('Lunch\nSoup 900');
  await advanceTime(500);

  expect(getStoredText(storage)).toContain('Soup 900');
  expect(getListedNotes).not.toHaveBeenCalled();
});

it('shows an edit after returning from the editor', async () => {
  await renderSeededApp({ notes: ['Lunch\n700'] });
  await pressButton(/^Lunch/);
  await typeNoteText('Dinner\n900');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Dinner, 900/ })).toBeOnTheScreen();
});
