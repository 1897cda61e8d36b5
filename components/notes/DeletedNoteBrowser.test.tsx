import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { pressButton } from '@/test/support/renderApp';
import { getStoredText, renderSeededApp } from '@/test/support/seededApp';
import { getNoteCard, getVisibleTexts, openTab } from '@/test/support/tabActions';

function createDeletedNote(body, ageInDays = 0) {
  return { body, deletedAt: subHours(new Date(), 24 * ageInDays).toISOString() };
}

async function openDeletedNotes(notes) {
  const services = await renderSeededApp({ notes });
  await openTab('Settings');
  await pressButton(/^Recently deleted/);
  return services;
}

it('says when no note is deleted', async () => {
  await openDeletedNotes(['Lunch']);

  expect(screen.getByRole('heading', { name: 'No deleted notes' })).toBeOnTheScreen();
});

it('shows how many of its 30 days each note has left', async () => {
  await openDeletedNotes([createDeletedNote('Lunch', 29), createDeletedNote('Trip', 0)]);

  expect(getVisibleTexts(/ left$/)).toEqual(['30 days left', '1 day left']);
});

it('shows the text of a note before it is restored', async () => {
  await openDeletedNotes([createDeletedNote('Lunch\nSoup 700')]);

  await pressButton(/^Lunch/);

  expect(screen.getByText('Lunch\nSoup 700')).toBeOnTheScreen();
});

it('returns a restored note to the notes list', async () => {
  await openDeletedNotes([createDeletedNote('Lunch')]);

  await pressButton(/^Lunch/);
  await pressButton('Restore');

  await pressButton('Back');
  await openTab('Notes');
  expect(getNoteCard('Lunch')).toBeOnTheScreen();
});

it('removes a note from storage when it is deleted permanently', async () => {
  const { storage } = await openDeletedNotes(
    ['Lunch', 'Trip'].map((body) => createDeletedNote(body)),
  );

  await pressButton(/^Lunch/);
  await pressButton('Delete forever');
  await pressButton('Delete');

  expect(getVisibleTexts(/^(Lunch|Trip)$/)).toEqual(['Trip']);
  expect(getStoredText(storage)).not.toContain('Lunch');
});

it('keeps the notes when Delete all is cancelled', async () => {
  await openDeletedNotes([createDeletedNote('Lunch')]);

  await pressButton('Delete all');
  await pressButton('Cancel');

  expect(getNoteCard('Lunch')).toBeOnTheScreen();
});

it('deletes every note when Delete all is confirmed', async () => {
  await openDeletedNotes([createDeletedNote('Lunch'), createDeletedNote('Trip')]);

  await pressButton('Delete all');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'No deleted notes' })).toBeOnTheScreen();
});
