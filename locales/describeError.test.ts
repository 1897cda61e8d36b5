import { evaluateLines } from '@/test/support/engineResults';

import { createI18n } from '.';
import { describeError } from './describeError';
import { errors } from './en/errors';

/** For each cause, a note whose last line has it, and the text that its reason must name. */
const EXAMPLES = {
  missingOperand: ['1200 ÷', '÷'],
  missingOperator: ['2(3+4)', '(3+4)'],
  unexpectedToken: ['1 + ^ 2', '^'],
  unclosedParenthesis: ['(1 + 2', '(1 + 2'],
  decimalComma: ['2,75 + 1', '2,75'],
  invalidNumeral: ['3万5万', '3万5万'],
  multipleAmounts: ['パン 150円 牛乳 200円', '200円'],
  unmarkedNumber: ['Tyre $40\nTube $8\nChain $25\nAll for the old Trek 520', '520'],
  mixedFraction: ['flour 2 1/2', '1/2'],
  countInSum: ['900円 + 2杯', '2杯'],
  priceBasisInLabel: ['100gあたり98円 × 300g', '100gあたり'],
  ambiguousDash: ['予算 500円\n予算 - 100円', '-'],
  ambiguousTimeRange: ['9:00-4:15', '9:00-4:15'],
  unknownFunction: ['log(10)', 'log'],
  nonRealResult: ['sqrt(-4)', 'sqrt(-4)'],
  lineTooLong: ['1'.repeat(10_001), '10,000'],
  nestingTooDeep: [`${'('.repeat(101)}1`, '100'],
  zeroDivisor: ['8 / 0', '8 / 0'],
  emptyAverage: ['Average × 2', 'Average'],
  undefinedName: ['単価 × 3', '単価'],
  failedName: ['単価 = 1/0\n単価 × 3', '単価'],
  noPreviousResult: ['prev × 2', 'prev'],
  incompatibleUnits: ['3 kg + 5 m', '5 m'],
  incompatibleConversion: ['7 kg to cm', '7 kg'],
  quantityProduct: ['3 m × 4 m', '4 m'],
  quantityNotAllowed: ['3 kg 税込', 'kg'],
  periodMismatch: ['$5/month × 2 weeks', '2 weeks'],
  currencyMismatch: ['€7 + 100円', '€7'],
  currencyConversion: ['$7 to EUR', 'EUR'],
  mixedUnitsInTotal: ['1 g\n1 kg\ntotal', 'to kg'],
  mixedDimensionsInTotal: ['100\n1 kg\ntotal', 'kg'],
  tooLarge: ['9^99', '9^99'],
  tooSmall: ['0.1^200', '0.1^200'],
};

describe.each(['en', 'ja'])('in %s', (language) => {
  const { t } = createI18n(language);

  it.each(Object.keys(errors))('names the text at fault for %s', (cause) => {
    const [body, subject] = EXAMPLES[cause];
    const { diagnostic } = evaluateLines([body]).lines.at(-1);
    expect(diagnostic.cause).toBe(cause);
    expect(describeError(t, diagnostic)).toContain(subject);
  });
});
