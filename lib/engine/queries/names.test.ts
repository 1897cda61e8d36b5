import { evaluateLines } from '@/test/support/engineResults';

import { getReferenceName, listVariables } from '..';

it('lists the variables above a line with their values there', () => {
  const result = evaluateLines(['Rate = 1', 'Rate = 2', '', 'later = 3']);
  expect(listVariables(result, 2)).toEqual([{ name: 'Rate', amount: { value: '2', unit: null } }]);
});

describe('getReferenceName', () => {
  it('returns the label without its date and count', () => {
    expect(getReferenceName(evaluateLines(['1/8 卵 10個入り 268円', '']), 0, 1)).toBe('卵');
  });

  it('returns null when a later line has the same label', () => {
    expect(getReferenceName(evaluateLines(['tea 3', 'tea 4', '']), 0, 2)).toBeNull();
  });

  it('returns null above the source line', () => {
    expect(getReferenceName(evaluateLines(['', 'tea 3']), 1, 0)).toBeNull();
  });

  it('returns null for a line without a label', () => {
    expect(getReferenceName(evaluateLines(['300', '']), 0, 1)).toBeNull();
  });
});
