import { act, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createToastStore } from '@/lib/stores/toastStore';
import { pressButton, renderApp } from '@/test/support/renderApp';

jest.mock('@/lib/stores/toastStore', () => {
  const store = jest.requireActual('@/lib/stores/toastStore').createToastStore();
  return { createToastStore: () => store };
});

it('shows a toast above the template picker', async () => {
  await renderApp();
  await pressButton('New note');

  act(() => createToastStore().getState().showToast('Could not save'));

  const topLayer =
    Platform.OS === 'ios' ? within(screen.UNSAFE_getByType(FullWindowOverlay)) : screen;
  expect(topLayer.getByText('Could not save')).toBeOnTheScreen();
});
