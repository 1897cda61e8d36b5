import { createSpellingTable } from './spellingTable';

/** Money whose currency is not stated, as in @550. It adds to any currency. */
export const UNSPECIFIED_CURRENCY = '@';

export type Currency = '¥' | '$' | '€' | '£' | '₩' | typeof UNSPECIFIED_CURRENCY;

export const CURRENCIES_WITH_CENTS = new Set<Currency | null>(['$', '€', '£']);

const PREFIX_SPELLINGS: [Currency, string][] = [
  ['¥', '¥, jpy'],
  ['$', '$, us$, usd'],
  ['€', '€, eur'],
  ['£', '£, gbp'],
  ['₩', '₩, krw'],
];

export const CURRENCY_SPELLINGS: [Currency, string][] = [
  ...PREFIX_SPELLINGS,
  ['¥', '円, 圓, えん, yen'],
  ['$', 'ドル, dollar, dollars, bucks'],
  ['€', 'ユーロ, euro, euros'],
  ['£', 'quid'],
  ['₩', 'ウォン'],
];

export const CURRENCY_PREFIXES = createSpellingTable(PREFIX_SPELLINGS);
export const CURRENCY_NAMES = createSpellingTable(CURRENCY_SPELLINGS);
