import * as fc from 'fast-check';

import { createEditor, getBody, typeCharacters } from '@/test/support/editorStoreDriver';

import { BURST_TIMEOUT_MS, MAX_STEP_COUNT } from './undoHistory';

beforeEach(() => jest.useFakeTimers());

function undoAndGetBody(editor) {
  editor.getState().undoEdit();
  return getBody(editor);
}

it('undoes a burst of typing in one step', () => {
  const editor = createEditor('milk ');
  typeCharacters(editor, '228');
  expect(undoAndGetBody(editor)).toBe('milk ');
});

it('starts a new step after a pause', () => {
  const editor = createEditor();
  typeCharacters(editor, 'milk ');
  jest.advanceTimersByTime(BURST_TIMEOUT_MS);
  typeCharacters(editor, '228');
  expect(undoAndGetBody(editor)).toBe('milk ');
});

it('starts a new step at a line break', () => {
  const editor = createEditor();
  typeCharacters(editor, '100\n200');
  expect(undoAndGetBody(editor)).toBe('100');
});

it('starts a new step when typing turns into deleting', () => {
  const editor = createEditor();
  typeCharacters(editor, '1234');
  editor.getState().changeText('123');
  editor.getState().changeText('12');
  expect(undoAndGetBody(editor)).toBe('1234');
});

it('undoes an IME composition and its conversion together', () => {
  const editor = createEditor();
  ['た', 'たま', 'たまこ', 'たまご', '卵'].forEach(editor.getState().changeText);
  expect(undoAndGetBody(editor)).toBe('');
});

it('keeps a paste apart from the typing around it', () => {
  const editor = createEditor();
  typeCharacters(editor, 'a');
  editor.getState().changeText('a pasted');
  typeCharacters(editor, 'b');
  expect([undoAndGetBody(editor), undoAndGetBody(editor)]).toEqual(['a pasted', 'a']);
});

it('restores selected text that was typed over within a burst', () => {
  const editor = createEditor();
  typeCharacters(editor, 'rent 900');
  editor.getState().setSelection({ start: 0, end: 8 });
  typeCharacters(editor, 'x');
  expect(undoAndGetBody(editor)).toBe('rent 900');
});

it('restores the caret from before the step', () => {
  const editor = createEditor('100\n200');
  editor.getState().setSelection({ start: 1, end: 1 });
  typeCharacters(editor, '55');
  editor.getState().setSelection({ start: 9, end: 9 });
  editor.getState().undoEdit();
  expect(editor.getState().selection).toEqual({ start: 1, end: 1 });
});

it('discards the redo steps at a new edit', () => {
  const editor = createEditor();
  typeCharacters(editor, '1');
  editor.getState().undoEdit();
  typeCharacters(editor, '2');
  editor.getState().redoEdit();
  expect(getBody(editor)).toBe('2');
});

it('keeps a bounded number of steps over 10,000 edits', () => {
  const editor = createEditor();
  for (let count = 0; count < 10_000; count += 1) editor.getState().replaceLine(0, `${count}`);
  expect(editor.getState().undoSteps).toHaveLength(MAX_STEP_COUNT);
});

it('keeps fewer steps when each is very large', () => {
  const editor = createEditor();
  for (const letter of 'abcdef') editor.getState().replaceLine(0, letter.repeat(3_000_000));
  expect(editor.getState().undoSteps).toHaveLength(2);
});

it('undoes any sequence of changes to the first text, and redoes it to the last', () => {
  const text = fc.string({ unit: fc.constantFrom('1', 'a', '\n'), maxLength: 6 });
  const property = fc.property(text, fc.array(text, { minLength: 1 }), (firstText, changes) => {
    const editor = createEditor(firstText);
    const { changeText, undoEdit, redoEdit } = editor.getState();
    changes.forEach(changeText);
    changes.forEach(undoEdit);
    expect(getBody(editor)).toBe(firstText);
    changes.forEach(redoEdit);
    expect(getBody(editor)).toBe(changes.at(-1));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
