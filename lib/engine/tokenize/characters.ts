const ALPHABETIC = 'a-z_\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\uac00-\ud7a3';
const JAPANESE = '々-〇ぁ-ゖゝゞァ-ヺー-ヾ\u3400-\u9fff\uf900-\ufaff';
const SUPPLEMENTARY_KANJI = '[\ud840-\ud87f][\udc00-\udfff]';

// Bounded repetition keeps tokenization linear on a line that has no separators.
export const NAME_SOURCE = `(?!\\d)(?:[\\d${ALPHABETIC}${JAPANESE}]|${SUPPLEMENTARY_KANJI}){1,64}`;
export const NAME = new RegExp(NAME_SOURCE, 'y');
/** An English name may have several words, none of them an operator: hourly rate. */
export const NEXT_NAME_WORD = / (?!(?:x|times|plus|minus|to)\b)[a-z]+\b/y;
export const MAX_NAME_WORD_COUNT = 4;
export const LETTERS = new RegExp(
  `(?:[${ALPHABETIC}${JAPANESE}]|${SUPPLEMENTARY_KANJI}){1,64}`,
  'y',
);
export const JAPANESE_LETTERS = new RegExp(`[${JAPANESE}]{1,64}`, 'y');

/** What continues a Latin word as an identifier: A4, Wi-Fi, I-90, Joe's, v1.2. */
export const IDENTIFIER_TAIL =
  /(?:[a-z\d]|[-'&](?=[a-z\d])(?![a-z]+\()|\.(?=\d)|(?<=\d),(?=\d)|(?<=-\d+)\/(?=\d)){1,64}/y;

/** Returns the end of the sticky `pattern`'s match at `index`, or `index` when there is none. */
export function skipPattern(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}

export function matchPattern(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

export function skipSpaces(text: string, index: number): number {
  let end = index;
  while (end < text.length && text[end] === ' ') end++;
  return end;
}

export function isDigit(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0x30 && code <= 0x39;
}

export function isLatinLetter(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0x61 && code <= 0x7a;
}

export function isHiragana(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0x3041 && code <= 0x3096;
}

export function isLetter(text: string, index: number): boolean {
  return skipPattern(LETTERS, text, index) > index;
}
