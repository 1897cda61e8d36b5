import { getResultText, getResultTexts } from '@/test/support/engineResults';

it.each(['あんぱん 148*', 'あんぱん *148', 'あんぱん *¥148'])('ignores a tax mark: %s', (line) => {
  expect(getResultText(line)).toBe('148');
});

it('multiplies the label of an earlier line', () => {
  expect(getResultTexts(['切手 110', '切手 *100'])).toEqual(['110', '11,000']);
});

it.each([
  ['桃 3個/980円', '980'],
  ['Soup 2/$5', '5'],
])('reads a slash between a count and money as a separator: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});
