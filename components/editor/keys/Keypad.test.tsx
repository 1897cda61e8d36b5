import { fireEvent, screen } from '@testing-library/react-native';

import {
  getNoteInput,
  getNoteText,
  longPressButton,
  openBlankNote,
  pressButtons,
  renderEditor,
  selectText,
} from '@/test/support/editorDriver';
import { advanceTime, pressButton, restartApp } from '@/test/support/renderApp';

async function renderKeypad(text = '') {
  const services = await renderEditor(text);
  await pressButton('Show number pad');
  return services;
}

function queryKeypadKey() {
  return screen.queryByRole('button', { name: 'Backspace' });
}

it('takes the place of the system keyboard', async () => {
  await renderKeypad();
  expect(getNoteInput()).toHaveProp('showSoftInputOnFocus', false);
});

it('stays open through the blur that switching keyboards causes', async () => {
  await renderKeypad();
  fireEvent(getNoteInput(), 'blur');
  expect(queryKeypadKey()).toBeOnTheScreen();
});

it('switches back to the system keyboard', async () => {
  await renderKeypad();
  await pressButton('Show letter keyboard');
  expect(getNoteInput()).toHaveProp('showSoftInputOnFocus', true);
  expect(queryKeypadKey()).toBeNull();
});

it('can be dismissed', async () => {
  await renderKeypad();
  await pressButton('Hide keyboard');
  expect(queryKeypadKey()).toBeNull();
});

it('is remembered after a restart', async () => {
  await restartApp(await renderKeypad());
  await openBlankNote();
  expect(queryKeypadKey()).toBeOnTheScreen();
});

it('types digits, operators, a space and a line break', async () => {
  await renderKeypad();
  await pressButtons('Open parenthesis', '7', '00', 'Plus', '1', 'Decimal point', '5');
  await pressButtons('Close parenthesis', 'space', 'Minus', '2', 'New line');
  expect(getNoteText()).toBe('(700+1.5) −2\n');
});

it('keeps the caret from before the switch', async () => {
  await renderEditor('milk 28');
  selectText(6);
  await pressButtons('Show number pad', '4');
  expect(getNoteText()).toBe('milk 248');
});

it('deletes a whole emoji with Backspace', async () => {
  await renderKeypad('trip 👨‍👩‍👧');
  await pressButton('Backspace');
  expect(getNoteText()).toBe('trip ');
});

it('repeats Backspace until it is released', async () => {
  await renderKeypad('123456789');
  await longPressButton('Backspace');
  await advanceTime(220);
  fireEvent(queryKeypadKey(), 'pressOut');
  await advanceTime(1000);
  expect(getNoteText()).toBe('12345');
});

it('adds tax with the tax key', async () => {
  await renderKeypad('1980');
  await pressButton('+tax');
  expect(getNoteText()).toBe('1980 +tax');
});

it('offers the other tax phrases on a long press', async () => {
  await renderKeypad('3300');
  await longPressButton('+tax');
  await pressButton(/Remove 10% tax/);
  expect(getNoteText()).toBe('3300 remove tax');
});
