import { getResultText } from '@/test/support/engineResults';

describe('numerals', () => {
  it.each([
    ['1,234,567', '1,234,567'],
    ['1,0000', '10,000'],
  ])('ignores group separators: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each(['2,5', '1.234,56'])('refuses a comma before one or two digits: %s', (line) => {
    expect(getResultText(line)).toBe('?syntax');
  });

  it.each([
    ['六万八千', '68,000'],
    ['千五百十二', '1,512'],
    ['三兆五億', '3,000,500,000,000'],
  ])('reads kanji multipliers: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads positional kanji digits', () => {
    expect(getResultText('三〇五〇')).toBe('3,050');
  });

  it.each([
    ['8万4,500', '84,500'],
    ['2.6億', '260,000,000'],
    ['3 万円', '30,000'],
  ])('mixes digits with multipliers: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads formal numerals', () => {
    expect(getResultText('壱万弐千参百円')).toBe('12,300');
  });

  it('refuses a repeated multiplier', () => {
    expect(getResultText('3万5万')).toBe('?syntax');
  });

  it.each([
    ['$1.5 million', '1,500,000'],
    ['$5k', '5,000'],
  ])('reads English multipliers: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads 割, 分 and 厘 as a percentage', () => {
    expect(getResultText('4割2分5厘')).toBe('0.425');
  });

  it('reads a Japanese fraction', () => {
    expect(getResultText('8分の3')).toBe('0.375');
  });

  it('reads a kanji amount that touches its label', () => {
    expect(getResultText('牛乳二百円')).toBe('200');
  });

  it("keeps a name's last kanji out of its amount", () => {
    expect(getResultText('太一500円')).toBe('500');
  });

  it.each([
    ['八百屋 1240', '1,240'],
    ['千葉 1200', '1,200'],
    ['七五三 5000', '5,000'],
    ['これで十分', ''],
  ])('leaves kanji numerals inside a word: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads a kanji count inside arithmetic', () => {
    expect(getResultText('三千円÷三人')).toBe('1,000');
  });

  it.each([
    ['\\480', '480'],
    ['USD 20', '20'],
    ['20€', '20'],
    ['¥1,200-', '1,200'],
  ])('reads a currency mark on either side: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });
});
