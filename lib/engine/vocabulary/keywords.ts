import type { SumKind, TokenKind } from '../tokenize/token';

import { createSpellingTable, createWordSet, splitWords } from './spellingTable';

export const SYMBOLS = new Map<string, TokenKind>([
  ['+', 'plus'],
  ['-', 'minus'],
  ['−', 'minus'],
  ['*', 'times'],
  ['×', 'times'],
  ['/', 'divide'],
  ['÷', 'divide'],
  ['^', 'power'],
  ['²', 'superscript'],
  ['³', 'superscript'],
  ['▲', 'negative'],
  ['△', 'negative'],
  ['√', 'function'],
  ['@', 'at'],
  ['=', 'equals'],
  ['(', 'open'],
  ['[', 'open'],
  ['{', 'open'],
  [')', 'close'],
  [']', 'close'],
  ['}', 'close'],
]);

const SUM_SPELLINGS: [SumKind, string][] = [
  ['grandTotal', '総合計, 総計, 累計, grand total'],
  ['total', '合計, 合 計, 合計金額, 合計額, 合計時間, 計, total'],
  ['subtotal', '小計, 小 計, subtotal, sub total, sub-total'],
  ['average', '平均, average'],
];

/** A keyword outside its position in the grammar is an ordinary word; see mark/. */
export const KEYWORDS = createSpellingTable<TokenKind>([
  ...SUM_SPELLINGS,

  ['previous', '前, prev'],
  ['plus', 'plus, プラス, たす, 足す'],
  ['minus', 'minus, less, マイナス, ひく, 引く'],
  ['times', 'x, times, multiplied by, かける, 掛ける'],
  ['divide', 'per, divided by, わる, 割る'],
  ['at', 'at'],
  ['of', 'の, of, of the'],
  ['taxAdd', '税込, 税込み'],
  ['taxRemove', '税抜, 税抜き, remove tax'],
  ['taxAmount', '消費税, tax only'],
  ['tax', '税, tax, sales tax'],
  ['reducedRate', '軽減, 軽減税, 軽減税率, reduced tax'],
  ['discount', '割引, 割引き, 値引, 値引き, discount'],
  ['off', '引, 引き, 引くらい, オフ, 値下げ, off, off of, off the'],
  ['markup', '増, 増し, 割増, 割増し, 値上げ, アップ'],
  ['half', '半額, 半分, half off, half price'],
  ['roundDown', '切り捨て, 切捨て, 切捨, round down, rounded down'],
  ['roundUp', '切り上げ, 切上げ, 切上, round up, rounded up'],
  ['roundHalfUp', '四捨五入, rounded'],
  ['step', '単位, 未満, to nearest, to the nearest'],
  ['function', 'sqrt, abs, round, floor, ceil, half of'],
  // Listed so that log(100) + 1 is an error, and not a label followed by 101.
  ['function', 'sin, cos, tan, log, ln, exp, pow, mod, max, min, sum, avg, cbrt, trunc'],
  ['word', 'で, に, を, と, and, w/, w/o, 端数, 小数点以下, 円未満'],
]);

export const SUM_KIND_BY_WORD = new Map(
  SUM_SPELLINGS.flatMap(([kind, list]) => splitWords(list).map((word) => [word, kind])),
);

/** Words that are a total only when they are alone on their line, unlike in "dim sum". */
export const STANDALONE_TOTAL_WORDS = createWordSet('sum, totals, 総額');

/** Endings that make a Japanese compound a sum: 食費合計. 計 is not one, because of 時計. */
export const SUM_ENDINGS = [...SUM_KIND_BY_WORD.keys()].filter((word) => /^[^a-z]{2}/.test(word));

/** Keywords that stay keywords before "= amount". Any other name there is assigned. */
export const TYPED_TOTAL_NAME = /^(?:総?合計|合計金額|小?計)$|\b(?:sub)?total$/;

export const CONVERSION_WORDS = createSpellingTable([
  ['arrow', 'to, →, ⇒, ->, =>'],
  ['preposition', 'in, into, as'],
]);

export const SUGGESTED_KEYWORDS =
  splitWords(`合計, 小計, 総合計, 平均, 税込, 税抜, 消費税, 軽減, 割引,
  半額, 切り捨て, 切り上げ, 四捨五入, total, subtotal, grand total, average, prev, sqrt, round, floor,
  ceil, abs`);
