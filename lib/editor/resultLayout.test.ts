import { fitFontSize, getResultColumnWidth } from './resultLayout';

it('keeps the default column width for short results', () => {
  expect(getResultColumnWidth(60, 390)).toBe(113);
});

it('widens the column for a longer result', () => {
  expect(getResultColumnWidth(120, 390)).toBe(145);
});

it('leaves more than half of the width to the text', () => {
  expect(getResultColumnWidth(1000, 390)).toBe(179);
});

it.each([
  ['keeps the font size of a result that fits', 5, 16],
  ['shrinks a result that is too wide', 12, 13],
  ['stops shrinking at the smallest legible size', 30, 11],
])('%s', (_title, widthEm, expectedFontSize) => {
  expect(fitFontSize(16, widthEm, 160)).toBe(expectedFontSize);
});
