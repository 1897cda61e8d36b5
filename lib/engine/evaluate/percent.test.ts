import { getLastResultText, getResultText } from '@/test/support/engineResults';

describe('percentages', () => {
  it('shows a bare percentage as a fraction', () => {
    expect(getResultText('35%')).toBe('0.35');
  });

  it.each([
    ['300 + 200 + 10%', '550'],
    ['800 − 25%', '600'],
  ])('takes everything to the left as the base: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('adds two percentages as fractions', () => {
    expect(getResultText('20% + 5%')).toBe('0.25');
  });

  it('keeps a variable a percentage', () => {
    expect(getLastResultText(['r = 5%', '2000 + r'])).toBe('2,100');
  });

  it.each([
    ['800の15%', '120'],
    ['15% of 800', '120'],
    ['900円の1/3', '300'],
    ['1/3 of 900', '300'],
    ['10000円の3割負担', '3,000'],
    ['400円の2倍', '800'],
  ])('takes a share with の or "of": %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });
});

describe('discounts', () => {
  it.each([
    '800 割引 3割',
    '800円の3割引',
    '800 30%引き',
    '800 30%オフ',
    '30% off 800',
    '800円×30%引き',
    '800 会員割引 30%',
  ])('subtracts a percentage in each spelling: %s', (line) => {
    expect(getResultText(line)).toBe('560');
  });

  it.each([
    ['900割引200円', '700'],
    ['500円 100円引き', '400'],
    ['$5 off $20', '15'],
  ])('subtracts an amount: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('subtracts once when both a minus and 引き are typed', () => {
    expect(getResultText('1000 - 20%引き')).toBe('800');
  });

  it('halves a price', () => {
    expect(getResultText('760円の半額')).toBe('380');
  });

  it('adds a markup', () => {
    expect(getResultText('1000の2割増')).toBe('1,200');
  });

  it('applies a discount after の to its own term', () => {
    expect(getResultText('100 + 200の半額')).toBe('200');
  });

  it('discounts each term once', () => {
    expect(getResultText('1000 30%オフ + 500 20%オフ')).toBe('1,100');
  });

  it('leaves a price that follows its discount', () => {
    expect(getResultText('弁当 20%引き 400円')).toBe('400');
  });

  it.each([
    ['クーポン 100円引き', '-100'],
    ['割引 200円', '-200'],
    ['値引 20% ▲100', '-100'],
  ])('makes a discount amount negative: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });
});
