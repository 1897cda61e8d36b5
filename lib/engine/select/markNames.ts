import {
  areTouching,
  endsOperand,
  findArithmeticNeighbor,
  isAdjustment,
  isMoney,
  isPrice,
  isSign,
  isWordLike,
  joinTokenTexts,
  startsOperand,
} from './tokenQueries';
import { isDigit } from '../tokenize/characters';
import { createToken, isSumKind, type LineContext, setKind, type Token } from '../tokenize/token';

/** Token indices. `end` is exclusive. */
type Range = { start: number; end: number };

const MAX_LABEL_WORD_COUNT = 5;

function isBoundRange(line: LineContext, tokens: Token[], { start, end }: Range): boolean {
  if (end - start === 1 && tokens[start].kind !== 'word') return true;
  if (end - start > MAX_LABEL_WORD_COUNT) return false;
  return line.getBindingKind(joinTokenTexts(tokens.slice(start, end))) !== undefined;
}

function findBoundSuffix(line: LineContext, tokens: Token[], { start, end }: Range): Range | null {
  for (let suffixStart = start; suffixStart < end; suffixStart++) {
    if (isBoundRange(line, tokens, { start: suffixStart, end })) return { start: suffixStart, end };
  }
  return null;
}

/** Whether the words describe the amount before them, as in "3 apples × 120". */
function describesAmount(tokens: Token[], { start, end }: Range): boolean {
  const amount = findArithmeticNeighbor(tokens, start, -1);
  const lastWord = tokens[end - 1];
  if (!endsOperand(amount) || lastWord.kind !== 'word') return false;
  const isFactor = tokens[end].kind === 'times' || tokens[end].kind === 'divide';
  return (
    !isFactor || isMoney(amount) || areTouching(amount, lastWord) || /[a-z]/.test(lastWord.text)
  );
}

function findRightOperand(line: LineContext, tokens: Token[], words: Range): Range {
  const nameIndex = tokens
    .slice(words.start, words.end)
    .findIndex((token) => token.kind !== 'word');
  const name = { start: words.start + nameIndex, end: words.start + nameIndex + 1 };
  return findBoundSuffix(line, tokens, words) ?? (nameIndex < 0 ? words : name);
}

/** Returns the part of a sequence of `words` that is an operand, if any. */
function findOperand(
  line: LineContext,
  tokens: Token[],
  words: Range,
  isAssignment: boolean,
): Range | null {
  const before = tokens[words.start - 1];
  const lastWord = tokens[words.end - 1];
  const after = findArithmeticNeighbor(tokens, words.end - 1, 1);
  const precedesPhrase = after?.position === 'postfix' || isAdjustment(tokens[words.end + 1]);
  // 単価(1+r) and 2a must fail like 2(3+4), so the name stays an operand.
  const followsNumber =
    isPrice(before) && !isMoney(before) && (tokens.length === 2 || areTouching(before, lastWord));
  const isJuxtaposed = lastWord.kind === 'name' && (after?.kind === 'open' || followsNumber);
  if (isJuxtaposed) return { start: words.end - 1, end: words.end };
  const isLabel = (startsOperand(after) || isSign(after)) && !isWordLike(after) && !precedesPhrase;
  // The 3set of "80枚×3set 398円" is the factor, not the label of the price.
  const isFactor =
    (before?.kind === 'times' || before?.kind === 'divide') &&
    isDigit(line.text, tokens[words.start].start);
  if (isLabel && !isFactor) return null;

  if (before?.position === 'infix' || before?.position === 'prefix') {
    return findRightOperand(line, tokens, words);
  }
  if (after?.position === 'infix' || precedesPhrase) {
    if (tokens[words.end].text === ':' || describesAmount(tokens, words)) return null;
    const unknownName = precedesPhrase ? null : { start: words.end - 1, end: words.end };
    return findBoundSuffix(line, tokens, words) ?? unknownName;
  }
  const isAlone =
    !after &&
    (!before ||
      before.text === ':' ||
      before.kind === 'equals' ||
      (words.start === 1 && before.kind === 'punctuation'));
  if (!isAlone || findArithmeticNeighbor(tokens, words.start, -1)) return null;
  const isOneWord = words.end - words.start === 1;
  if (isAssignment) return isOneWord || isBoundRange(line, tokens, words) ? words : null;
  const isName = lastWord.kind === 'name' || lastWord.kind === 'previous';
  return isOneWord && isName && !tokens.slice(words.end).some(isWordLike) ? words : null;
}

function createOperand(line: LineContext, words: Token[]): Token {
  const name = joinTokenTexts(words);
  // A compound such as 食費合計 refers to the earlier line of that name, if there is one.
  const isResolved = words.length === 1 && words[0].kind !== 'word';
  if (isResolved && line.getBindingKind(name) !== 'label') return words[0];
  return {
    ...createToken('name', line.text, words[0].start, words[words.length - 1].end),
    text: name,
  };
}

/** Makes a name of each word that is an operand, and a word of each name that is not. */
export function markNames(line: LineContext, tokens: Token[], isAssignment: boolean): void {
  for (let start = 0; start < tokens.length; start++) {
    if (!isWordLike(tokens[start])) continue;
    let end = start;
    while (isWordLike(tokens[end])) end++;

    const operand = findOperand(line, tokens, { start, end }, isAssignment);
    const operandWords = operand ? tokens.slice(operand.start, operand.end) : [];
    for (const token of tokens.slice(start, end)) {
      // A sum keyword that is no operand may still label its line; see findSumLabel.
      const isKept = operand ? operandWords.includes(token) : isSumKind(token.kind);
      if (!isKept) setKind(token, 'word');
    }
    if (operand)
      tokens.splice(operand.start, operandWords.length, createOperand(line, operandWords));
    start = end - Math.max(operandWords.length, 1);
  }
}
