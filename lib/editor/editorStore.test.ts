import { createEditor, getBody } from '@/test/support/editorStoreDriver';

it('keeps a key that replaces a selection with the same text', () => {
  const editor = createEditor('tea × 1');
  editor.getState().setSelection({ start: 6, end: 7 });
  editor.getState().insertText('1');
  editor.getState().insertText('2');
  expect(getBody(editor)).toBe('tea × 12');
});

it('keeps the selection when the input reports unchanged text', () => {
  const editor = createEditor('tea × 1');
  editor.getState().setSelection({ start: 0, end: 3 });
  editor.getState().changeText('tea × 1');
  expect(editor.getState().selection).toEqual({ start: 0, end: 3 });
});

it('records no undo step for an edit that changes no text', () => {
  const editor = createEditor('');
  editor.getState().deleteBackward();
  expect(editor.getState().undoSteps).toEqual([]);
});
