import { getResultText } from '@/test/support/engineResults';

describe('operators', () => {
  it.each([
    ['2 + 3 * 4', '14'],
    ['(2 + 3) × 4', '20'],
  ])('binds × tighter than +: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['20 − 5 - 3', '12'],
    ['100/5/2', '10'],
  ])('subtracts and divides from left to right: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('raises from right to left', () => {
    expect(getResultText('2^2^3')).toBe('256');
  });

  it('binds ^ tighter than a unary minus', () => {
    expect(getResultText('-3^2')).toBe('-9');
  });

  it.each([
    ['5--3', '8'],
    ['100 * -2', '-200'],
    ['4^-1', '0.25'],
  ])('accepts a unary minus after an operator: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['2x3', '6'],
    ['2 ✕ 3', '6'],
    ['6 @ $15', '90'],
    ['3 times 4', '12'],
  ])('reads other spellings of ×: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['▲70', '-70'],
    ['△70', '-70'],
    ['マイナス七十', '-70'],
    ['900ー300', '600'],
    ['900 – 300', '600'],
  ])('reads other spellings of minus: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads a superscript as a power', () => {
    expect(getResultText('10²')).toBe('100');
  });

  it.each([
    ['sqrt(81)', '9'],
    ['√16', '4'],
    ['abs(-3)', '3'],
    ['round(2.5)', '3'],
    ['floor(-2.5)', '-3'],
    ['ceil(2.1)', '3'],
    ['20-abs(3-8)', '15'],
  ])('applies a function: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });
});

describe('precision', () => {
  it('adds decimals exactly', () => {
    expect(getResultText('0.1 + 0.2')).toBe('0.3');
  });

  it('keeps more than 20 digits in a sum', () => {
    expect(getResultText('10^26 + 7 - 10^26')).toBe('7');
  });

  it('keeps more than 20 digits in a product', () => {
    expect(getResultText('123456789012345 × 1000000000001')).toBe(
      '123,456,789,012,468,456,789,012,345',
    );
  });
});

describe('errors', () => {
  it.each(['7 / 0', '0^-2', '0分の1'])('reports a zero divisor: %s', (line) => {
    expect(getResultText(line)).toBe('?divideByZero');
  });

  it.each(['10^29 × 10', '9^9^9'])('reports a magnitude of 1e30 or more: %s', (line) => {
    expect(getResultText(line)).toBe('?overflow');
  });

  it.each(['0.1^101', '0.5^(9^20)'])('reports a non-zero magnitude below 1e-100: %s', (line) => {
    expect(getResultText(line)).toBe('?overflow');
  });

  it.each(['(-4)^0.5', 'sqrt(-1)'])('reports a result that is not real: %s', (line) => {
    expect(getResultText(line)).toBe('?syntax');
  });

  it.each(['7 ×', '× 3', '(4 + 5', '4 + 5)', '2**3', '10 % 3'])(
    'reports malformed arithmetic: %s',
    (line) => {
      expect(getResultText(line)).toBe('?syntax');
    },
  );

  it.each(['3(4+5)', '(1+2)(3+4)', '2x + 1'])('never multiplies implicitly: %s', (line) => {
    expect(getResultText(line)).toBe('?syntax');
  });

  it('does not read an unsupported function as a label', () => {
    expect(getResultText('log(100) + 1')).toBe('?syntax');
  });
});
