// Words that decide how the number beside them is read.
import { createWordSet, hasEnding, splitWords } from './spellingTable';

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
  lent, borrowed, saved, earned, charged, withdrew, sent, gave, quoted, wanted, wants`);

/** Words that start another clause, so a number before one is read as if it ended the line. */
export const CONJUNCTIONS = createWordSet('if, unless, but, because, when');

/** Words that commonly follow an amount. */
export const PRICE_TRAILING_WORDS =
  createWordSet(`${PREPOSITION_LIST}, to, from, via, per, a, an, each,
  ea, due, paid, cash, card, total, or, ish, max, approx, est, incl, including, monthly, weekly, yearly,
  today, yesterday, this, last, left, back, extra, tip`);

/** A number after one of these does not conflict with a marked amount: Room 204 deposit $50. */
export const QUALIFIER_WORDS = createWordSet(
  `${PREPOSITION_LIST}, room, table, order, invoice, bus, iphone`,
);

/** Words that may stand between a number and the word that decides it: makes about 10. */
export const APPROXIMATION_WORDS = createWordSet('about, around, approx, roughly');

/** On a line with one of these, the number after "at" or "to" is a temperature. */
export const OVEN_WORDS = createWordSet('bake, oven, preheat, roast, cook, fry, grill');

/** A duration after one of these is a schedule or a deadline, and not an item: valid for 30 days. */
export const SCHEDULE_WORDS = createWordSet(`open, opens, closed, within, every, terms, valid,
  valid for, due in, expires in, 営業, 営業時間, 受付時間, 開館, 有効期限, 有効期間, 見積有効期限`);

/** A first line that ends in one of these names the note: Cafe 54 invoice, 100万円貯金計画. */
export const TITLE_ENDINGS = splitWords(`budget, invoice, estimate, quote, list, recipe,
  receipt, challenge, materials, project, timesheet, kitty, diy, メモ, 旅行, 見積,
  見積もり, 見積書, 請求書, 家計簿, 計画, リスト, 明細, レシート, レシピ, 比較, 見直し, チャレンジ`);

/** Words that label one side of a size: 幅120×奥行60. */
export const SIDE_WORDS = createWordSet(
  '幅, 横幅, 奥行, 奥行き, 高さ, 縦, 横, 厚さ, 厚み, 深さ, 丈',
);

/** A product after one of these is a size. */
export const SIZE_WORDS = createWordSet(
  'size, dimensions, サイズ, サイズは, 寸法, 寸法は, 内寸, 外寸',
);

/** On a line with one of these, the sides of a size are multiplied. */
export const AREA_ENDINGS = splitWords(
  'area, volume, sq, sqft, square, cubic, 面積, 体積, 容積, 容量',
);

/** Between working hours and a duration, these subtract: 9:00〜18:00 休憩1時間. */
export const BREAK_WORDS = createWordSet(
  '休憩, うち休憩, 休, 昼休み, 昼休憩, break, lunch, unpaid',
);

/** Words that a receipt prints between x and the unit price: 2コX単158. */
export const UNIT_PRICE_WORDS = createWordSet('単, 単価');

/** Words that may separate the unit price, the count and the amount of one item. */
export const COLUMN_WORDS = createWordSet(
  '単, 単価, 数量, 金額, 計, で, at, each, ea, qty, total, net',
);

/** Words that start a remark after an amount and a dash. */
export const REMARK_WORDS = createWordSet(
  'paid, unpaid, due, cash, card, done, optional, 現金, カード, 済, 支払済, 未払い',
);

/** Words that stand for an amount not yet known. */
export const PENDING_ENDINGS = splitWords('tbc, tbd, 未定, 別途');

export const POSSESSIVES = createWordSet('my, our, his, her, their');

export const PARTICLES = splitWords('は, が, を, に, の');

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
  '@, of, for, after, before, starts, ends, due, date, dated, at, by, on, until, till, from, since, deadline, expires, exp, paid',
);
const DATE_WORD_ENDINGS = splitWords(
  '日, 日付, 期限, 納期, 締切, 締め切り, 予定, 予約, 出発, 到着, まで, から',
);

export function isDateWord(word: string): boolean {
  return DATE_WORDS.has(word) || hasEnding(word, DATE_WORD_ENDINGS);
}
