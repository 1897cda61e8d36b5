import { evaluateLines, getResultTexts } from '@/test/support/engineResults';

function getLastLine(...lines) {
  return evaluateLines(lines).lines.at(-1);
}

describe('a line result', () => {
  it('keeps the label and the expression as typed', () => {
    expect(getLastLine('・ﾊﾟﾝ Ａ： １２０×３')).toMatchObject({
      label: 'ﾊﾟﾝ Ａ',
      expression: '１２０×３',
    });
  });

  it('takes the label after a leading amount', () => {
    expect(getLastLine('480円 コーヒー').label).toBe('コーヒー');
  });

  it('names the tax that it applied', () => {
    expect(getLastLine('850 軽減').appliedTax).toEqual({ operation: 'add', rate: '0.08' });
  });

  it('marks a typed total that differs from the sum', () => {
    expect(getLastLine('100', 'Total = $120').typedTotal).toEqual({ value: '120', unit: null });
  });

  it('does not mark a typed total that equals the sum', () => {
    expect(getLastLine('100', '合計 100円').typedTotal).toBeNull();
  });
});

describe('a diagnostic', () => {
  it('spans the source text, whatever normalization removed', () => {
    expect(getLastLine('ﾊﾟﾝ 100 × ｺｽｳ').diagnostic.span).toEqual({ start: 10, end: 13 });
  });

  it('is incomplete for a trailing operator', () => {
    expect(getLastLine('1200 ×').diagnostic.isIncomplete).toBe(true);
  });

  it.each([
    [['500 g', '1 kg', '合計'], '合計 to kg'],
    [['(1 + 2'], '(1 + 2)'],
    [['2(3+4)'], '2 × (3+4)'],
    [['flour 2 1/2'], 'flour 2 and 1/2'],
  ])('offers the obvious fix for %j', (lines, expected) => {
    expect(getLastLine(...lines).diagnostic.fixedText).toBe(expected);
  });
});

describe('limits', () => {
  it('calculates a line of 10,000 characters', () => {
    expect(getResultTexts([`10${'+1'.repeat(4999)}`])).toEqual(['5,009']);
  });

  it('refuses only the line that is longer', () => {
    expect(getResultTexts(['5', `1${'+1'.repeat(5000)}`, '合計'])).toEqual(['5', '?syntax', '5']);
  });

  it('calculates 100 levels of nesting', () => {
    expect(getResultTexts([`${'('.repeat(100)}7${')'.repeat(100)}`])).toEqual(['7']);
  });

  it.each([
    ['parentheses', `${'('.repeat(101)}7${')'.repeat(101)}`],
    ['powers', `${'1^'.repeat(2000)}1`],
    ['roots', `${'√'.repeat(2000)}1`],
  ])('refuses deeper nesting of %s', (_, line) => {
    expect(getLastLine(line).diagnostic.cause).toBe('nestingTooDeep');
  });
});
