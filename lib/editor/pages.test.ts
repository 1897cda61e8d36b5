import * as fc from 'fast-check';

import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { createEditor, getBody, typeCharacters } from '@/test/support/editorStoreDriver';

it('keeps a note of a little over 500 lines on one page', () => {
  expect(createEditor(buildNumberedLines(520)).getState().page).toEqual({ start: 0, end: 520 });
});

it('puts fewer lines on a page when they are very long', () => {
  const body = Array(400).fill('a'.repeat(9_900)).join('\n');
  expect(createEditor(body).getState().page).toEqual({ start: 0, end: 10 });
});

it.each([
  [['next'], { start: 500, end: 1000 }],
  [['last'], { start: 1500, end: 1800 }],
  [['last', 'previous'], { start: 1000, end: 1500 }],
  [['last', 'first'], { start: 0, end: 500 }],
  [['last', 'next'], { start: 1500, end: 1800 }],
])('navigates %j in 1,800 lines to %j', (targets, expectedPage) => {
  const editor = createEditor(buildNumberedLines(1800));
  targets.forEach(editor.getState().showPage);
  expect(editor.getState().page).toEqual(expectedPage);
});

it('grows the page under the caret while lines are typed', () => {
  const editor = createEditor(buildNumberedLines(1800));
  typeCharacters(editor, '\n'.repeat(100));
  expect(editor.getState().page).toEqual({ start: 0, end: 600 });
});

it('starts the next page at the line after a page that shrank', () => {
  const editor = createEditor(buildNumberedLines(1800));
  editor.getState().changeText('milk 1');
  editor.getState().showPage('next');
  expect(editor.getState().text).toMatch(/^milk 501\n/);
});

it('keeps every line of a 50,000-line paste', () => {
  const editor = createEditor();
  editor.getState().changeText(buildNumberedLines(50_000));
  expect(getBody(editor)).toBe(buildNumberedLines(50_000));
});

it('shows the page on which a long paste ends', () => {
  const editor = createEditor();
  editor.getState().changeText(buildNumberedLines(50_000));
  expect(editor.getState().page).toEqual({ start: 49_500, end: 50_000 });
});

it('returns to the page that an undo changes', () => {
  const editor = createEditor(buildNumberedLines(1800));
  editor.getState().showPage('next');
  typeCharacters(editor, 'x');
  editor.getState().showPage('last');
  editor.getState().undoEdit();
  expect(editor.getState().page).toEqual({ start: 500, end: 1000 });
});

it('returns to the page of an undone line replacement that was far from the caret', () => {
  const editor = createEditor(buildNumberedLines(1800));
  typeCharacters(editor, '\n'.repeat(100));
  editor.getState().replaceLine(10, 'tea 5');
  editor.getState().showPage('last');
  editor.getState().undoEdit();
  expect(editor.getState().page).toEqual({ start: 0, end: 500 });
});

it('never changes a line outside the page, after any navigation, undo or redo', () => {
  const command = fc.constantFrom('first', 'previous', 'next', 'last', 'undoEdit', 'redoEdit');
  const steps = fc.array(fc.tuple(fc.array(command), fc.nat(4000), fc.nat(700)), { maxLength: 6 });
  const property = fc.property(steps, (generatedSteps) => {
    const editor = createEditor(buildNumberedLines(1300));
    for (const [commands, keptLength, pastedLineCount] of generatedSteps) {
      const actions = editor.getState();
      commands.forEach((name) => (name in actions ? actions[name]() : actions.showPage(name)));
      const { page, text } = editor.getState();
      const pageText = text.slice(0, keptLength) + buildNumberedLines(pastedLineCount);
      const expectedLines = getBody(editor).split('\n');
      expectedLines.splice(page.start, page.end - page.start, pageText);
      actions.changeText(pageText);
      expect(getBody(editor)).toBe(expectedLines.join('\n'));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
