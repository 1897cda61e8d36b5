import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Platform, TextInput } from 'react-native';

import {
  getNoteText,
  pressButtons,
  renderEditor,
  selectText,
  typeNoteText,
} from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';

it.each([
  ['Multiply', '12×34'],
  ['Divide', '12÷34'],
  ['Percent', '12%34'],
  ['Equals', '12=34'],
  ['Total', '12 合計 34'],
])('inserts %s at the caret', async (keyName, expectedText) => {
  await renderEditor('1234');
  selectText(2);
  await pressButton(keyName);
  expect(getNoteText()).toBe(expectedText);
});

it('replaces selected text and sets the caret after it, once', async () => {
  await renderEditor('12+++34');
  selectText(2, 5);
  await pressButton('Multiply');
  await advanceTime(1000);
  expect(getNoteText()).toBe('12×34');
  expect(TextInput.prototype.setSelection.mock.calls).toEqual([[3, 3]]);
});

it('reads a selection event just after a key as a late echo on Android only', async () => {
  await renderEditor('5');
  await pressButtons('Percent', 'Multiply');
  selectText(2);
  await pressButton('Total');
  expect(getNoteText()).toBe(Platform.OS === 'android' ? '5%×合計' : '5%合計×');
});

it('gives haptic feedback for a key', async () => {
  await renderEditor('5');
  selectionAsync.mockClear();
  await pressButton('Multiply');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('disables Undo and Redo while there is nothing to restore', async () => {
  await renderEditor();
  expect(screen.getByRole('button', { name: 'Undo edit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Redo edit' })).toBeDisabled();
});

it('undoes the deletion of all text', async () => {
  await renderEditor('rent 900\npower 80');
  selectText(0, 17);
  await typeNoteText('');
  await pressButton('Undo edit');
  expect(getNoteText()).toBe('rent 900\npower 80');
});

it('returns the caret to the edit that it undoes', async () => {
  await renderEditor('100\n200');
  selectText(3);
  await typeNoteText('1005\n200');
  selectText(8);
  await pressButton('Undo edit');
  await advanceTime(100);
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(3, 3);
});

it('redoes an undone edit', async () => {
  await renderEditor('100');
  await pressButtons('Multiply', 'Undo edit', 'Redo edit');
  expect(getNoteText()).toBe('100×');
});
