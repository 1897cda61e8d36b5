import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { DARK_PALETTE } from '@/constants/theme';
import { pressButton } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { openTab, selectOption, swipeNoteCard } from '@/test/support/tabActions';

beforeEach(async () => {
  await renderSeededApp({ notes: ['Lunch'] });
  await openTab('Settings');
});

it('applies the dark theme at once', async () => {
  await pressButton('Theme');
  await selectOption('Dark');

  const heading = screen.getByRole('heading', { name: 'Settings' });
  expect(heading).toHaveStyle({ color: DARK_PALETTE.text });
});

it('applies the language at once, and stays on Settings', async () => {
  await pressButton('Language');
  await selectOption('日本語');

  expect(screen.getByRole('tab', { name: '設定', selected: true })).toBeOnTheScreen();
});

it('gives no haptic feedback once Haptics is off', async () => {
  fireEvent.press(screen.getByRole('switch', { name: 'Haptics', checked: true }));

  await openTab('Notes');
  await swipeNoteCard('Lunch', 'left');
  await pressButton('Delete');

  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});
