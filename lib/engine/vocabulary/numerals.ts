import { createSpellingTable, createWordSet } from './spellingTable';

/** The characters of each digit, indexed by its value. */
export const KANJI_DIGITS = ['〇零', '一壱', '二弐弍', '三参', '四', '五', '六', '七', '八', '九'];

/** Powers of ten, largest first. 千, 百 and 十 may stand without a coefficient. */
export const KANJI_MULTIPLIERS = [
  { characters: '兆', exponent: 12 },
  { characters: '億', exponent: 8 },
  { characters: '万萬', exponent: 4 },
  { characters: '千', exponent: 3 },
  { characters: '百', exponent: 2 },
  { characters: '十拾', exponent: 1 },
];

/** Words that consist of numeral characters and are not numbers. */
export const NON_NUMERAL_WORDS = createWordSet('七五三, 九九, 万一, 万, 億, 兆, 参, 拾');

/** English multipliers, as powers of ten. */
export const SCALE_WORDS = createSpellingTable([
  [2, 'hundred'],
  [3, 'thousand'],
  [6, 'million'],
  [9, 'billion'],
  [12, 'trillion'],
]);

/** Multipliers that need a currency prefix, as in $5k. */
export const SCALE_LETTERS = createSpellingTable([
  [3, 'k'],
  [6, 'm'],
]);
