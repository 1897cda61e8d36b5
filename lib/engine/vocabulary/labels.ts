// Labels that change what a line does. Each function takes the label's normalized words.
import { createWordSet, hasEnding, splitWords } from './spellingTable';

/** A label that ends or starts with one of these subtracts its amount even without a sign. */
const DEDUCTION_ENDINGS = splitWords('割引, 割引き, 割引額, 値引, 値引き, 値引額, discount');
const DEDUCTION_PREFIXES = createWordSet('less, minus, deduct');
/** With one of these, the amount is the discounted price: Shoes after discount $40. */
const DISCOUNTED_PRICE_WORDS = createWordSet(
  'after, with, w/, before, without, no, at, incl, including',
);

/** Whole labels whose percentage is a tax on the section: Tax 8%. */
export const TAX_LABELS = createWordSet('消費税, 消費税等, 税, 外税, tax, sales tax, vat');

/** Whole labels whose percentage is a share of the subtotal: Tip 18%. */
export const SURCHARGE_LABELS = createWordSet(
  'サービス料, 諸経費, チップ, tip, gratuity, service, service charge',
);

/** Whole labels and names whose amount is a price per hour. */
export const HOURLY_RATE_NAMES = createWordSet('時給, hourly, hourly rate, hourly wage');

/** Word endings, since Japanese compounds end in them: 会員割引. */
const DISCOUNT_ENDINGS =
  splitWords(`値引, 値引き, 値引額, 割引, 割引き, 割引額, 値下, 値下げ, クーポン,
  クーポン利用, クーポン使用, coupon, coupons, discount, promo, voucher, rebate`);
const CREDIT_ENDINGS = splitWords('ポイント, ポイント利用, ポイント使用, 返金, 返品, refund');
const SALE_ENDINGS = splitWords('セール, 会員, 全品, 割, 特典, 優待, キャンペーン, sale, member');

/** First words of labels that restate a payment or a part of the total. */
const RESTATEMENT_WORDS =
  createWordSet(`お預り, お預かり, お預, お預り金, お預かり金, お預り金額, おあずかり,
  預り, 預かり, お釣り, お釣, おつり, 釣銭, 釣り銭, つり銭, 内, 内税, 内税額, 対象, includes, including, incl`);
/** Words that do so anywhere in a label. うち is a prefix unless hiragana continues it, as in うちわ. */
const RESTATEMENT_PATTERN =
  /^うち(?![ぁ-ゖ])|対象額|課税対象|内消費税|change due|cash tend|tendered|you saved|^of which|^(?:gst|vat|tax) incl/;

/** A label made only of these restates the total directly above it. */
const PAYMENT_WORDS =
  createWordSet(`現金, 現計, クレジット, クレジットカード, カード, 電子マネー, お支払, お支払い,
  支払, 支払い, お支払金額, お支払い金額, ご請求額, ご請求金額, 請求額, クレジット支払, paypay, paypay支払, suica, pasmo, icoca, nanaco, waon, edy, quicpay,
 
  cash, change, card, contactless, visa, mastercard, amex, debit, credit, tend, tender, paid,
  discover, eftpos, interac,
  amount, balance, due, by, with`);

const PAYMENT_ENDINGS = splitWords('支払, 払い, 決済, ペイ, マネー, pay, payment');

function hasWordEnding(label: string, endings: string[]): boolean {
  return label.split(/[ :()]/).some((word) => hasEnding(word, endings));
}

export function isDeductionLabel(label: string): boolean {
  const words = label.split(' ');
  return (
    DEDUCTION_PREFIXES.has(words[0]) ||
    (hasEnding(label, DEDUCTION_ENDINGS) && !words.some((word) => DISCOUNTED_PRICE_WORDS.has(word)))
  );
}

export function isDiscountLabel(label: string): boolean {
  return hasWordEnding(label, DISCOUNT_ENDINGS);
}

/** Whether a dash after the label is a minus and not a separator. */
export function isNegativeLabel(label: string): boolean {
  return isDiscountLabel(label) || hasWordEnding(label, CREDIT_ENDINGS);
}

/** Whether "10% off" after the label applies to the section and not to one item. */
export function isSaleLabel(label: string): boolean {
  return label === '' || hasWordEnding(label, SALE_ENDINGS);
}

export function isPaymentLabel(label: string): boolean {
  return label.split(' ').every((word) => PAYMENT_WORDS.has(word));
}

export function mentionsPayment(label: string): boolean {
  return label
    .split(' ')
    .some((word) => PAYMENT_WORDS.has(word) || hasEnding(word, PAYMENT_ENDINGS));
}

export function isRestatementLabel(label: string): boolean {
  return RESTATEMENT_WORDS.has(label.split(' ')[0]) || RESTATEMENT_PATTERN.test(label);
}
