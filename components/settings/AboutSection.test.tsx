import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';
import { openTab } from '@/test/support/tabActions';

it.each([
  ['the disclaimer', /not accounting, tax or legal advice/],
  ['that the device backup includes the notes', /Your device’s own backup includes them/],
  ['the version', /^\d+\.\d+\.\d+$/],
])('shows %s', async (_, expectedText) => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
