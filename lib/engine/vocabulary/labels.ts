import { createWordSet, splitWords } from './spellingTable';

const DISCOUNT_WORDS =
  splitWords(`値引, 割引, 値下, クーポン, ポイント, セール, 会員, 返金, 返品, 還元,
  coupon, discount, promo, voucher, rebate, refund`);

/** Labels that subtract their amount even without a sign: 割引 200円. */
export const DEDUCTION_LABELS = createWordSet('割引, 割引き, 値引, 値引き, discount');

export const TAX_LABELS = createWordSet('消費税, 消費税等, 税, 外税, tax, sales tax, vat');

/** Beginnings of labels that restate a payment or a part of the total. */
const RESTATEMENT_PREFIXES =
  splitWords(`お預, おあずかり, 預り, 預かり, お釣, おつり, 釣銭, 釣り銭, つり銭,
  内消費税, 内 消費税, 内税, うち, change due, cash tend, tendered, amount tendered, you saved`);
const RESTATEMENT_EXCEPTIONS = splitWords('うちわ, うちの, うちで');

/** Labels that restate the total only directly below it, as on a receipt. */
const PAYMENT_WORDS =
  splitWords(`現金, 現計, クレジット, カード, 電子マネー, お支払, 支払, ご請求, 請求,
  対象, paypay, suica, cash, change, visa, mastercard, amex, debit, credit, paid, amount due, balance due`);

/** Words whose number is an index when it has at most two digits: Day 2. */
export const ORDINAL_WORDS =
  createWordSet(`day, week, month, year, night, step, chapter, page, part,
  phase, round, level, lesson, option, item, gate, platform, terminal, aisle, row, seat, size, route,
  version, ver, vol, 第, その`);

/** Words whose number is an identifier of any length: ID 4821. */
export const IDENTIFIER_WORDS = createWordSet('id, pin, zip, tel, fax, ext, ref, apt, suite, 内線');
export const IDENTIFIER_ENDINGS = splitWords('番号, number');

/** Words whose number is not an amount when the line has a marked one: Dinner for 4 $120. */
export const QUALIFIER_WORDS = createWordSet(
  'for, of, at, by, on, with, between, among, room, table, order, invoice, bus, iphone, pixel',
);

export const WEEKDAYS =
  createWordSet(`月, 火, 水, 木, 金, 土, 日, 祝, mon, tue, tues, wed, thu, thur,
  thurs, fri, sat, sun, monday, tuesday, wednesday, thursday, friday, saturday, sunday`);

/** Words that end in s and do not make the number before them a count: 45 groceries. */
export const UNCOUNTED_WORDS =
  createWordSet(`groceries, drinks, snacks, utilities, taxes, fees, tips,
  savings, supplies, tolls, bills, expenses, clothes, toiletries, gifts, towards, gas, bus, plus, was,
  is, as, this, has, bonus`);

/** Words that put a following "total" or "average" inside a sentence. */
export const DETERMINERS = createWordSet('the, a, an, in, on, my, our, your, this, that');

export function hasDiscountWord(label: string): boolean {
  return DISCOUNT_WORDS.some((word) => label.includes(word));
}

export function hasPaymentWord(label: string): boolean {
  return PAYMENT_WORDS.some((word) => label.startsWith(word));
}

export function isRestatementLabel(label: string): boolean {
  const startsLabel = (prefix: string): boolean => label.startsWith(prefix);
  return RESTATEMENT_PREFIXES.some(startsLabel) && !RESTATEMENT_EXCEPTIONS.some(startsLabel);
}
