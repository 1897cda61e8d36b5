import type { Span } from './types';

export type NormalizedLine = {
  source: string;
  /** Lower case, with single spaces and one spelling for each digit, operator and kana. */
  text: string;
  /** The source offset of each offset in `text`, its end included. Null when they are equal. */
  offsets: number[] | null;
};

const CANONICAL_LINE = /^[ -[\]-~¥×÷−、。々ぁ-ゖァ-・一-鿿]*$/;
/** Full-width and half-width forms and squared units. NFKC would corrupt others, such as ① and ². */
const WIDTH_VARIANT = /[\u3300-\u33df\uff01-\uffe6]/;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]|\ufe0e|\ufe0f/;
const COMBINING_MARK = /[\u0300-\u036f\u3099\u309a]/;
const KANA = /[ぁ-ゖァ-ヺー]/;

const REPLACEMENTS = new Map(
  Object.entries({
    '-': '‐‑‒–—―﹣➖',
    '+': '➕',
    '×': '✕✖⨯',
    '÷': '➗',
    '/': '⁄∕',
    '~': '〜∼',
    '¥': '\\',
    "'": '’′',
    '"': '”″',
    l: 'ℓ',
  }).flatMap(([canonical, variants]) => [...variants].map((variant) => [variant, canonical])),
);

function normalizeCharacter(character: string, previousCharacter: string): string {
  if (INVISIBLE.test(character)) return '';
  if (character.trim() === '') return previousCharacter === ' ' ? '' : ' ';
  const folded = WIDTH_VARIANT.test(character) ? character.normalize('NFKC') : character;
  if (folded === 'ー' && !KANA.test(previousCharacter)) return '-';
  return REPLACEMENTS.get(folded) ?? folded.toLowerCase();
}

export function normalizeLine(source: string): NormalizedLine {
  if (CANONICAL_LINE.test(source) && !source.includes('  ')) {
    return { source, text: source.toLowerCase(), offsets: null };
  }

  const characters: string[] = [];
  const offsets: number[] = [];
  for (let offset = 0; offset < source.length; offset++) {
    const previousCharacter = characters[characters.length - 1] ?? '';
    const normalized = normalizeCharacter(source[offset], previousCharacter);
    const isMark = previousCharacter !== '' && COMBINING_MARK.test(normalized);
    const composed = isMark ? (previousCharacter + normalized).normalize('NFC') : '';
    if (composed.length === 1) {
      characters[characters.length - 1] = composed;
      continue;
    }
    for (const character of normalized) {
      characters.push(character);
      offsets.push(offset);
    }
  }
  offsets.push(source.length);
  return { source, text: characters.join(''), offsets };
}

export function toSourceSpan({ offsets }: NormalizedLine, { start, end }: Span): Span {
  return offsets ? { start: offsets[start], end: offsets[end] } : { start, end };
}

export function sliceSource(
  { source, offsets }: NormalizedLine,
  start: number,
  end: number,
): string {
  return offsets ? source.slice(offsets[start], offsets[end]) : source.slice(start, end);
}

export function isUpperCaseAt(line: NormalizedLine, index: number): boolean {
  const character = sliceSource(line, index, index + 1);
  return character !== character.toLowerCase();
}
