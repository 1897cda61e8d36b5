import { evaluateLines } from '@/test/support/engineResults';

import { buildBreakdown } from '..';

function getRows(lines, maxRowCount = 5) {
  return buildBreakdown(evaluateLines(lines), maxRowCount).map((row) => [
    row.label || row.kind,
    row.amount.value,
    row.share,
  ]);
}

it('lists the largest line first with its share', () => {
  expect(getRows(['tea 25', 'cake 75', 'total'])).toEqual([
    ['cake', '75', 0.75],
    ['tea', '25', 0.25],
  ]);
});

it('groups the lines beyond maxRowCount', () => {
  expect(getRows(['tea 10', 'cake 70', 'jam 20'], 2)).toEqual([
    ['cake', '70', 0.7],
    ['others', '30', 0.3],
  ]);
});

it('groups negative lines as discounts', () => {
  expect(getRows(['cake 100', 'coupon -5', 'promo -15'])).toEqual([
    ['cake', '100', 1],
    ['discounts', '-20', 0.2],
  ]);
});

it("converts quantities to the total's unit", () => {
  expect(getRows(['salt 250 g', 'flour 1 kg'])).toEqual([
    ['flour', '1000', 0.8],
    ['salt', '250', 0.2],
  ]);
});
