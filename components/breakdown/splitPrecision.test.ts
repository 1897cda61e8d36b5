import { DEFAULT_CALCULATION_SETTINGS, evaluateNote } from '@/lib/engine';

import { selectSplitPrecision } from './splitPrecision';

it.each([
  ['3,000円', 'en', '1'],
  ['$120', 'ja', '0.01'],
  ['120ドル', 'ja', '0.01'],
  ['3,000 yen', 'en', '1'],
  ['$120 (約18,000円)', 'ja', '0.01'],
  ['3,000', 'ja', '1'],
  ['3,000', 'en', '0.01'],
  ['168,690', 'en', '1'],
  ['42.79', 'ja', '0.01'],
  ['3,000\n※ $ は使えない', 'ja', '1'],
])('splits %j in %s down to a step of %s', (body, language, expectedStep) => {
  const result = evaluateNote(body, DEFAULT_CALCULATION_SETTINGS);

  expect(selectSplitPrecision(result, language).steps[0]).toBe(expectedStep);
});
