import { isUpperCaseAt } from '../normalize';
import { isSumKind, type LineContext, setKind, type SumKind, type Token } from '../tokenize/token';
import {
  findArithmeticNeighbor,
  getNeighbors,
  isAdjustment,
  isAmount,
  isInteger,
} from '../tokenize/tokenQueries';
import { DETERMINERS, SUM_QUALIFIERS } from '../vocabulary/contextWords';
import { STANDALONE_TOTAL_WORDS, SUM_KIND_BY_WORD } from '../vocabulary/keywords';

export type SumLabel = {
  kind: SumKind;
  token: Token;
  /** "Total Wine $45", "宿 2泊 合計 24,000円" and "平均 500円" are items unless they equal the sum. */
  mayBeItem: boolean;
  /** Whether the note has assigned the keyword, as in total = a + b. */
  isVariable: boolean;
};

const MAX_SUM_LABEL_WORD_COUNT = 4;

function isOperand(tokens: Token[], index: number): boolean {
  const left = findArithmeticNeighbor(tokens, index, -1);
  const right = findArithmeticNeighbor(tokens, index, 1);
  const hasOperatorBefore = left?.syntaxRole === 'infix' || left?.syntaxRole === 'prefix';
  const hasOperatorAfter = right?.syntaxRole === 'infix' || right?.syntaxRole === 'postfix';
  if (isAdjustment(tokens[index + 2])) return true;
  return (
    (hasOperatorBefore && !isAmount(right)) || (hasOperatorAfter && tokens[index + 1].text !== ':')
  );
}

/** "$45 total" and "check the total" are not total lines, unlike "Plan A total" and "Trip 2 total". */
function isInsideSentence(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous, token, next } = getNeighbors(tokens, index);
  const followsDeterminer =
    previous !== undefined &&
    DETERMINERS.has(previous.text) &&
    !(previous.text === 'a' && isUpperCaseAt(line, previous.start));
  return (
    followsDeterminer ||
    tokens.slice(0, index).some(isAmount) ||
    (token.kind === 'average' && next?.kind === 'word' && tokens.some(isAmount)) ||
    tokens.filter(({ kind }) => kind === 'word').length > MAX_SUM_LABEL_WORD_COUNT
  );
}

function couldLabelItem(line: LineContext, tokens: Token[], index: number): boolean {
  const { previous, token, next } = getNeighbors(tokens, index);
  const startsProperName =
    next?.kind === 'word' && isUpperCaseAt(line, next.start) && !SUM_QUALIFIERS.has(next.text);
  const followsItemCount =
    index > 1 &&
    previous?.kind === 'literal' &&
    previous.value !== null &&
    !/\d$/.test(previous.text);
  return startsProperName || followsItemCount || token.kind === 'average';
}

function readLoneSumWord({ kind, text }: Token): SumKind | undefined {
  if (kind === 'name') return SUM_KIND_BY_WORD.get(text);
  return STANDALONE_TOTAL_WORDS.has(text) ? 'total' : undefined;
}

/** Turns each sum keyword that is no operand into a word, and returns the one that labels the line. */
export function extractSumLabel(line: LineContext, tokens: Token[]): SumLabel | null {
  const isVariable = tokens.length === 1 && tokens[0].kind === 'name';
  const loneKind = tokens.length === 1 && readLoneSumWord(tokens[0]);
  if (loneKind) setKind(tokens[0], loneKind);

  let sumLabel: SumLabel | null = null;
  tokens.forEach((token, index) => {
    if (!isSumKind(token.kind) || isOperand(tokens, index)) return;
    if (isInteger(tokens[index - 1], 1) && tokens[index - 2]?.kind === 'word') {
      setKind(tokens[index - 1], 'literal');
    }
    if (!isInsideSentence(line, tokens, index)) {
      sumLabel ??= {
        kind: token.kind,
        token,
        mayBeItem: couldLabelItem(line, tokens, index),
        isVariable,
      };
    }
    setKind(token, 'word');
  });
  return sumLabel;
}
