import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { openLink, pressButtons } from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { getNoteCard, openTab } from '@/test/support/tabActions';

/** Android's back button, or VoiceOver's escape gesture on `element`. */
async function triggerSystemBack(element) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(element, 'accessibilityEscape');
  await advanceTime(500);
}

beforeEach(() => renderSeededApp({ notes: ['Lunch\n700'] }));

it('has three tabs and starts on Notes', () => {
  expect(screen.getAllByRole('tab')).toHaveLength(3);
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Notes');
});

it.each([
  { tab: 'Notes', buttons: ['New note'], overlay: 'New note', below: 'Kazunote' },
  { tab: 'Notes', buttons: [/^Lunch/, /^Note total/], overlay: 'Breakdown', below: 'Lunch' },
  { tab: 'Settings', buttons: ['Rounding'], overlay: 'Rounding', below: 'Settings' },
  { tab: 'Settings', buttons: ['Tax rate'], overlay: 'Tax rate', below: 'Settings' },
  { tab: 'Templates', buttons: [/^Example/, 'Recipe'], overlay: 'Recipe', below: 'Example notes' },
])('closes only "$overlay" on system back', async ({ tab, buttons, overlay, below }) => {
  await openTab(tab);
  await pressButtons(...buttons);

  await triggerSystemBack(screen.getByRole('heading', { name: overlay }));

  expect(screen.queryByRole('heading', { name: overlay })).toBeNull();
  expect(screen.getByRole('heading', { name: below })).toBeOnTheScreen();
});

it('says when a link leads nowhere', async () => {
  await openLink('/unknown');

  expect(screen.getByRole('heading', { name: 'Page not found' })).toBeOnTheScreen();
});

it('leads from an unknown link back to the notes list', async () => {
  await openLink('/unknown');

  await pressButton('Back to notes');

  expect(getNoteCard('Lunch')).toBeOnTheScreen();
});
