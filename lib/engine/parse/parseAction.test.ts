import { getLastResultText, getResultTexts, getTotalText } from '@/test/support/engineResults';

it('applies a lone discount to the section', () => {
  expect(getResultTexts(['2000', '割引 10%', '合計'])).toEqual(['2,000', '-200', '1,800']);
});

it('applies a lone tax word to the section', () => {
  expect(getResultTexts(['2000', '消費税', '合計'])).toEqual(['2,000', '200', '2,200']);
});

it('applies a typed tax rate to the section', () => {
  expect(getLastResultText(['$30', 'Tax 8.25%'])).toBe('2.47');
});

it('applies a tip to the subtotal', () => {
  expect(getResultTexts(['$80', 'Subtotal', 'Tax (5%)', 'Tip 18%'])).toEqual([
    '80',
    '80',
    '4',
    '14.4',
  ]);
});

it('reads a lone tax word above all amounts as a heading', () => {
  expect(getResultTexts(['消費税', '2000'])).toEqual(['', '2,000']);
});

it('adds each share of the subtotal', () => {
  expect(
    getLastResultText(['$30', 'Subtotal', 'Fee subtotal × 10%', 'Tip subtotal × 20%', 'Total']),
  ).toBe('39');
});

it('applies a named discount to the section', () => {
  expect(getLastResultText(['2000', '早割 10%引き'])).toBe('-200');
});

it.each(['会員割引 20円', 'Referral discount $20', 'Less deposit 20'])(
  'subtracts a deduction without a sign: %s',
  (line) => {
    expect(getTotalText(['100', line])).toBe('80');
  },
);

it.each([
  'Shoes after discount $40',
  '映画 学生割引 40円',
  'Less sugar yogurt 40',
  '$40 including tax',
])('adds a price whose label only mentions a deduction: %s', (line) => {
  expect(getTotalText(['100', line])).toBe('140');
});

it.each(['値引 200', '値引 -200'])('subtracts the magnitude of the discount line %s', (line) => {
  expect(getLastResultText([line, '1000 − 値引'])).toBe('800');
});

it('subtracts the magnitude of a discount line inside parentheses', () => {
  expect(getLastResultText(['会員割引 500', 'クーポン 200', '5000 − (会員割引 + クーポン)'])).toBe(
    '4,300',
  );
});

it.each(['本体 + 値引', '値引 + 本体', '本体 − 値引'])('subtracts the net price %s', (netPrice) => {
  expect(getLastResultText(['本体 3000', '値引 -200', `5000 − (${netPrice})`])).toBe('2,200');
});

it('subtracts a negative variable as typed', () => {
  expect(getLastResultText(['値引 = -200', '1000 − 値引'])).toBe('1,200');
});

it.each([
  'DEBIT TENDER 30.00',
  'Paid with Visa ending 0000 $30',
  'nanaco支払 30',
  'Includes GST $2.73',
])('does not add a line that restates the total: %s', (line) => {
  expect(getTotalText(['Tea 30.00', 'TOTAL 30.00', line])).toBe('30');
});

it('adds an item below a total that starts with a payment word', () => {
  expect(getTotalText(['Tea $30', 'Total', 'Card for Mum $4'])).toBe('34');
});

it('adds a payment that equals a computed total', () => {
  expect(getTotalText(['100', '200', '合計', '家賃支払 300'])).toBe('600');
});

it('adds a payment below a total that failed', () => {
  expect(getLastResultText(['$5', '300円', 'Total $8', 'Card for Mum $4'])).toBe('4');
});

it('does not add a detail line that restates its item', () => {
  expect(getTotalText(['のり ¥240', '(2点 @120)'])).toBe('240');
});

it('adds a detail line whose item has no amount', () => {
  expect(getTotalText(['パン ¥240', 'のり', '(2点 @120)'])).toBe('480');
});
