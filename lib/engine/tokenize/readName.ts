import { isDigit, MAX_NAME_WORD_COUNT, NEXT_NAME_WORD, skipPattern } from './characters';
import { createToken, isAssignedName, type LineContext, type Token } from './token';

function readMultiWordName(line: LineContext, start: number, firstWordEnd: number): Token | null {
  let name: Token | null = null;
  for (let end = firstWordEnd, wordCount = 1; wordCount < MAX_NAME_WORD_COUNT; wordCount++) {
    const nextEnd = skipPattern(NEXT_NAME_WORD, line.text, end);
    if (nextEnd === end) break;
    end = nextEnd;
    if (line.getBindingKind(line.text.slice(start, end)) === 'variable') {
      name = createToken('name', line.text, start, end);
    }
  }
  return name;
}

/** The 2 of 単価2 is not an amount in a note that assigns 単価2 further down, or 単価1 anywhere. */
function isNumberedName(line: LineContext, start: number, end: number): boolean {
  if (!isDigit(line.text, end - 1)) return false;
  const name = line.text.slice(start, end);
  return isAssignedName(line, name) || isAssignedName(line, `${name.slice(0, -1)}1`);
}

/** Reads a name that the note assigns. `wordEnd` is the end of the letters and digits at `start`. */
export function readName(line: LineContext, start: number, wordEnd: number): Token | null {
  const multiWordName = readMultiWordName(line, start, wordEnd);
  if (multiWordName) return multiWordName;
  const { text } = line;
  if (line.getBindingKind(text.slice(start, wordEnd)) === 'variable') {
    return createToken('name', text, start, wordEnd);
  }
  return isNumberedName(line, start, wordEnd) ? createToken('word', text, start, wordEnd) : null;
}
