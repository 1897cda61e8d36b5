import { DEFAULT_CALCULATION_SETTINGS } from '@/lib/engine';
import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { createEditor, getResultValues } from '@/test/support/editorStoreDriver';

import { LONG_NOTE_DELAY_MS, watchRecalculation } from './recalculation';

beforeEach(() => {
  jest.useFakeTimers();
  // Each reading of the clock takes a millisecond, so that slices expire.
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs++);
});

async function openEditor(body) {
  const editor = createEditor(body);
  watchRecalculation(editor, DEFAULT_CALCULATION_SETTINGS);
  await jest.runAllTimersAsync();
  return editor;
}

it('has the results of the first page as soon as a long note opens', () => {
  const editor = createEditor(buildNumberedLines(6000));
  expect(getResultValues(editor).slice(498, 501)).toEqual(['499', '500', null]);
});

it('recalculates 150 ms after the last edit', async () => {
  const editor = await openEditor('1');
  editor.getState().changeText('12');
  await jest.advanceTimersByTimeAsync(100);
  editor.getState().changeText('123');
  await jest.advanceTimersByTimeAsync(149);
  expect(getResultValues(editor)).toEqual(['1']);
  await jest.advanceTimersByTimeAsync(1);
  expect(getResultValues(editor)).toEqual(['123']);
});

it('reports no progress for an edit of an ordinary note', async () => {
  const editor = await openEditor(buildNumberedLines(500));
  editor.getState().insertText('0');
  expect(editor.getState().progress).toBeNull();
});

it('reports progress between the slices of a note above 5,000 lines', async () => {
  const editor = await openEditor('');
  editor.getState().changeText(buildNumberedLines(6000));
  const progressValues = [];
  editor.subscribe(({ progress }) => progressValues.push(progress));
  await jest.runAllTimersAsync();
  expect(progressValues).toContainEqual(expect.closeTo(0.5, 1));
  expect(progressValues.at(-1)).toBeNull();
});

it('cancels a running recalculation at a newer edit', async () => {
  const editor = await openEditor('');
  editor.getState().changeText(buildNumberedLines(6000));
  await jest.advanceTimersByTimeAsync(LONG_NOTE_DELAY_MS + 2);
  const publishedTotals = new Set();
  editor.subscribe(({ result }) => result.total && publishedTotals.add(result.total.value));
  editor.getState().insertText('+1');
  await jest.runAllTimersAsync();
  expect([...publishedTotals]).toEqual(['18003001']);
});
