import { screen } from '@testing-library/react-native';

import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { changeNoteText, getNoteText, renderEditor } from '@/test/support/editorDriver';
import { advanceTime } from '@/test/support/renderApp';

const PASTED_TEXT = buildNumberedLines(560);

beforeEach(() => renderEditor(PASTED_TEXT));

it('keeps the note intact when a key reaches the input before its new page', async () => {
  changeNoteText(`${PASTED_TEXT}0`);
  await advanceTime(1000);

  expect(screen.getByLabelText('Note total: 157,080')).toBeOnTheScreen();
});

it('accepts a key typed on the new page', () => {
  changeNoteText(`${getNoteText()}0`);

  expect(getNoteText()).toMatch(/milk 5600$/);
});

it('accepts a second paste of the same text', async () => {
  changeNoteText(`${getNoteText()}\n${PASTED_TEXT}`);
  await advanceTime(1000);

  expect(screen.getByLabelText('Note total: 314,160')).toBeOnTheScreen();
});
