import { type Currency, CURRENCY_SPELLINGS } from './currencies';
import { createSpellingTable, createWordSet, splitWords } from './spellingTable';
import { type Unit, UNIT_SPELLINGS } from './units';

const JAPANESE_COUNTERS = `個, こ, コ, ヶ, つ, 本, 枚, 人, 名, 名様, 人前, 人分, 回, 泊, 日, 週, 月, 年,
  ヶ月, ヵ月, か月, カ月, ケ月, 箱, 袋, 缶, 瓶, 杯, 皿, 冊, 台, 点, 件, 部, 室, 部屋, 席, 組, 足, 着, 食,
  玉, 束, 丁, 株, 房, 片, 切れ, 尾, 匹, 粒, 巻, 式, 口, 品, 歳, 才, 倍, 度, 人日, 人月, 人工, 箇所, ヶ所,
  か所, 往復, パック, セット, ケース, ロール, ページ, コマ, ポイント, キロ, ミリ`;

const ENGLISH_COUNTERS = `person, adult, child, kid, guest, head, night, month, mo, year, yr, item,
  unit, piece, pc, pack, pk, bag, box, bottle, can, jar, roll, sheet, page, word, ticket, serving,
  slice, clove, stick, bunch, pinch, dozen, doz, gal, gallon, quart, qt, pint, pt, sq ft, sqft, fl oz`;

/** Counters that cannot name a rate. Other regular plurals are recognized by their ending. */
const OTHER_COUNTERS = `people, ppl, pax, children, guests, nights, months, years, items, units,
  pieces, pcs, sheets, pages, words, copies, points, pts, steps, gallons, calories, kcal, ct, count, p,
  mpg, mph, kwh, kw, watt, watts, volt, volts, amp, amps, mah, mb, gb, tb, mbps, gbps, psi, btu, hp,
  bed, bath, lumen, lumens, awg, gauge, grit, ply, mil, cu ft, cu yd, cu. ft, cu. yd, sq. ft, sq m, sq yd, sq in, lin ft, linear ft, square feet, cubic, degrees, ℃, ℉, °c, °f, °, ', "`;

/** Nouns that contain a price without stating one, such as 100円ショップ and 500円玉. */
const PRICE_NOUNS = '円ショップ, 円均一, 円玉, 円札, 円硬貨, 円切手, 円カット, 円寿司';

export type Suffix =
  | { kind: 'currency' | 'priceNoun' | 'cents'; currency: Currency }
  | { kind: 'unit'; unit: Unit }
  | { kind: 'percent' | 'tenths' | 'counter' };

export const PENCE: Suffix = { kind: 'cents', currency: '£' };

export const SUFFIXES = createSpellingTable<Suffix>([
  ...CURRENCY_SPELLINGS.map(([currency, list]): [Suffix, string] => [
    { kind: 'currency', currency },
    list,
  ]),
  ...UNIT_SPELLINGS.map(([unit, list]): [Suffix, string] => [{ kind: 'unit', unit }, list]),
  [{ kind: 'priceNoun', currency: '¥' }, PRICE_NOUNS],
  [{ kind: 'percent' }, '%, パーセント, percent'],
  [{ kind: 'tenths' }, '割, 掛け'],
  [{ kind: 'cents', currency: '$' }, '¢, cent, cents'],
  [PENCE, 'pence'],
  [{ kind: 'counter' }, `${JAPANESE_COUNTERS}, ${ENGLISH_COUNTERS}, ${OTHER_COUNTERS}`],
]);

export const SUFFIX_BY_SPELLING = new Map(
  [...SUFFIXES.values()].flat().map(({ text, meaning }) => [text, meaning]),
);

/** Words after a slash that name a rate's denominator and are not units: /月, /night. */
export const RATE_WORDS = createSpellingTable([
  [null, `${JAPANESE_COUNTERS}, ${ENGLISH_COUNTERS}, ea, each, session, visit, trip, ドル, ユーロ`],
]);

/** Words that may touch an amount without changing it: 500くらい. */
export const FILLER_SUFFIXES =
  createWordSet(`ish, くらい, ぐらい, ほど, 程, 程度, 前後, ずつ, です, でした,
  だった, 也, 強, 弱, 以上, 以下, 以内, まで, から, のみ, だけ, は, が, に, も, 対象, 対象額, 軽, 内, 外, 込, 非`);

/** A number that one of these directly follows is part of a word: 2次会, 1月分. */
export const ORDINAL_SUFFIXES = splitWords('次会, 番, 号, 階, 位, 月, 年生, 年度');

/** A number whose suffix contains one of these is part of a word: 2日目, 1人あたり. */
export const ORDINAL_INFIXES = splitWords('目, あたり, 当たり, 当り');

/** Words before which "in" is the unit. Before any other word it is a preposition. */
export const WORDS_AFTER_INCHES = createSpellingTable([
  [null, 'to, in, x, by, wide, long, tall, deep, high, thick'],
]);
