import { formatPercent, parsePercent } from '.';

it.each(['8.5', '８．５％', ' 8,5 % '])('parses "%s" as the fraction 0.085', (text) => {
  expect(parsePercent(text)).toBe('0.085');
});

it.each(['', 'ten', '1e1', '1,000'])('returns null for "%s"', (text) => {
  expect(parsePercent(text)).toBeNull();
});

it('formats a fraction exactly', () => {
  expect(formatPercent('0.07')).toBe('7%');
});
