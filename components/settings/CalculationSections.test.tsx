import { fireEvent, screen } from '@testing-library/react-native';

import { getResultTexts } from '@/test/support/editorDriver';
import { advanceTime, pressButton, restartApp } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { getNoteCard, openTab, selectOption, submitField } from '@/test/support/tabActions';

async function openSettings(notes = []) {
  const services = await renderSeededApp({ notes });
  await openTab('Settings');
  return services;
}

async function enterRate(title, text) {
  await pressButton(title);
  await submitField('Rate (%)', text);
}

function getRow(title) {
  return screen.getByRole('button', { name: title });
}

it.each([
  ['Tax rate', /10%/],
  ['Reduced rate', /8%/],
  ['Rounding', /Round down/],
  ['Decimal places', /Auto/],
])('shows the default of %s', async (title, expectedValue) => {
  await openSettings();

  expect(getRow(title)).toHaveTextContent(expectedValue);
});

it.each([
  ['８．２５', '8.25%'],
  ['5%', '5%'],
  ['0', '0%'],
  ['100', '100%'],
])('accepts the rate "%s" as %s', async (text, expectedValue) => {
  await openSettings();

  await enterRate('Tax rate', text);

  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
});

it.each(['100.1', '-1', 'ten', ''])('refuses the rate "%s" inline', async (text) => {
  await openSettings();

  await enterRate('Tax rate', text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 100.');
  await pressButton('Cancel');
  expect(getRow('Tax rate')).toHaveTextContent(/10%/);
});

it('shows a failed load as a failure, not as the defaults', async () => {
  const services = await openSettings();
  services.storage.readFailureCount = Infinity;

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByRole('heading', { name: 'Couldn’t load your settings' })).toBeOnTheScreen();
});

it('keeps a rate after a restart', async () => {
  const services = await openSettings();
  await enterRate('Reduced rate', '5');

  await restartApp(services);
  await openTab('Settings');

  expect(getRow('Reduced rate')).toHaveTextContent(/5%/);
});

it('shows the same total in the list and the editor after a change of rate', async () => {
  await openSettings(['Pan 1,000 +tax']);

  await enterRate('Tax rate', '20');

  await openTab('Notes');
  await pressButton(/^Pan 1,000 \+tax, 1,200/);
  expect(getResultTexts()).toEqual(['1,200']);
});

it('keeps the date of a note whose total changes', async () => {
  const updatedAt = new Date('2020-01-15T12:00').toISOString();
  await openSettings([{ body: 'Pan\n1,000 +tax', updatedAt }]);

  await enterRate('Tax rate', '20');

  await openTab('Notes');
  expect(getNoteCard('Pan')).toHaveAccessibleName('Pan, 1,200, Jan 15, 2020');
});

it('applies the selected rounding to its example', async () => {
  await openSettings();

  await pressButton('Rounding');
  await selectOption('Round up');

  expect(screen.getByText('198 +tax → 218')).toBeOnTheScreen();
});

it('applies the selected decimal places to the list', async () => {
  await openSettings(['Share\n10 ÷ 3']);

  await pressButton('Decimal places');
  await selectOption('2 places');

  await openTab('Notes');
  expect(screen.getByText('3.33')).toBeOnTheScreen();
});

it('removes the thousands separator from the list', async () => {
  await openSettings(['Rent\n72,000']);

  fireEvent.press(screen.getByRole('switch', { name: 'Thousands separator', checked: true }));
  await advanceTime();

  await openTab('Notes');
  expect(screen.getByText('72000')).toBeOnTheScreen();
});
