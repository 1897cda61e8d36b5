import { splitLines } from '@/lib/engine';
import type { Note } from '@/lib/storage/recordSchemas';

import { isBlankText, MAX_EXCERPT_LENGTH } from './noteSummary';
import { truncateText } from './truncateText';

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Keeps a pasted query within the size limit of a regular expression. */
const MAX_QUERY_LENGTH = 1000;

/** Characters kept before a match, so that the match is visible on one line of a card. */
const LEADING_CONTEXT_LENGTH = 12;

/** `matchStart` and `matchEnd` are offsets into `text`. */
export type MatchingLine = { text: string; matchStart: number; matchEnd: number };

// Notes are immutable, so an entry stays valid for as long as its note exists.
const normalizedBodies = new WeakMap<Note, string>();

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

function getNormalizedBody(note: Note): string {
  let normalizedBody = normalizedBodies.get(note);
  if (normalizedBody === undefined) {
    normalizedBody = normalizeText(note.body);
    normalizedBodies.set(note, normalizedBody);
  }
  return normalizedBody;
}

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

/** Each kana matches both scripts, which is far cheaper than converting the kana of every body. */
function compileTerm(term: string): RegExp {
  const source = term
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/(\d),?(?=\d)/g, '$1,?')
    .replace(/[ァ-ヶ]/g, (kana) => shiftCharacter(kana, -KATAKANA_OFFSET))
    .replace(/[ぁ-ゖ]/g, (kana) => `[${kana}${shiftCharacter(kana, KATAKANA_OFFSET)}]`);
  return new RegExp(source);
}

function compileQuery(query: string): RegExp[] {
  const terms = normalizeText(truncateText(query, MAX_QUERY_LENGTH)).match(/\S+/g) ?? [];
  return terms.map(compileTerm);
}

/**
 * Returns the notes that contain every word of `query`, in their given order, ignoring case,
 * character width, hiragana/katakana and commas in numbers. A blank query matches every note.
 */
export function searchNotes(notes: readonly Note[], query: string): readonly Note[] {
  return compileQuery(query).reduce(
    (matches, pattern) => matches.filter((note) => pattern.test(getNormalizedBody(note))),
    notes,
  );
}

/** Maps an offset in `normalizeText(line)` to `line`, whose length can differ, by binary search. */
function getSourceOffset(line: string, normalizedOffset: number): number {
  let low = 0;
  let high = line.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeText(line.slice(0, middle)).length <= normalizedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function buildExcerpt(line: string, match: RegExpExecArray): MatchingLine {
  const start = getSourceOffset(line, match.index);
  const end = getSourceOffset(line, match.index + match[0].length);
  const omittedText = truncateText(line, Math.max(0, start - LEADING_CONTEXT_LENGTH));
  const ellipsis = isBlankText(omittedText) ? '' : '…';
  const prefix = ellipsis + line.slice(omittedText.length, start).trimStart();
  return {
    text: prefix + truncateText(line.slice(start), MAX_EXCERPT_LENGTH),
    matchStart: prefix.length,
    matchEnd: prefix.length + end - start,
  };
}

/**
 * Returns the first line below the title that contains a word of `query`, or null when there is
 * none. It splits the whole body, so call it for visible rows only.
 */
export function getMatchingLine(note: Note, query: string): MatchingLine | null {
  if (isBlankText(query)) return null;
  const termSources = compileQuery(query).map(({ source }) => source);
  const pattern = new RegExp(termSources.join('|'));
  const lines = splitLines(getNormalizedBody(note));
  const titleIndex = lines.findIndex((line) => !isBlankText(line));
  for (let index = titleIndex + 1; index < lines.length; index += 1) {
    const match = pattern.exec(lines[index]);
    if (match) return buildExcerpt(splitLines(note.body)[index], match);
  }
  return null;
}
