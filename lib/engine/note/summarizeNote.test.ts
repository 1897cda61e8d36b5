import { evaluateLines, getTotalText } from '@/test/support/engineResults';

describe('the note total', () => {
  it('excludes total lines and assignments', () => {
    expect(getTotalText(['a = 5', '700', '300', '合計', '合計 ÷ 2'])).toBe('1,000');
  });

  it('is absent without a value line', () => {
    expect(getTotalText(['memo', 'a = 5'])).toBeNull();
  });

  it('prefers plain numbers to quantities', () => {
    expect(getTotalText(['200 g', '300'])).toBe('300');
  });

  it("sums one dimension in the first line's unit", () => {
    expect(getTotalText(['250 g', '2 kg'])).toBe('2,250 g');
  });

  it('is absent for several dimensions', () => {
    expect(getTotalText(['250 g', '2 m'])).toBeNull();
  });

  it('is absent for several currencies', () => {
    expect(getTotalText(['$5', '300円'])).toBeNull();
  });

  it('excludes lines that restate a payment', () => {
    expect(getTotalText(['800円', 'お預り 1,000円', 'お釣り 200円', '(内消費税 72円)'])).toBe(
      '800',
    );
  });

  it('excludes a payment method directly below a total', () => {
    expect(getTotalText(['$8', 'Total', '-----', 'Cash $10'])).toBe('8');
  });

  it('includes a payment method elsewhere', () => {
    expect(getTotalText(['Bank $8', 'Cash $10'])).toBe('18');
  });

  it('includes a typed total that has nothing above it', () => {
    expect(getTotalText(['合計 9,000円', '合計 ÷ 3'])).toBe('9,000');
  });

  it('counts the lines that it includes and excludes', () => {
    expect(evaluateLines(['100', '200', '3 kg', '1/0', 'memo', 'a = 1'])).toMatchObject({
      countedLineCount: 2,
      excludedLineCount: 2,
    });
  });
});
