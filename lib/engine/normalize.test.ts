import { DEFAULT_CALCULATION_SETTINGS, evaluateNote } from '.';

const NOTE = [
  '買い物 3/6',
  '・ビール 350ml 6缶パック 1,180円',
  'バッグ = 2,000円',
  'バッグ 30%オフ',
  'パン 158円+税 軽減',
  'クーポン -50',
  'ごぼう 2本 @98',
  'Oat milk - ¥429 (sale)',
  '小麦粉 500グラム 20パーセント引き 240円',
  '3/6 19:00 (800+400)*2',
  'Due Jan 9',
  'Grand total',
].join('\n');

const EXPECTED_VALUES = [
  null,
  '1180',
  '2000',
  '1400',
  '170',
  '-50',
  '196',
  '429',
  '240',
  '2400',
  null,
  '5965',
];

const HALF_WIDTH_KANA = new Map(
  Array.from({ length: 63 }, (_, index) => String.fromCharCode(0xff61 + index)).map((kana) => [
    kana.normalize('NFKC'),
    kana,
  ]),
);

function toFullWidth(text) {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

function toHalfWidthKana(text) {
  return text.replace(/[ァ-ー]/g, (kana) =>
    [...kana.normalize('NFD')].map((part) => HALF_WIDTH_KANA.get(part)).join(''),
  );
}

it.each([
  ['clean text', NOTE],
  ['full-width characters', toFullWidth(NOTE)],
  ['half-width kana', toHalfWidthKana(NOTE)],
  ['ideographic spaces', NOTE.replaceAll(' ', '\u3000')],
  ['tabs', NOTE.replaceAll(' ', '\t')],
  ['no-break spaces', NOTE.replaceAll(' ', '\u00a0')],
  ['doubled spaces', NOTE.replaceAll(' ', '  ')],
  ['trailing spaces', NOTE.replaceAll('\n', ' \n')],
  ['decomposed kana', NOTE.normalize('NFD')],
  ['a BOM', `\ufeff${NOTE}`],
  ['CRLF', NOTE.replaceAll('\n', '\r\n')],
  ['CR', NOTE.replaceAll('\n', '\r')],
])('gives the same results for %s', (_, body) => {
  const { lines } = evaluateNote(body, DEFAULT_CALCULATION_SETTINGS);
  expect(lines.map((line) => line.value)).toEqual(EXPECTED_VALUES);
});
