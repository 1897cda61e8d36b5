import { SYMBOLS } from '../vocabulary/keywords';

import {
  isDigit,
  MAX_NAME_WORD_COUNT,
  NAME,
  NEXT_NAME_WORD,
  skipPattern,
  skipSpaces,
} from './characters';
import { LITERAL_AT_DIGIT, LITERAL_AT_LETTER, LITERAL_AT_SYMBOL } from './literalPatterns';
import { readAmount, readPrefixedMoney } from './readAmount';
import { readSimpleAmount } from './readSimpleAmount';
import { readTimeRange } from './readTimeRange';
import { readConversion, readRate } from './readUnitPhrase';
import { readWord } from './readWord';
import { createToken, isAssignedName, type LineContext, type Token, type TokenKind } from './token';

function readLiteral(pattern: RegExp, text: string, start: number): Token | null {
  const end = skipPattern(pattern, text, start);
  return end > start ? createToken('literal', text, start, end) : null;
}

function readUnitPhrase(
  line: LineContext,
  start: number,
  previous: Token | undefined,
): Token | null {
  if (!previous) return null;
  return readConversion(line, start) ?? readRate(line, start);
}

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

function readAtLetter(
  line: LineContext,
  start: number,
  nameEnd: number,
  previous: Token | undefined,
): Token {
  const { text } = line;
  const longName = readMultiWordName(line, start, nameEnd);
  if (longName) return longName;
  const bindingKind = line.getBindingKind(text.slice(start, nameEnd));
  if (bindingKind === 'variable') return createToken('name', text, start, nameEnd);
  if (isNumberedName(line, start, nameEnd)) {
    return createToken('word', text, start, nameEnd);
  }
  return (
    readUnitPhrase(line, start, previous) ??
    readLiteral(LITERAL_AT_LETTER, text, start) ??
    readTimeRange(text, start) ??
    readPrefixedMoney(line, start) ??
    readWord(line, start, previous?.end === start)
  );
}

function readAtOperator(
  line: LineContext,
  start: number,
  kind: TokenKind,
  previous: Token | undefined,
): Token {
  const { text } = line;
  // Before a space, only a slash can start anything longer: a rate.
  const isAlone = text[start + 1] === ' ' && kind !== 'divide';
  const phrase = isAlone
    ? null
    : (readLiteral(LITERAL_AT_SYMBOL, text, start) ?? readUnitPhrase(line, start, previous));
  return phrase ?? createToken(kind, text, start, start + 1);
}

function readAtSymbol(line: LineContext, start: number, previous: Token | undefined): Token {
  const { text } = line;
  // A dot after a word or a dot is not a decimal point: "approx.5", "tea...5".
  const isPunctuation =
    text[start] === '.' && previous?.end === start && previous.syntaxRole === 'text';
  return (
    readLiteral(LITERAL_AT_SYMBOL, text, start) ??
    readUnitPhrase(line, start, previous) ??
    readPrefixedMoney(line, start) ??
    (isPunctuation ? null : readAmount(line, start)) ??
    createToken('punctuation', text, start, start + 1)
  );
}

function readAtDigit(line: LineContext, start: number): Token | null {
  const { text } = line;
  return (
    readSimpleAmount(text, start) ??
    readTimeRange(text, start) ??
    readLiteral(LITERAL_AT_DIGIT, text, start) ??
    readAmount(line, start)
  );
}

function readToken(line: LineContext, start: number, previous: Token | undefined): Token {
  const { text } = line;
  const operatorKind = SYMBOLS.get(text[start]);
  if (operatorKind) return readAtOperator(line, start, operatorKind, previous);
  const number = isDigit(text, start) && readAtDigit(line, start);
  if (number) return number;
  // After a quantity, a unit wins over a name.
  const conversion = previous?.value?.unit && readConversion(line, start);
  if (conversion) return conversion;
  const nameEnd = skipPattern(NAME, text, start);
  return nameEnd > start
    ? readAtLetter(line, start, nameEnd, previous)
    : readAtSymbol(line, start, previous);
}

export function tokenizeLine(line: LineContext, start: number, end: number): Token[] {
  const tokens: Token[] = [];
  let token: Token | undefined;
  for (
    let index = skipSpaces(line.text, start);
    index < end;
    index = skipSpaces(line.text, token.end)
  ) {
    token = readToken(line, index, token);
    tokens.push(token);
  }
  return tokens;
}
