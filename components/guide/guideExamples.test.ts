import { DEFAULT_CALCULATION_SETTINGS, evaluateNote, formatLineResult } from '@/lib/engine';
import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

const LOCALES = { en, ja };

/** Joins the results of `body` with slashes, skipping lines that have none. */
function formatResults(body) {
  return evaluateNote(body, DEFAULT_CALCULATION_SETTINGS)
    .lines.map((line) => formatLineResult(line, DEFAULT_CALCULATION_SETTINGS))
    .filter(Boolean)
    .join(' / ');
}

it.each([
  ['en', 'basics', ['3,600', '14', '290', '120', '1,024', '14', '240']],
  ['en', 'tax', ['2,178', '4.71', '60', '141.6', '175', '9', '1,000']],
  ['en', 'totals', ['4.5 / 3.5 / 8', '36 / 12 / 12', '82 / 94 / 88']],
  ['en', 'names', ['24 / 72', '0.18 / 59', '1,450 / 17,400', '200 / 100']],
  ['en', 'units', ['3.10686 mi', '177.8 cm', '4.40925 lb', '1.5 kg', '750 g', '8 tbsp', '1.65 L']],
  ['en', 'time', ['8.5 h', '8 h', '7.25 h', '1.5 h', '100 min', '72 h', '135']],
  ['ja', 'basics', ['3,600', '3,200', '2,400', '42,000', '268', '334', '2,000']],
  ['ja', 'tax', ['2,178', '540', '3,000', '1,200', '4,000', '560', '340']],
  ['ja', 'totals', ['228 / 150 / 378', '9,600 / 2,400 / 3,000', '82 / 94 / 88']],
  ['ja', 'names', ['480 / 1,440', '0.1 / 2,700', '72,000 / 864,000', '2,000 / 1,000']],
  ['ja', 'units', ['3.10686 mi', '68.58 cm', '1.5 kg', '750 g', '35 ml', '360 ml', '9.72 m²']],
  ['ja', 'time', ['8.5 h', '8 h', '7.25 h', '1.5 h', '6 h', '9,000', '900']],
])('gives the expected results for the %s topic "%s"', (language, topic, expectedResults) => {
  expect(LOCALES[language].guide.examples[topic].map(formatResults)).toEqual(expectedResults);
});

it.each([
  ['en', 'shopping', '60 / 4.29 / 4.6 / 9 / 26.4 / -1.5 / 42.79 / 17.21'],
  ['en', 'splitBill', '4 / 36 / 14 / 30 / 80 / 14.4 / 94.4 / 23.6'],
  ['en', 'budget', '4,200 / 1,450 / 180 / 90 / 1,720 / 520 / 160 / 680 / 1,800'],
  ['en', 'recipe', '1.5 / 150 g / 150 g / 135 g / 150 g / 585 g'],
  ['en', 'estimate', '80 / 960 / 2,400 / 240 / 3,600 / -360 / 324 / 3,564'],
  ['en', 'shifts', '18 / 7.5 h / 5 h / 4.5 h / 8 h / 25 h / 450'],
  ['ja', 'shopping', '5,000 / 228 / 268 / 264 / 340 / 270 / 2,178 / 3,548 / 1,452'],
  ['ja', 'splitBill', '6 / 24,000 / 2,200 / 9,600 / -1,000 / 34,800 / 5,800'],
  [
    'ja',
    'budget',
    '250,000 / 72,000 / 14,800 / 4,180 / 90,980 / 36,000 / 6,500 / 42,500 / 116,520',
  ],
  ['ja', 'recipe', '1.5 / 150 g / 150 g / 135 g / 150 g / 585 g'],
  ['ja', 'estimate', '5,000 / 60,000 / 150,000 / 18,000 / 228,000 / -22,800 / 20,520 / 225,720'],
  ['ja', 'shifts', '1,200 / 7.5 h / 5 h / 4.5 h / 5 h / 22 h / 26,400'],
])('gives the expected results for the %s example note "%s"', (language, name, expectedResults) => {
  expect(formatResults(LOCALES[language].exampleNotes[name].body)).toBe(expectedResults);
});
