import { evaluateLines, getResultText } from '@/test/support/engineResults';

describe('auto decimals', () => {
  it('shows up to 10 decimal places in full', () => {
    expect(getResultText('0.0123456789')).toBe('0.0123456789');
  });

  it('rounds a longer value to 5 decimal places', () => {
    expect(getResultText('5000 / 3')).toBe('1,666.66667');
  });

  it('keeps 5 significant digits of a small value', () => {
    expect(getResultText('2 / 3000000')).toBe('0.00000066667');
  });
});

describe('fixed decimals', () => {
  it('pads to the setting', () => {
    expect(getResultText('1200', { decimals: 2 })).toBe('1,200.00');
  });

  it('rounds half up', () => {
    expect(getResultText('2.5', { decimals: 0 })).toBe('3');
  });

  it('never shows a negative zero', () => {
    expect(getResultText('-0.001', { decimals: 2 })).toBe('0.00');
  });
});

it('omits separators when the setting is off', () => {
  expect(getResultText('-1234567.5', { thousandsSeparator: false })).toBe('-1234567.5');
});

it('keeps 20 significant digits of a quotient in the value', () => {
  expect(evaluateLines(['2 / 3']).lines[0].value).toBe('0.66666666666666666667');
});
