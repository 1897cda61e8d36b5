import { screen } from '@testing-library/react-native';

import {
  getNoteText,
  getResultTexts,
  renderEditor,
  typeNoteText,
} from '@/test/support/editorDriver';
import { pressButton } from '@/test/support/renderApp';

it('check 1: shows an inline result and keeps the label', async () => {
  await renderEditor('lunch 1,200 × 3');
  expect(screen.getByRole('button', { name: 'lunch: 3,600' })).toHaveTextContent('3,600');
  expect(getNoteText()).toBe('lunch 1,200 × 3');
});

it('check 2: adds decimals exactly', async () => {
  await renderEditor('0.1 + 0.2');
  expect(getResultTexts()).toEqual(['0.3']);
});

it('check 3: recalculates dependent lines when a number changes', async () => {
  await renderEditor('a = 500\na × 2\n合計');
  await typeNoteText('a = 600\na × 2\n合計');
  expect(getResultTexts()).toEqual(['600', '1,200', '1,200']);
});

it('check 4: applies tax and a discount', async () => {
  await renderEditor('1,980 税込\n5000 割引 20%');
  expect(getResultTexts()).toEqual(['2,178', '4,000']);
});

it('check 5: reads Japanese numerals', async () => {
  await renderEditor('一万二千 + 3万');
  expect(getResultTexts()).toEqual(['42,000']);
});

it('check 6: totals each section', async () => {
  await renderEditor('100\n200\n合計\n50\n合計');
  expect(getResultTexts()).toEqual(['100', '200', '300', '50', '50']);
});

it('check 7: converts a unit, and explains a conversion across dimensions', async () => {
  await renderEditor('5 km to mi\n3 kg to cm');
  expect(getResultTexts()).toEqual(['3.10686 mi', '?']);
  await pressButton('3 kg to cm: can’t be calculated');
  expect(screen.getByText(/Convert between units of one kind/)).toBeOnTheScreen();
});
