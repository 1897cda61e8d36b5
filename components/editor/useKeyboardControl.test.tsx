import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { getNoteInput, renderEditor } from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';

function queryToolbarKey() {
  return screen.queryByRole('button', { name: 'Multiply' });
}

/** iOS blurs the input. Android keeps it focused, and only emits `androidEventName`. */
async function dismissFromSystem(androidEventName) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit(androidEventName));
  else fireEvent(getNoteInput(), 'blur');
  await advanceTime();
}

it('opens a blank note ready for typing', async () => {
  await renderEditor();
  expect(getNoteInput()).toHaveProp('autoFocus', true);
});

it('opens an existing note without a keyboard until it is focused', async () => {
  await renderSeededApp({ notes: ['Trip'] });
  await pressButton(/^Trip,/);
  expect(queryToolbarKey()).toBeNull();
  fireEvent(getNoteInput(), 'focus');
  await advanceTime();
  expect(queryToolbarKey()).toBeOnTheScreen();
});

it('refocuses the input after switching keyboards', async () => {
  await renderEditor();
  await pressButton('Show number pad');
  await advanceTime(100);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it('hides the toolbar when the system dismisses its keyboard', async () => {
  await renderEditor('Trip');
  await dismissFromSystem('keyboardDidHide');
  expect(queryToolbarKey()).toBeNull();
});

it('stays in the editor when the system dismisses the keypad', async () => {
  await renderEditor('Trip');
  await pressButton('Show number pad');
  fireEvent(getNoteInput(), 'focus');
  await dismissFromSystem('hardwareBackPress');
  expect(queryToolbarKey()).toBeNull();
  expect(getNoteInput()).toBeOnTheScreen();
});
