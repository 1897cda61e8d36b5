import { getResultText, getResultTexts } from '@/test/support/engineResults';

it.each(['あんぱん 148*', 'あんぱん *¥148'])('ignores a tax mark: %s', (line) => {
  expect(getResultText(line)).toBe('148');
});

it('multiplies the label of an earlier line', () => {
  expect(getResultTexts(['枚数 3', '枚数 *¥110'])).toEqual(['3', '330']);
});

it.each([
  ['桃 3個/980円', '980'],
  ['Soup 2/$5', '5'],
])('reads a slash between a count and money as a separator: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it('ignores a tax flag that is also a unit', () => {
  expect(getResultText('FOIL 4.00 H')).toBe('4');
});

it('refuses two labelled prices with a slash between them', () => {
  expect(getResultText('朝 500円 / 昼 800円')).toBe('?syntax');
});

it.each(['大人2人 / 子供1人', '出演 8組 / 本番 8月14日'])(
  'ignores a slash between labelled counts: %s',
  (line) => {
    expect(getResultText(line)).toBe('');
  },
);

it.each([
  ['bill $90 / people 3', '30'],
  ['予算 10000円 / 単価 250円', '40'],
  ['クッキー 24枚 / 子供 6人', '4'],
])('divides by a labelled number: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});
