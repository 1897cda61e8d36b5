import { screen } from '@testing-library/react-native';

import { getTextContent, pressButtons } from '@/test/support/editorDriver';
import { renderApp } from '@/test/support/renderApp';
import { openTab } from '@/test/support/tabActions';

it.each([
  { tab: 'Settings', buttons: ['Rounding'], title: 'Rounding' },
  { tab: 'Settings', buttons: ['Tax rate'], title: 'Tax rate' },
  { tab: 'Templates', buttons: [/^Example/, 'Recipe'], title: 'Recipe' },
])('hides everything below "$title" from screen readers', async ({ tab, buttons, title }) => {
  await renderApp();
  await openTab(tab);

  await pressButtons(...buttons);

  expect(screen.getAllByRole('heading').map(getTextContent)).toEqual([title]);
});
