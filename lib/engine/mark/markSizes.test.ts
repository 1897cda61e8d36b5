import { getResultText } from '@/test/support/engineResults';

it.each([
  'ラグ 130×190cm',
  'Suitcase 55 x 40 x 20 cm',
  '幅90×奥行45×高さ180',
  '洗濯機 W600×D640',
  'ねじ M6×25',
  '1×4材を買う',
  'top is 48" x 24"',
  '天板は1200×600の集成材',
  'サイズは900×450',
  'Filter size 20x25x1',
  'Need more 2x4s',
])('ignores a size: %s', (line) => {
  expect(getResultText(line)).toBe('');
});

it('reads the price after a size', () => {
  expect(getResultText('合板 910×1820mm 2480')).toBe('2,480');
});

it.each([
  ['Shelves 4 × 80cm', '320 cm'],
  ['Slats 32 × 900mm', '28,800 mm'],
  ['Pickets 90cm × 40', '3,600 cm'],
  ['Rails 36" x 4', '144'],
])('multiplies a length by a count of pieces: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it('multiplies a product that has no label', () => {
  expect(getResultText('100×178cm')).toBe('17,800 cm');
});

it('multiplies two named sides without a unit', () => {
  expect(getResultText('縦3.6×横2.7')).toBe('9.72');
});

it('multiplies a size before an equals sign', () => {
  expect(getResultText('幅90×奥行40×高さ10=')).toBe('36,000');
});

it.each([
  ["Area 12' x 10'", '120'],
  ["Carpet (12' x 10') x $3", '360'],
  ['体積 縦30×横40×高さ50', '60,000'],
])('multiplies the sides of an area or a volume: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it('multiplies a price after a garment size', () => {
  expect(getResultText('Tシャツ Mサイズ 1500×12')).toBe('18,000');
});
