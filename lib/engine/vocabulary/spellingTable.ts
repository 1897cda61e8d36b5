import { isDigit, isLatinLetter } from '../tokenize/characters';

export type Spelling<Meaning> = { text: string; meaning: Meaning };

/** Spellings by their first character, longest first. */
export type SpellingTable<Meaning> = Map<string, Spelling<Meaning>[]>;

/** Splits a comma-separated list, the form in which all vocabulary is written. */
export function splitWords(list: string): string[] {
  return list.split(',').map((word) => word.trim());
}

export function createWordSet(list: string): Set<string> {
  return new Set(splitWords(list));
}

/** Whether the part of `text` before `end` has one of `endings`. */
export function hasEnding(text: string, endings: string[], end = text.length): boolean {
  return endings.some((ending) => text.endsWith(ending, end));
}

export function createSpellingTable<Meaning>(rows: [Meaning, string][]): SpellingTable<Meaning> {
  const spellings = rows
    .flatMap(([meaning, list]) => splitWords(list).map((text) => ({ text, meaning })))
    .sort((left, right) => right.text.length - left.text.length);
  const table: SpellingTable<Meaning> = new Map();
  for (const spelling of spellings) {
    table.set(spelling.text[0], [...(table.get(spelling.text[0]) ?? []), spelling]);
  }
  return table;
}

/** True for an x that is not the start of a Latin word, as in 3kgx2. */
export function isLoneX(text: string, index: number): boolean {
  return text[index] === 'x' && !isLatinLetter(text, index + 1);
}

function splitsLatinWord(text: string, index: number): boolean {
  if (!isLatinLetter(text, index) || !isLatinLetter(text, index - 1)) return false;
  return !(text[index] === 'x' && isDigit(text, index + 1));
}

/** Returns the longest spelling at `index` that does not end inside a Latin word. */
export function matchSpelling<Meaning>(
  table: SpellingTable<Meaning>,
  text: string,
  index: number,
): Spelling<Meaning> | undefined {
  const candidates = table.get(text[index]);
  if (!candidates) return undefined;
  for (let rank = 0; rank < candidates.length; rank++) {
    const spelling = candidates[rank].text;
    if (text.startsWith(spelling, index) && !splitsLatinWord(text, index + spelling.length)) {
      return candidates[rank];
    }
  }
  return undefined;
}
