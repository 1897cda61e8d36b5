import { getResultTexts } from '@/test/support/engineResults';

it.each([
  '買い物 3/4',
  '家計簿 2027/10',
  'Tax year 2026/27',
  '味噌 2027 (大豆1kg)',
  '帰省 8/11-15',
])('ignores a date on the first line: %s', (line) => {
  expect(getResultTexts([line])).toEqual(['']);
});

it('ignores a year on the first line only', () => {
  expect(getResultTexts(['Budget 2028', 'Lunch 2028'])).toEqual(['', '2,028']);
});

it.each(['Studio 17 invoice', '10x12 shed materials', 'New pole barn 30x40', '50万円貯金計画'])(
  "ignores a number in the note's name: %s",
  (line) => {
    expect(getResultTexts([line])).toEqual(['']);
  },
);

it.each([
  ['$450 budget', '450'],
  ['500 budget', '500'],
  ['45 for the party', '45'],
  ['Flight 420 round trip', '420'],
  ['車検 8万円の見積もり', '80,000'],
  ['Lunch 2028 税込', '2,230'],
])('keeps an amount on the first line: %s', (line, expected) => {
  expect(getResultTexts([line])).toEqual([expected]);
});
