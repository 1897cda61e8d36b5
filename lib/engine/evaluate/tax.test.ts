import { getResultText } from '@/test/support/engineResults';

describe('tax phrases', () => {
  it.each([
    '298 税込',
    '298 税込み',
    '298+税',
    '298 +消費税',
    '298 +tax',
    '298円(+税)',
    '298 税込くらい',
  ])('adds tax in each spelling: %s', (line) => {
    expect(getResultText(line)).toBe('327');
  });

  it('removes tax', () => {
    expect(getResultText('2000 税抜')).toBe('1,818');
  });

  it('gives the tax amount', () => {
    expect(getResultText('2,480円の消費税')).toBe('248');
  });

  it('adds the reduced rate for 軽減 alone', () => {
    expect(getResultText('298 軽減')).toBe('321');
  });

  it.each([
    ['500 税込 軽減', '540'],
    ['540 軽減 税抜', '500'],
  ])('only selects the rate for 軽減 beside another phrase: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('uses a rate typed in the phrase', () => {
    expect(getResultText('$50 + tax 6%')).toBe('53');
  });

  it('covers everything to its left and rounds once', () => {
    expect(getResultText('15 + 15 税込')).toBe('33');
  });

  it('covers only the terms after the previous tax phrase', () => {
    expect(getResultText('100 軽減 + 200 + 300 税込')).toBe('658');
  });

  it('multiplies only its own terms by a factor after it', () => {
    expect(getResultText('パン 150円 軽減 × 2 + 洗剤 300円 税込 × 3')).toBe('1,314');
  });

  it('covers a discounted term once', () => {
    expect(getResultText('1000 税込 + 2000 20%オフ 税込')).toBe('2,860');
  });

  it.each(['1000 税込(8%)', '1000 税込(軽減)'])('takes a rate in parentheses: %s', (line) => {
    expect(getResultText(line)).toBe('1,080');
  });

  it('refuses a repeated phrase', () => {
    expect(getResultText('150 税込 税込')).toBe('?syntax');
  });

  it('stops at an opening parenthesis', () => {
    expect(getResultText('100 + (200 税込)')).toBe('320');
  });

  it('applies to a result that no term follows', () => {
    expect(getResultText('1100 税抜 − 10% 税込')).toBe('990');
  });

  it('rounds a refund by its magnitude', () => {
    expect(getResultText('-298 税込')).toBe('-327');
  });

  it('loses no yen to an earlier division', () => {
    expect(getResultText('700 ÷ 3 × 3 税込')).toBe('770');
  });

  it('rounds dollars to cents', () => {
    expect(getResultText('$7.99 +tax')).toBe('8.78');
  });

  it('rounds +tax to cents for an amount typed with decimals', () => {
    expect(getResultText('4.00 +tax')).toBe('4.4');
  });

  it.each([
    ['税込 2,480円', '2,480'],
    ['1000 + 税 80', '1,080'],
  ])('leaves an amount that follows its tax word: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });
});

describe('rounding phrases', () => {
  it.each([
    ['1000÷3 切り捨て', '333'],
    ['1000÷3人で切り上げ', '334'],
    ['5/2 四捨五入', '3'],
  ])('rounds to an integer: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['20,000 ÷ 7 100円単位で切り上げ', '2,900'],
    ['12,345円 千円未満切り捨て', '12,000'],
    ['34700 ÷ 6 千円単位で切り上げ', '6,000'],
    ['34700÷6 100円単位に切り上げ', '5,800'],
    ['34700÷6 100円で切り上げ', '5,800'],
    ['100 / 7 round up to the nearest 5', '15'],
  ])('rounds to a step: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });
});

describe('tax settings', () => {
  it.each([
    ['down', '115'],
    ['halfUp', '116'],
    ['up', '116'],
  ])('rounds 115.5 yen %s', (taxRounding, expected) => {
    expect(getResultText('105 税込', { taxRounding })).toBe(expected);
  });

  it('uses the tax rate', () => {
    expect(getResultText('100 税込', { taxRate: '0.2' })).toBe('120');
  });
});
