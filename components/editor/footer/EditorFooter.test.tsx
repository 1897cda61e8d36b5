import { screen } from '@testing-library/react-native';

import { getNoteText, renderEditor, selectText } from '@/test/support/editorDriver';
import { pressButton } from '@/test/support/renderApp';

describe('the note total', () => {
  it('adds value lines, without assignments and total lines', async () => {
    await renderEditor('a = 5000\n700\n300\n合計');
    expect(screen.getByRole('button', { name: 'Note total: 1,000' })).toBeOnTheScreen();
  });

  it('says how many lines it counted and left out', async () => {
    await renderEditor('700\nprice × 2\n300');
    expect(screen.getByText('2 lines · 1 not counted')).toBeOnTheScreen();
  });

  it('does not report the line being typed as left out', async () => {
    await renderEditor('700\n300 ×');
    expect(screen.getByText('1 line')).toBeOnTheScreen();
  });

  it('says when there are no amounts', async () => {
    await renderEditor('Shopping');
    expect(screen.getByText('No amounts yet')).toBeOnTheScreen();
  });

  it('opens the breakdown', async () => {
    await renderEditor('cabin 290\ndinner 140');
    await pressButton('Note total: 430');
    expect(screen.getByRole('heading', { name: 'Breakdown' })).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('show a variable with its value, beside the total', async () => {
    await renderEditor('people = 4\n100\n900 ÷ pe');
    expect(screen.getByRole('button', { name: 'Insert people' })).toHaveTextContent('people4');
    expect(screen.getByRole('button', { name: 'Note total: 100' })).toBeOnTheScreen();
  });

  it.each([
    ['people = 4\n900 ÷ pe', 'people', 'people = 4\n900 ÷ people'],
    ['1980 税', '税込', '1980 税込'],
    ['5 k', 'km', '5 km'],
  ])('complete %j with %s', async (text, word, expectedText) => {
    await renderEditor(text);
    await pressButton(`Insert ${word}`);
    expect(getNoteText()).toBe(expectedText);
  });

  it('omit a variable that is defined below the caret', async () => {
    await renderEditor('900 ÷ pe\npeople = 4');
    selectText(8);
    expect(screen.queryByRole('button', { name: 'Insert people' })).toBeNull();
  });
});
