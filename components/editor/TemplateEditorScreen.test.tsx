import { screen } from '@testing-library/react-native';

import {
  changeNoteText,
  getNoteText,
  getResultTexts,
  openLink,
  pressButtons,
  typeNoteText,
} from '@/test/support/editorDriver';
import { pressButton, renderApp } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { openTab } from '@/test/support/tabActions';

async function openTemplate() {
  await renderSeededApp({ templates: [{ name: 'Fixed costs', body: 'rent 900' }] });
  await openTab('Templates');
  await pressButton(/^Fixed costs/);
}

it('shows live results', async () => {
  await openTemplate();
  await typeNoteText('rent 900 × 12');
  expect(getResultTexts()).toEqual(['10,800']);
});

it('saves the body that later notes start from', async () => {
  await openTemplate();
  changeNoteText('rent 950');
  await pressButton('Back');
  await openTab('Notes');
  await pressButtons('New note', /^Fixed costs/);
  expect(getNoteText()).toBe('rent 950');
});

it('says when a template does not exist', async () => {
  await renderApp();
  await openLink('/template/missing');
  expect(screen.getByText('Template not found')).toBeOnTheScreen();
});
