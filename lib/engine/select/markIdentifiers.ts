import { setKind, type Token } from '../tokenize/token';
import { IDENTIFIER_ENDINGS, IDENTIFIER_WORDS, ORDINAL_WORDS } from '../vocabulary/labels';
import { areTouching, isInteger } from './tokenQueries';

function isOrdinalNumber(tokens: Token[], index: number): boolean {
  const word = tokens[index - 1];
  const next = tokens[index + 1];
  const isOperand = next?.position === 'infix' && next.text !== '-';
  return (
    word?.kind === 'word' &&
    ORDINAL_WORDS.has(word.text) &&
    isInteger(tokens[index], 2) &&
    !isOperand
  );
}

function followsIdentifierWord(tokens: Token[], index: number): boolean {
  const word = tokens[tokens[index - 1]?.kind === 'punctuation' ? index - 2 : index - 1];
  if (word?.kind !== 'word') return false;
  return (
    IDENTIFIER_WORDS.has(word.text) ||
    IDENTIFIER_ENDINGS.some((ending) => word.text.endsWith(ending))
  );
}

/** Marks numbers that the word before them makes identifiers: Day 2, 注文番号 250-1234. */
export function markIdentifiers(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (
      !isInteger(token) ||
      !(isOrdinalNumber(tokens, index) || followsIdentifierWord(tokens, index))
    )
      return;
    setKind(token, 'literal');
    for (let end = index + 1; tokens[end]?.text === '-' && isInteger(tokens[end + 1]); end += 2) {
      if (!areTouching(tokens[end - 1], tokens[end])) break;
      setKind(tokens[end], 'literal');
      setKind(tokens[end + 1], 'literal');
    }
  });
}
