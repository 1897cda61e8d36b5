import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton, renderApp } from '@/test/support/renderApp';
import { openTab } from '@/test/support/tabActions';

it.each([
  [342, 390],
  [420, 1024],
])('paints a dialog %d points wide in a window of %d', async (expectedWidth, width) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  await renderApp();
  await openTab('Settings');

  await pressButton('Tax rate');

  const [outermostSurface] = screen.getAllByTestId(/^modal-surface/);
  expect(outermostSurface).toHaveStyle({ width: expectedWidth });
});
