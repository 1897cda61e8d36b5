import { type Decimal, ExactDecimal } from '../values/decimal';

import { createSpellingTable } from './spellingTable';

type Dimension = 'length' | 'weight' | 'time' | 'volume' | 'area' | 'calendar';

export type Unit = { symbol: string; dimension: Dimension; size: Decimal };

/** Sizes are exact, in m, g, s, ml and 1/121 m², so that 坪 (400/121 m²) is exact too. */
const UNIT_ROWS: [symbol: string, dimension: Dimension, size: string, spellings: string][] = [
  ['mm', 'length', '0.001', 'mm, millimeter, millimeters, millimetre, millimetres, ミリメートル'],
  [
    'cm',
    'length',
    '0.01',
    'cm, centimeter, centimeters, centimetre, centimetres, センチ, センチメートル',
  ],
  ['m', 'length', '1', 'm, meter, meters, metre, metres, メートル'],
  ['km', 'length', '1000', 'km, kms, kilometer, kilometers, kilometre, kilometres, キロメートル'],
  ['in', 'length', '0.0254', 'in, inch, inches, インチ'],
  ['ft', 'length', '0.3048', 'ft, foot, feet, フィート'],
  ['yd', 'length', '0.9144', 'yd, yds, yard, yards, ヤード'],
  ['mi', 'length', '1609.344', 'mi, mile, miles, マイル'],
  ['mg', 'weight', '0.001', 'mg, milligram, milligrams, ミリグラム'],
  ['g', 'weight', '1', 'g, gram, grams, グラム'],
  ['kg', 'weight', '1000', 'kg, kgs, kilo, kilos, kilogram, kilograms, キログラム'],
  ['t', 'weight', '1000000', 't, ton, tons, tonne, tonnes, トン'],
  ['oz', 'weight', '28.349523125', 'oz, ounce, ounces, オンス'],
  ['lb', 'weight', '453.59237', 'lb, lbs, pound, pounds, ポンド'],
  ['ms', 'time', '0.001', 'ms, millisecond, milliseconds, ミリ秒'],
  ['s', 'time', '1', 's, sec, secs, second, seconds, 秒, 秒間'],
  ['min', 'time', '60', 'min, mins, minute, minutes, 分, 分間'],
  ['h', 'time', '3600', 'h, hr, hrs, hour, hours, 時間'],
  ['day', 'time', '86400', 'day, days, 日間'],
  ['week', 'time', '604800', 'week, weeks, wk, wks, 週間'],
  ['ml', 'volume', '1', 'ml, milliliter, milliliters, millilitre, millilitres, ミリリットル'],
  ['cc', 'volume', '1', 'cc'],
  ['L', 'volume', '1000', 'l, liter, liters, litre, litres, リットル'],
  ['小さじ', 'volume', '5', '小さじ, 小匙'],
  ['大さじ', 'volume', '15', '大さじ, 大匙'],
  ['カップ', 'volume', '200', 'カップ'],
  ['合', 'volume', '180', '合'],
  ['tsp', 'volume', '4.92892159375', 'tsp, tsps, teaspoon, teaspoons'],
  ['tbsp', 'volume', '14.78676478125', 'tbsp, tbsps, tablespoon, tablespoons'],
  ['cup', 'volume', '236.5882365', 'cup, cups'],
  ['m²', 'area', '121', 'm², m2, sqm, 平米, 平方メートル'],
  ['坪', 'area', '400', '坪'],
  ['畳', 'area', '196.02', '畳, 帖'],
];

export const UNIT_SPELLINGS = UNIT_ROWS.map(
  ([symbol, dimension, size, spellings]): [Unit, string] => [
    { symbol, dimension, size: new ExactDecimal(size) },
    spellings,
  ],
);

export const UNIT_BY_SYMBOL: Record<string, Unit> = Object.fromEntries(
  UNIT_SPELLINGS.map(([unit]) => [unit.symbol, unit]),
);

/** Unit names after "to" or a slash. Directly after a number, 時, 日 and 週 are not units. */
export const TARGET_UNITS = createSpellingTable([
  ...UNIT_SPELLINGS,
  [UNIT_BY_SYMBOL.h, '時'],
  [UNIT_BY_SYMBOL.day, '日'],
  [UNIT_BY_SYMBOL.week, '週'],
]);

/** Counters that are periods. A month has no fixed length, so it converts only to years. */
export const PERIOD_COUNTERS = createSpellingTable<Unit>([
  [UNIT_BY_SYMBOL.day, '日'],
  [UNIT_BY_SYMBOL.week, '週'],
  [
    { symbol: 'month', dimension: 'calendar', size: new ExactDecimal(1) },
    '月, ヶ月, ヵ月, か月, カ月, ケ月, month, months, mo',
  ],
  [
    { symbol: 'year', dimension: 'calendar', size: new ExactDecimal(12) },
    '年, year, years, yr, yrs',
  ],
]);

/** Japanese cooking measures. They may precede their number, and their amounts show in ml. */
export const COOKING_MEASURES = new Set(['小さじ', '大さじ', 'カップ']);

/** The unit that may continue a quantity, as in 5 ft 10 in and 4時間30分. */
export const SUBUNIT_BY_SYMBOL: Record<string, string | undefined> = {
  week: 'day',
  day: 'h',
  h: 'min',
  min: 's',
  ft: 'in',
  lb: 'oz',
  km: 'm',
  m: 'cm',
  kg: 'g',
};
