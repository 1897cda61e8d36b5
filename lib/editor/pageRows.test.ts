import { DEFAULT_CALCULATION_SETTINGS } from '@/lib/engine';
import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { createEditor, typeCharacters } from '@/test/support/editorStoreDriver';

import { createRowBuilder } from './pageRows';

it.each([500, 50_000])('rebuilds only the edited row in a note of %i lines', (lineCount) => {
  const editor = createEditor(buildNumberedLines(lineCount));
  const buildRows = createRowBuilder(DEFAULT_CALCULATION_SETTINGS);
  const previousRows = new Set(buildRows(editor.getState()));
  typeCharacters(editor, '0');
  const rebuiltRows = buildRows(editor.getState()).filter((row) => !previousRows.has(row));
  expect(rebuiltRows.map((row) => row.text)).toEqual(['milk 5000']);
});
