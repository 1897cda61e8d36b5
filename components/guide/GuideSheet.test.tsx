import { screen } from '@testing-library/react-native';

import { getNoteText, openBlankNote } from '@/test/support/editorDriver';
import { pressButton } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { selectOption } from '@/test/support/tabActions';

async function openGuide(settings = {}) {
  await renderSeededApp({ settings });
  await openBlankNote();
  await pressButton('How to write');
}

it('shows the results of a topic under the current tax rate', async () => {
  await openGuide({ taxRate: '0.2' });

  await selectOption('Tax & discounts');

  expect(screen.getByRole('button', { name: '1,980 +tax' })).toHaveTextContent(/2,376/);
});

it('inserts every line of a tapped example', async () => {
  await openGuide();
  await selectOption('Variables');

  await pressButton('price = 24');

  expect(getNoteText().trim()).toBe('price = 24\nprice × 3');
});

it('closes after an insertion', async () => {
  await openGuide();

  await pressButton('Lunch 1,200 × 3');

  expect(screen.queryByRole('radio', { name: 'Basics' })).toBeNull();
});

it('opens an example note as a note of its own', async () => {
  await openGuide();
  await selectOption('Example notes');

  await pressButton('Recipe');
  await pressButton('Use as note');

  expect(getNoteText()).toMatch(/^Recipe\nscale = 1.5\n/);
});
