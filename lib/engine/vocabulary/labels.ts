import { createWordSet, splitWords } from './spellingTable';

const DISCOUNT_WORDS =
  splitWords(`値引, 割引, 値下, クーポン, ポイント, セール, 会員, 返金, 返品, 還元,
  coupon, discount, promo, voucher, rebate, refund`);

/** Labels that subtract their amount even without a sign: 割引 200円. */
export const DEDUCTION_LABELS = createWordSet('割引, 割引き, 値引, 値引き, discount');

export const TAX_LABELS = createWordSet('消費税, 消費税等, 税, 外税, tax, sales tax, vat');

/** Words after "total" that leave no doubt that the line is a total. */
export const SUM_QUALIFIERS =
  createWordSet(`due, amount, cost, costs, price, paid, spent, owed, expenses,
  income, hours, time, weight, for, so, before, after, with, incl`);

/** Beginnings of labels that restate a payment or a part of the total. */
const RESTATEMENT_PREFIXES =
  splitWords(`お預, おあずかり, 預り, 預かり, お釣, おつり, 釣銭, 釣り銭, つり銭,
  内 消費税, 内税, 対象, うち, change due, cash tend, tendered, amount tendered, you saved`);
const RESTATEMENT_WORDS = splitWords('対象額, 課税対象, 内消費税');
const RESTATEMENT_EXCEPTIONS = splitWords('うちわ, うちの, うちで, 対象商品');

/** Labels that restate the total only directly below it, as on a receipt. */
const PAYMENT_WORDS =
  splitWords(`現金, 現計, クレジット, カード, 電子マネー, お支払, 支払, ご請求, 請求,
  paypay, suica, cash, change, card, contactless, apple pay, google pay, visa, mastercard, amex, debit, credit, paid, amount due, balance due`);

export function hasDiscountWord(label: string): boolean {
  return DISCOUNT_WORDS.some((word) => label.includes(word));
}

export function hasPaymentWord(label: string): boolean {
  return PAYMENT_WORDS.some((word) => label.startsWith(word));
}

export function isRestatementLabel(label: string): boolean {
  const startsLabel = (prefix: string): boolean => label.startsWith(prefix);
  if (RESTATEMENT_WORDS.some((word) => label.includes(word))) return true;
  return RESTATEMENT_PREFIXES.some(startsLabel) && !RESTATEMENT_EXCEPTIONS.some(startsLabel);
}
