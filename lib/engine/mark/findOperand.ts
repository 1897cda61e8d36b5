import { isDigit } from '../tokenize/characters';
import type { LineContext, Token } from '../tokenize/token';
import {
  areAdjacent,
  endsOperand,
  findArithmeticNeighbor,
  isAdjustment,
  isEnglishWord,
  isMoney,
  isPlainNumber,
  isSign,
  isWordLike,
  joinTokenTexts,
  type Neighbor,
  startsOperand,
} from '../tokenize/tokenQueries';

/** Consecutive words, with the tokens that touch them and the nearest arithmetic on each side. */
type WordSequence = {
  words: Token[];
  previous: Neighbor;
  next: Neighbor;
  left: Neighbor;
  right: Neighbor;
  /** Whether a phrase follows: 単価 税込, 単価 10%オフ. */
  precedesPhrase: boolean;
};

const MAX_LABEL_WORD_COUNT = 5;

function isMultiplicative(token: Neighbor): boolean {
  return token?.kind === 'times' || token?.kind === 'divide';
}

/** Returns the longest ending of `words` that is a name, a sum or the label of an earlier line. */
function findBoundEnding(line: LineContext, words: Token[]): Token[] | null {
  for (let length = Math.min(words.length, MAX_LABEL_WORD_COUNT); length > 0; length--) {
    const ending = words.slice(-length);
    if (
      (length === 1 && ending[0].kind !== 'word') ||
      line.getBindingKind(joinTokenTexts(ending))
    ) {
      return ending;
    }
  }
  return null;
}

/** 単価(1+r) and 2a must fail like 2(3+4), so their name stays an operand. */
function isJuxtaposedName({ words, previous, right }: WordSequence, tokenCount: number): boolean {
  const name = words[words.length - 1];
  if (name.kind !== 'name') return false;
  const followsNumber = isPlainNumber(previous);
  return (
    right?.kind === 'open' || (followsNumber && (tokenCount === 2 || areAdjacent(previous, name)))
  );
}

/** The パン of "198 + パン 150" is a label. The 3set of "80枚×3set 398円" is a factor. */
function isLabel({ words, previous, right, precedesPhrase }: WordSequence): boolean {
  const isJoined =
    isMultiplicative(previous) || (previous?.kind === 'minus' && areAdjacent(previous, words[0]));
  if (isJoined && isDigit(words[0].text, 0)) return false;
  return (startsOperand(right) || isSign(right)) && !isWordLike(right) && !precedesPhrase;
}

/** The words of "3 apples × 120" describe the amount before them, unlike that of "2個 単価×2". */
function describesAmount({ words, left, next }: WordSequence): boolean {
  const lastWord = words[words.length - 1];
  if (!endsOperand(left) || lastWord.kind !== 'word') return false;
  return (
    !isMultiplicative(next) ||
    isMoney(left) ||
    areAdjacent(left, lastWord) ||
    isEnglishWord(lastWord)
  );
}

/** After an operator, words are an operand even if they are undefined. */
function findRightOperand(line: LineContext, { words }: WordSequence): Token[] {
  const name = words.find((token) => token.kind !== 'word');
  return findBoundEnding(line, words) ?? (name ? [name] : words);
}

/** Before an operator the last word is an operand. Before a phrase, only a defined one is. */
function findLeftOperand(line: LineContext, sequence: WordSequence): Token[] {
  const { words, next, precedesPhrase } = sequence;
  if (next?.text === ':' || describesAmount(sequence)) return [];
  return findBoundEnding(line, words) ?? (precedesPhrase ? [] : words.slice(-1));
}

/** Without any arithmetic, a name counts alone on its line, after a colon or as an assigned value. */
function findLoneOperand(
  line: LineContext,
  tokens: Token[],
  { words, previous }: WordSequence,
  isAssignment: boolean,
): Token[] {
  const hasOtherWords = tokens.some((token) => isWordLike(token) && !words.includes(token));
  const followsLabel = previous?.text === ':' || previous?.kind === 'equals';
  if (!followsLabel && (hasOtherWords || previous?.kind === 'literal')) return [];
  if (isAssignment) {
    return words.length === 1 || findBoundEnding(line, words)?.length === words.length ? words : [];
  }
  return words.length === 1 && (words[0].kind === 'name' || words[0].kind === 'previous')
    ? words
    : [];
}

/** Returns those of the words from `start` to `end` that together are an operand, if any. */
export function findOperand(
  line: LineContext,
  tokens: Token[],
  start: number,
  end: number,
  isAssignment: boolean,
): Token[] {
  const previous = tokens[start - 1];
  const left = findArithmeticNeighbor(tokens, start, -1);
  const right = findArithmeticNeighbor(tokens, end - 1, 1);
  const precedesPhrase = right?.syntaxRole === 'postfix' || isAdjustment(tokens[end + 1]);
  const sequence = {
    words: tokens.slice(start, end),
    previous,
    next: tokens[end],
    left,
    right,
    precedesPhrase,
  };

  if (isJuxtaposedName(sequence, tokens.length)) return sequence.words.slice(-1);
  if (isLabel(sequence)) return [];
  if (previous?.syntaxRole === 'infix' || previous?.syntaxRole === 'prefix') {
    return findRightOperand(line, sequence);
  }
  if (right?.syntaxRole === 'infix' || precedesPhrase) return findLeftOperand(line, sequence);
  return left || right ? [] : findLoneOperand(line, tokens, sequence, isAssignment);
}
