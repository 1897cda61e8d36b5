// Words that decide how the number beside them is read.
import { createWordSet, splitWords } from './spellingTable';

const PREPOSITION_LIST =
  'for, of, at, by, in, on, with, between, among, until, till, before, after';

export const PREPOSITIONS = createWordSet(PREPOSITION_LIST);

const COUNT_VERB_LIST = 'got, get, need, needs, have, has, buy, bring, makes';

export const COUNT_VERBS = createWordSet(COUNT_VERB_LIST);

/** A small number after one of these is a count or an hour: table for 5, need 2. */
export const COUNT_LEADING_WORDS = createWordSet(`${PREPOSITION_LIST}, ${COUNT_VERB_LIST},
  maybe, another, all, the, those, these, are, were`);

/** A number after one of these is an amount, whatever follows it. */
export const PRICE_LEADING_WORDS =
  createWordSet(`:, paid, pay, pays, spent, cost, costs, owe, owes, owed,
  lent, borrowed, saved, earned, charged, withdrew, sent, gave`);

/** Words that commonly follow an amount. */
export const PRICE_TRAILING_WORDS =
  createWordSet(`${PREPOSITION_LIST}, to, from, via, per, a, an, each,
  ea, due, paid, cash, card, total, or, ish, max, approx, est, incl, including, monthly, weekly, yearly,
  today, yesterday, this, last, left, back, extra, tip`);

/** A number after one of these does not conflict with a marked amount: Room 204 deposit $50. */
export const QUALIFIER_WORDS = createWordSet(
  `${PREPOSITION_LIST}, room, table, order, invoice, bus, iphone`,
);

/** A number of at most two digits after one of these is an index: Day 2. */
export const ORDINAL_WORDS =
  createWordSet(`day, week, wk, month, year, night, step, chapter, page, part,
  phase, level, lesson, option, order, item, gate, platform, terminal, exit, aisle, lane, register,
  table, row, seat, size, route, version, ver, vol, type, model, grade, zone, age, mark, net, serves,
  makes, no, p, apt, suite, ext, pitch, court, field, bay, stage, tier, season, episode, turns, aged, term, period, quarter, hwy, highway, flat, unit, bin, block, building, 担当, 第, その, レジ, テーブル`);

/** Ordinal words that are also things to pay for, so two digits that end the line are a price. */
export const PURCHASABLE_WORDS = createWordSet(
  'item, lesson, night, seat, part, court, pitch, bin',
);

export const YEAR_LEADING_WORDS = createWordSet(
  'expires, in, the, her, his, my, our, since, until, year, fy, spring, summer, fall, autumn, winter',
);

/** Any integer after one of these is an identifier: ID 4821. */
export const IDENTIFIER_WORDS =
  createWordSet(`id, p, pp, pin, call, dial, zip, ext, ref, po, apt, suite, auth,
  confirmation, conf, sku, folio, branch, txn, trans, batch, seq, 担当, 伝票`);
export const IDENTIFIER_ENDINGS = splitWords(
  '番号, 内線, 品番, 型番, 4桁, 末尾, last 4, last four, number, ending in, ending, code',
);

/** A long or hyphenated number after one of these is an identifier, as is any in a title. */
export const CODE_WORDS =
  createWordSet(`invoice, estimate, quote, order, receipt, booking, account, acct,
  routing, tracking, no, 普通, 当座, 口座`);

/** A line with one of these holds contact details, so none of its integers is an amount. */
export const CONTACT_WORDS = createWordSet('tel, address, 住所, 電話番号');

/** A number after one of these is an identifier unless it is round: Room 614, but Room 120. */
export const ROOM_WORDS = createWordSet('room, rm');

/** Words that may stand between a number and the word that decides it: makes about 10. */
export const APPROXIMATION_WORDS = createWordSet('about, around, approx, roughly');

export const ADDRESS_WORD = /[市区町村郡]/;

/** On a line with one of these, the number after "at" or "to" is a temperature. */
export const OVEN_WORDS = createWordSet('bake, oven, preheat, roast, cook, fry, grill');

/** A time range after one of these is a schedule, not a duration to add. */
export const OPENING_HOURS_WORDS = createWordSet(
  'open, opens, closed, 営業, 営業時間, 受付時間, 開館',
);

export const WEEKDAYS =
  createWordSet(`月, 火, 水, 木, 金, 土, 日, 祝, mon, tue, tues, wed, thu, thur,
  thurs, fri, sat, sun, monday, tuesday, wednesday, thursday, friday, saturday, sunday`);

/** Words that end in s and do not make the number before them a count: 45 groceries. */
export const UNCOUNTED_WORDS =
  createWordSet(`groceries, drinks, snacks, utilities, taxes, fees, tips,
  savings, supplies, tolls, bills, expenses, clothes, toiletries, gifts, towards, gas, was, this, has`);

/** Words that put a following "total" or "average" inside a sentence. */
export const DETERMINERS = createWordSet('the, a, an, in, on, this, that');

/** Words after "total" that leave no doubt that the line is a total. */
export const SUM_QUALIFIERS =
  createWordSet(`due, amount, cost, costs, price, paid, spent, owed, expenses,
  income, hours, time, weight, for, so, before, after, with, incl`);

/** Words that follow a division and not a date: 10/4 each. */
export const QUOTIENT_WORDS = createWordSet(
  'each, per, apiece, people, ways, 人, 名, 個, 回, ずつ, くらい, ぐらい',
);

const DATE_WORDS = createWordSet(
  '@, of, for, after, before, starts, ends, due, date, dated, at, by, on, until, till, from, since, deadline, expires, paid',
);
const DATE_WORD_ENDINGS = splitWords(
  '日, 日付, 期限, 納期, 締切, 締め切り, 予定, 予約, 出発, 到着, まで, から',
);

export function isDateWord(word: string): boolean {
  return DATE_WORDS.has(word) || DATE_WORD_ENDINGS.some((ending) => word.endsWith(ending));
}
