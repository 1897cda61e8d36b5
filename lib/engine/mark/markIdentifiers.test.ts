import { getResultText } from '@/test/support/engineResults';

it.each([
  '03-0000-0000',
  '〒100-0001',
  'https://example.com/a/12',
  '中央区1-12-8',
  '14 Elm Street',
  '(02) 5550 0000',
])('ignores contact details: %s', (line) => {
  expect(getResultText(line)).toBe('');
});

it.each([
  'No.12-3',
  '#240',
  'Day 2',
  'I-90',
  '7UP',
  '注文番号 250-1234',
  'Card ending in 4417',
  'Sort code 00-11-22',
  'レジ2-5531',
  'Room 614',
  'Flat 2/1',
  'Tax code is 1257L',
  '経理は内線2204',
  'Order # 114-5529031',
])('ignores identifiers: %s', (line) => {
  expect(getResultText(line)).toBe('');
});

it.each([
  'Store 3172',
  'UA 1728',
  'iPhone 16 Pro',
  '第2・第4水曜',
  '第 2',
  '先生2 学生12人',
  'See clause 4.2',
  'aisle 12 bin 31',
])('ignores a number that its word makes an index: %s', (line) => {
  expect(getResultText(line)).toBe('');
});

it.each([
  '会員番号 2900 0000 1111',
  'ISBN 978-4-00-000000-1',
  'TC# 7000 2000 1000',
  'ABN 00 123 456 789',
])('ignores every group of a code: %s', (line) => {
  expect(getResultText(line)).toBe('');
});

it.each([
  ['Store 85', '85'],
  ['Hotel room 145', '145'],
  ['Jan 1250', '1,250'],
  ['品番 4821 1200', '1,200'],
])('keeps a price after a word that can precede an index: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});
