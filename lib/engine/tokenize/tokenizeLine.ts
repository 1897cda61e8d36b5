import { SYMBOLS } from '../vocabulary/keywords';

import { isDigit, NAME, skipPattern, skipSpaces } from './characters';
import { LITERAL_AT_DIGIT, LITERAL_AT_LETTER, LITERAL_AT_SYMBOL } from './literalPatterns';
import { readAmount, readPrefixedMoney } from './readAmount';
import { readName } from './readName';
import { readSimpleAmount } from './readSimpleAmount';
import { readTimeRange } from './readTimeRange';
import { readConversion, readRate } from './readUnitPhrase';
import { readWord } from './readWord';
import { createToken, type LineContext, type Token, type TokenKind } from './token';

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

function readAtLetter(
  line: LineContext,
  start: number,
  nameEnd: number,
  previous: Token | undefined,
): Token {
  const { text } = line;
  return (
    readName(line, start, nameEnd) ??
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
  const isAlone = text[start + 1] === ' ' && (kind !== 'divide' || isDigit(text, start + 2));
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

export function tokenizeLine(line: LineContext, start: number): Token[] {
  const tokens: Token[] = [];
  let token: Token | undefined;
  let index = skipSpaces(line.text, start);
  while (index < line.text.length) {
    token = readToken(line, index, token);
    tokens.push(token);
    index = skipSpaces(line.text, token.end);
  }
  return tokens;
}
