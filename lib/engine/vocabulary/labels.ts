// Labels that change what a line does. Each function takes the label's normalized words.
import { createWordSet, hasEnding, splitWords } from './spellingTable';

/** Matches a label in which any word has one of `endings`. */
function createEndingPattern(endings: string[]): RegExp {
  return new RegExp(`(?:${endings.join('|')})(?![^ :()])`);
}

/** Word endings that name an amount taken off, since Japanese compounds end in them: 会員割引. */
const DEDUCTION_ENDINGS = splitWords('割引, 割引き, 値引, 値引き, discount');
/** After one of these, the amount is the discounted price: after discount $40. */
const DISCOUNTED_PRICE_WORDS = createWordSet('after, with, w/, before, without, no, at, incl');
/** Words that name an amount taken off after "less" or "minus". */
const PREPAYMENT_WORDS = createWordSet(
  'deposit, advance, payment, credit, coupon, voucher, trade-in',
);

/** Whole labels whose percentage is a tax on the section: Tax 8%. */
export const TAX_LABELS = createWordSet('消費税, 消費税等, 税, 外税, tax, sales tax, vat');

/** Whole labels whose percentage is a share of the subtotal: Tip 18%. */
export const SURCHARGE_LABELS = createWordSet(
  'サービス料, 諸経費, チップ, tip, gratuity, service, service charge',
);

/** Whole labels and names whose amount is a price per hour. */
export const HOURLY_RATE_NAMES = createWordSet('時給, hourly, hourly rate, hourly wage');

/** Those beyond DEDUCTION_ENDINGS may also name a thing that is bought, such as a voucher. */
const DISCOUNT_PATTERN = createEndingPattern(
  DEDUCTION_ENDINGS.concat(
    splitWords(`値引額, 割引額, 値下, 値下げ, クーポン,
  クーポン利用, クーポン使用, coupon, coupons, promo, voucher, rebate`),
  ),
);
const CREDIT_PATTERN = createEndingPattern(
  splitWords('ポイント, ポイント利用, ポイント使用, 返金, 返品, refund, returned'),
);
const SALE_PATTERN = createEndingPattern(splitWords('セール, 会員, 全品, sale, member'));

/** First words of labels that restate a payment or a part of the total. */
const RESTATEMENT_WORDS =
  createWordSet(`お預り, お預かり, お預, お預り金, お預かり金, お預り金額, おあずかり,
  預り, 預かり, お釣り, お釣, おつり, 釣銭, 釣り銭, つり銭, 内, 内税, 内税額, 対象`);
/** Words that do so anywhere in a label. うち is a prefix unless hiragana continues it, as in うちわ. */
const RESTATEMENT_PATTERN =
  /^うち(?![ぁ-ゖ])|対象額|課税対象|内消費税|change due|cash tend|tendered|you saved/;

/** A label made only of these restates the total directly above it. */
const PAYMENT_WORDS =
  createWordSet(`現金, 現計, クレジット, クレジットカード, カード, 電子マネー, お支払, お支払い,
  支払, 支払い, お支払金額, お支払い金額, ご請求額, ご請求金額, 請求額, クレジット支払, paypay, paypay支払, suica,
  cash, change, card, contactless, visa, mastercard, amex, eftpos, interac, debit, credit, tend,
  tender, paid, amount, balance, due, by, with`);
/** So does a label that names the tax in that total. */
const INCLUDED_TAX_PATTERN = /^includ(?:es|ing)$|^incl.* (?:gst|vat|tax)\b|^(?:gst|vat|tax) incl/;

/** Endings of the words that name a means of payment. */
const PAYMENT_METHOD_PATTERN = createEndingPattern(
  splitWords(`支払, 払い, 決済, ペイ, マネー, カード, pasmo, icoca, nanaco,
  waon, edy, pay, paid, cash, card, visa, amex, discover, debit`),
);

/** Whether the label subtracts an amount that has no sign. "映画 学生割引" names an item, so it does not. */
export function isDeductionLabel(label: string): boolean {
  const [first, second, ...rest] = label.split(' ');
  if ((first === 'less' || first === 'minus') && PREPAYMENT_WORDS.has(second)) return true;
  if (second === undefined) return hasEnding(first, DEDUCTION_ENDINGS);
  return second === 'discount' && rest.length === 0 && !DISCOUNTED_PRICE_WORDS.has(first);
}

/** Whether a percentage after the label is taken off. */
export function isDiscountLabel(label: string): boolean {
  return DISCOUNT_PATTERN.test(label);
}

/** Whether the label names any amount taken off, so that a dash after it is a minus. */
export function isNegativeLabel(label: string): boolean {
  return isDeductionLabel(label) || isDiscountLabel(label) || CREDIT_PATTERN.test(label);
}

/** Whether "10% off" after the label applies to the section and not to one item. */
export function isSaleLabel(label: string): boolean {
  const isDiscountName = label.endsWith('割') && !label.includes(' ');
  return label === '' || isDiscountName || SALE_PATTERN.test(label);
}

export function isPaymentLabel(label: string): boolean {
  return (
    label.split(' ').every((word) => PAYMENT_WORDS.has(word)) || INCLUDED_TAX_PATTERN.test(label)
  );
}

export function namesPaymentMethod(label: string): boolean {
  return PAYMENT_METHOD_PATTERN.test(label);
}

export function isRestatementLabel(label: string): boolean {
  return RESTATEMENT_WORDS.has(label.split(' ')[0]) || RESTATEMENT_PATTERN.test(label);
}
