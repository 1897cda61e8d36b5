import { splitLines } from '@/lib/engine';
import type { Note } from '@/lib/storage/recordSchemas';

import { MAX_EXCERPT_LENGTH } from './noteSummary';
import { truncateText } from './truncateText';

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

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
function compileQuery(query: string): RegExp {
  const source = normalizeText(truncateText(query.trim(), MAX_EXCERPT_LENGTH))
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/[ァ-ヶ]/g, (katakana) => shiftCharacter(katakana, -KATAKANA_OFFSET))
    .replace(/[ぁ-ゖ]/g, (hiragana) => `[${hiragana}${shiftCharacter(hiragana, KATAKANA_OFFSET)}]`);
  return new RegExp(source);
}

/**
 * Returns the notes that contain `query`, in their given order, ignoring case, character width and
 * hiragana/katakana. A blank query matches every note.
 */
export function searchNotes(notes: readonly Note[], query: string): readonly Note[] {
  if (query.trim() === '') return notes;
  const pattern = compileQuery(query);
  return notes.filter((note) => pattern.test(getNormalizedBody(note)));
}

/**
 * Returns the first line below the title that contains `query`, or null when there is none or the
 * query is blank. Call it for visible rows only.
 */
export function getMatchingLine(note: Note, query: string): string | null {
  if (query.trim() === '') return null;
  const pattern = compileQuery(query);
  const lines = splitLines(getNormalizedBody(note));
  const titleIndex = lines.findIndex((line) => line.trim() !== '');
  const matchIndex = lines.findIndex((line, index) => index > titleIndex && pattern.test(line));
  if (matchIndex === -1) return null;
  return truncateText(splitLines(note.body)[matchIndex].trim(), MAX_EXCERPT_LENGTH);
}
