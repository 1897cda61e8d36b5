import { splitBill } from '..';

it.each([
  ['34700', 6, '100', '5800', '100'],
  ['9000', 3, '1000', '3000', '0'],
  ['100', 3, '0.01', '33.34', '0.02'],
])('splits %s among %d, rounded up to %s', (total, headCount, step, amountEach, surplus) => {
  expect(splitBill({ value: total, unit: null }, headCount, step)).toMatchObject({
    amountEach: { value: amountEach },
    surplus: { value: surplus },
  });
});
