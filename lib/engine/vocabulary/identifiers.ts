// Words that make the number after them a code or an index, and not an amount.
import { createWordSet, splitWords } from './spellingTable';

/** A number of three or more digits, or of several groups, after one of these is a code: ID 4821. */
export const CODE_WORDS = createWordSet(`id, p, pp, pin, call, dial, zip, ext, ref, po, apt, suite,
  auth, password, confirmation, conf, sku, plu, upc, isbn, folio, branch, txn, trans, batch,
  seq, iban, bsb, abn, ein, hwy, 担当, 伝票, 責`);

/** Any number after a label with one of these endings is a code: 注文番号 12. */
export const CODE_ENDINGS = splitWords(`番号, 内線, 品番, 型番, 店番, 記号, 4桁, 末尾, 縮尺,
  パスワード, マップコード, 取引no, 伝票no, レジno, last 4, last four, number, number is, ending in, ending, code,
  code is, s/n`);

/** A long or hyphenated number after one of these is a code, as is any in a title. */
export const DOCUMENT_WORDS = createWordSet(`invoice, estimate, quote, order, receipt, booking,
  account, acct, routing, tracking, no, 普通, 当座, 口座`);

/** A line with one of these holds contact details, so none of its integers is an amount. */
export const CONTACT_WORDS = createWordSet('tel, address, 住所, 電話番号');

export const ADDRESS_WORD = /[市区町村郡]/;

const ONE_DIGIT = /^\d$/;
const UP_TO_TWO_DIGITS = /^\d\d?$/;
const VERSION = /^\d\d?(?:\.\d)?$/;
const MODEL_NUMBER = /^1?\d$/;
const NOT_ROUND = /^\d*[1-9]$/;
const LONG_AND_NOT_ROUND = /^\d{3,}[1-9]$/;
export const PLAUSIBLE_YEAR = /^(?:19[5-9]|20[0-3])\d$/;

/** A number is an index after the words of each row whose pattern it matches. */
const INDEX_ROWS: [RegExp, string][] = [
  [
    UP_TO_TWO_DIGITS,
    `day, week, wk, month, year, step, chapter, page, phase, level, option, order, gate, platform,
    terminal, exit, aisle, lane, register, table, row, size, route, type, model, grade,
    zone, age, mark, net, serves, makes, no, p, apt, suite, ext, field, bay, stage, tier, season,
    episode, turns, aged, term, period, quarter, hwy, highway, flat, unit, block, building, floor,
    item, lesson, night, seat, part, court, pitch, bin, 担当, 第, その, レジ, テーブル, 搭乗口, 卓`,
  ],
  [ONE_DIGIT, 'till, batch'],
  [VERSION, 'version, ver, vol, clause'],
  [MODEL_NUMBER, 'iphone, pixel, ios'],
  [NOT_ROUND, 'room, rm, section'],
  [LONG_AND_NOT_ROUND, 'store, box, aa, dl, ua, wn'],
  [
    PLAUSIBLE_YEAR,
    'expires, in, the, her, his, my, our, since, until, year, fy, spring, summer, fall, autumn, winter',
  ],
];

const INDEX_RULES = INDEX_ROWS.map(([pattern, list]) => ({ pattern, words: createWordSet(list) }));

export function isIndexAfter(word: string, digits: string): boolean {
  return INDEX_RULES.some(({ pattern, words }) => words.has(word) && pattern.test(digits));
}

/** Numbered things that are also paid for, so two digits that end the line are a price. */
export const PURCHASABLE_WORDS = createWordSet(
  'item, lesson, night, seat, part, court, pitch, bin, floor',
);

/** The first part of a location, after which the second is an index too: row 4 seat 12. */
export const LOCATION_WORDS = createWordSet('aisle, row, coach');
