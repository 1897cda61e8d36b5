import { DEFAULT_CALCULATION_SETTINGS, evaluateNote } from '@/lib/engine';
import { createEditor } from '@/test/support/editorStoreDriver';

import { createAutosave } from './autosave';
import { watchRecalculation } from './recalculation';

beforeEach(() => jest.useFakeTimers());

function openEditor(body) {
  const editor = createEditor(body);
  const saveBody = jest.fn();
  watchRecalculation(editor, DEFAULT_CALCULATION_SETTINGS);
  const stopAutosave = createAutosave(editor, saveBody).watchEdits();
  return { changeText: editor.getState().changeText, saveBody, stopAutosave };
}

it('saves the body and its total once, 500 ms after the last edit', async () => {
  const { changeText, saveBody } = openEditor('1');
  changeText('12');
  await jest.advanceTimersByTimeAsync(400);
  changeText('123');
  await jest.advanceTimersByTimeAsync(499);
  expect(saveBody).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(saveBody.mock.calls).toEqual([['123', { value: '123', unit: null }]]);
});

it('omits the total when it belongs to an older body', () => {
  const { changeText, saveBody, stopAutosave } = openEditor('1');
  changeText('12');
  stopAutosave();
  expect(saveBody.mock.calls).toEqual([['12', undefined]]);
});

it('saves the total of a recalculation that ends after the save', () => {
  const editor = createEditor('1');
  const saveBody = jest.fn();
  createAutosave(editor, saveBody).watchEdits();
  editor.getState().changeText('12');
  jest.advanceTimersByTime(500);
  editor.getState().setResult(evaluateNote('12', DEFAULT_CALCULATION_SETTINGS));
  expect(saveBody).toHaveBeenLastCalledWith('12', { value: '12', unit: null });
});

it('does not rewrite the line endings of an unedited body', () => {
  const { saveBody, stopAutosave } = openEditor('1\r\n2\r3');
  stopAutosave();
  expect(saveBody).not.toHaveBeenCalled();
});
