import type { Span } from '@/lib/engine';

/** The content of the input. A `selection` whose ends are equal is the caret. */
export type InputState = { text: string; selection: Span };

const WORD_CHARACTER = /[\p{L}\p{N}_]/u;

/** Ends in an amount, with its counter or tax phrase at most, unlike the label 1人あたり. */
const FINISHED_ITEM = /[\d０-９][円%％)）万千個本枚人]{0,2} ?(?:税込|軽減|税抜|\+tax)? *$/;

/** A flag, or a character with the marks, modifiers, tags and joined emoji that follow it. */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*|\s/gu;
/** In UTF-16 code units. A multiple of 4, so that it never starts in the middle of a flag. */
const GRAPHEME_SEARCH_LENGTH = 64;

export function createCaret(offset: number): Span {
  return { start: offset, end: offset };
}

/** Leaves the caret after `replacement`. */
export function replaceSpan(text: string, { start, end }: Span, replacement: string): InputState {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    selection: createCaret(start + replacement.length),
  };
}

/** Replaces the selection with `word`, with a space on each side where it would join another word. */
export function insertWord({ text, selection }: InputState, word: string): InputState {
  const getSeparator = (offset: number): string =>
    WORD_CHARACTER.test(text.charAt(offset)) ? ' ' : '';
  const separatedWord = getSeparator(selection.start - 1) + word + getSeparator(selection.end);
  return replaceSpan(text, selection, separatedWord);
}

/** Digits joined to a Latin word are not an amount, so a space separates them: Milk 228, but v1. */
export function insertText({ text, selection }: InputState, keyText: string): InputState {
  const followsWord = /[a-z]{2}$/i.test(
    text.slice(Math.max(0, selection.start - 2), selection.start),
  );
  return replaceSpan(text, selection, followsWord && /^\d/.test(keyText) ? ` ${keyText}` : keyText);
}

/** After an amount at the end of a line, a total keyword would be a mere word, so it starts a new line. */
export function insertTotal(input: InputState, keyword: string): InputState {
  const { text, selection } = input;
  const isAtLineEnd = selection.end === text.length || text[selection.end] === '\n';
  const line = text.slice(0, selection.start).split('\n').at(-1) ?? '';
  return isAtLineEnd && FINISHED_ITEM.test(line)
    ? replaceSpan(text, selection, `\n${keyword}`)
    : insertWord(input, keyword);
}

/** Inserts `lines` on the caret's line when it is empty, and below it otherwise. */
export function insertLines({ text, selection }: InputState, lines: string): InputState {
  const lineBreakOffset = text.indexOf('\n', selection.end);
  const lineEnd = lineBreakOffset === -1 ? text.length : lineBreakOffset;
  const isEmptyLine = lineEnd === 0 || text[lineEnd - 1] === '\n';
  return replaceSpan(text, createCaret(lineEnd), isEmptyLine ? lines : `\n${lines}`);
}

/** Deletes the selection, or the grapheme before the caret. Hermes has no Intl.Segmenter. */
export function deleteBackward({ text, selection }: InputState): InputState {
  const { start, end } = selection;
  if (start < end) return replaceSpan(text, selection, '');
  const precedingText = text.slice(Math.max(0, end - GRAPHEME_SEARCH_LENGTH), end);
  const graphemeLength = precedingText.match(GRAPHEME)?.pop()?.length ?? 0;
  return replaceSpan(text, { start: end - graphemeLength, end }, '');
}
