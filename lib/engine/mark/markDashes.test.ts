import { getResultText } from '@/test/support/engineResults';

it.each([
  ['Rice - $6.49', '6.49'],
  ['Gift (age 7) - robot $22', '22'],
  ['Disney+ - $13.99', '13.99'],
  ['牛乳 1L - 228円', '228'],
])('reads a spaced dash before money as a separator: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it.each([
  ['Refund: -$20', '-20'],
  ['COUPON 2.00-', '-2'],
  ['Deposit 6/30 -400.00', '-400'],
  ['Day 2: Refund -45', '-45'],
  ['Eggs (12) -4.50', '-4.5'],
])("reads a sign after a label's punctuation or detail: %s", (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it('keeps the minus after a discount word', () => {
  expect(getResultText('Coupon - $2')).toBe('-2');
});

it('reads a dash as a separator after a word that only contains a discount word', () => {
  expect(getResultText('会員費 - 3000円')).toBe('3,000');
});

it.each([
  ['Windows — 12 x $5', '60'],
  ['Cookies – 3 dozen × $40', '120'],
])('reads a spaced dash before a product as a separator: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it.each(['Dinner 45 - paid by card', 'ガム 45円 - 現金'])(
  'ignores a remark after a dash: %s',
  (line) => {
    expect(getResultText(line)).toBe('45');
  },
);

it('refuses to subtract an undefined name', () => {
  expect(getResultText('Left $500 - Rent')).toBe('?unknownVariable');
});

it('keeps subtracting after a word that describes a term', () => {
  expect(getResultText('Pay $900 - $150 tax - $50 pension')).toBe('700');
});

it('reads a sign after a model number', () => {
  expect(getResultText('早割28 ▲3,000円')).toBe('-3,000');
});
