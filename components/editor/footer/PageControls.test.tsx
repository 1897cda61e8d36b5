import { fireEvent, screen } from '@testing-library/react-native';

import { HighlightedSpans } from '@/components/editor/HighlightedSpans';
import { IS_INPUT_TRANSPARENT } from '@/components/editor/text/inputTransparency';
import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { changeNoteText, getNoteText, renderEditor } from '@/test/support/editorDriver';
import { advanceTime } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { getNoteCard } from '@/test/support/tabActions';

// Counts line renders.
jest.mock('@/components/editor/HighlightedSpans', () => ({
  HighlightedSpans: jest.fn(
    jest.requireActual('@/components/editor/HighlightedSpans').HighlightedSpans,
  ),
}));

async function renderLongNote(lineCount) {
  await renderEditor(buildNumberedLines(lineCount));
  await advanceTime(1000);
}

it('shows no page controls for an ordinary note', async () => {
  await renderLongNote(20);
  expect(screen.queryByLabelText('Next page')).toBeNull();
});

it('gives the input the page that the user turns to', async () => {
  await renderLongNote(600);
  fireEvent.press(screen.getByLabelText('Previous page'));
  expect(getNoteText()).toBe(buildNumberedLines(500));
  expect(screen.getByText('1–500')).toBeOnTheScreen();
});

it('shows no total until every page of an opened note is calculated', async () => {
  await renderSeededApp({ notes: [buildNumberedLines(600)] });
  fireEvent.press(getNoteCard('milk 1'));
  expect(screen.queryByLabelText(/^Note total:/)).toBeNull();
  await advanceTime();
});

it('totals every page', async () => {
  await renderLongNote(600);
  expect(screen.getByLabelText('Note total: 180,300')).toBeOnTheScreen();
});

it('shows progress while the results of a note above 5,000 lines are stale', async () => {
  await renderLongNote(5060);
  changeNoteText(`${getNoteText()}0`);
  expect(screen.getByLabelText('Calculating…')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.queryByLabelText('Calculating…')).toBeNull();
});

it.each([500, 50_000])(
  'renders only the edited line for a keystroke in %d lines',
  async (lineCount) => {
    await renderLongNote(lineCount);
    HighlightedSpans.mockClear();
    changeNoteText(`${getNoteText()} `);
    await advanceTime(1000);
    // The row and an opaque input each render it for the keystroke and for its result.
    expect(HighlightedSpans).toHaveBeenCalledTimes(IS_INPUT_TRANSPARENT ? 2 : 4);
  },
);
