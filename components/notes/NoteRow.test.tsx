import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { getNoteText } from '@/test/support/editorDriver';
import { advanceTime, pressButton, restartApp } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import {
  getNoteCard,
  getVisibleTexts,
  queryNoteCards,
  swipeNoteCard,
} from '@/test/support/tabActions';

async function runAccessibilityAction(title, label) {
  const card = getNoteCard(title);
  const action = card.props.accessibilityActions.find((candidate) => candidate.label === label);
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime();
}

it('opens the editor on a tap', async () => {
  await renderSeededApp({ notes: ['Lunch\n700'] });

  await pressButton(/^Lunch/);

  expect(getNoteText()).toBe('Lunch\n700');
});

it('duplicates the note on a long press', async () => {
  await renderSeededApp({ notes: ['Lunch\n700'] });

  fireEvent(getNoteCard('Lunch'), 'longPress');
  await advanceTime();

  expect(screen.getAllByRole('button', { name: /^Lunch, 700/ })).toHaveLength(2);
  expect(screen.getByText('Note duplicated')).toBeOnTheScreen();
});

describe('a swipe to the left', () => {
  beforeEach(async () => {
    await renderSeededApp({ notes: ['Lunch', 'Trip'] });
    await swipeNoteCard('Lunch', 'left');
  });

  it('deletes the note after confirmation', async () => {
    await pressButton('Delete');

    expect(getVisibleTexts(/^(Lunch|Trip)$/)).toEqual(['Trip']);
  });

  it('keeps the note on Cancel', async () => {
    await pressButton('Cancel');

    expect(getNoteCard('Lunch')).toBeOnTheScreen();
  });

  it('gives haptic feedback on deletion', async () => {
    await pressButton('Delete');

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('clears its toast when a sheet opens', async () => {
    await pressButton('Delete');

    await pressButton('New note');

    expect(screen.queryByText('Note deleted')).toBeNull();
  });

  it('restores the note on Undo', async () => {
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getNoteCard('Lunch')).toBeOnTheScreen();
  });
});

it('pins a note above newer ones on a swipe to the right', async () => {
  const services = await renderSeededApp({
    notes: ['New', { body: 'Old', updatedAt: '2020-01-15T00:00:00.000Z' }],
  });

  await swipeNoteCard('Old', 'right');

  // Recycled rows keep their order in the tree, so the order is read from a new list.
  await restartApp(services);
  expect(getVisibleTexts(/^(Pinned|Today|Old|New)$/)).toEqual(['Pinned', 'Old', 'Today', 'New']);
});

describe('accessibility actions', () => {
  it('duplicates', async () => {
    await renderSeededApp({ notes: ['Lunch'] });

    await runAccessibilityAction('Lunch', 'Duplicate');

    expect(queryNoteCards('Lunch')).toHaveLength(2);
  });

  it('asks before deleting', async () => {
    await renderSeededApp({ notes: ['Lunch'] });

    await runAccessibilityAction('Lunch', 'Delete');

    expect(screen.getByRole('heading', { name: 'Delete this note?' })).toBeOnTheScreen();
  });

  it('unpins a pinned note', async () => {
    await renderSeededApp({ notes: [{ body: 'Lunch', isPinned: true }] });

    await runAccessibilityAction('Lunch', 'Unpin');

    expect(getVisibleTexts(/^(Pinned|Today)$/)).toEqual(['Today']);
  });
});
