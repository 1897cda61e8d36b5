import { isSumKind, setKind, type SumKind, type Token } from '../tokenize/token';
import { DETERMINERS } from '../vocabulary/contextWords';
import { STANDALONE_TOTAL_WORDS } from '../vocabulary/keywords';

import { findArithmeticNeighbor, isAdjustment, isAmount } from './tokenQueries';

export type SumLabel = { kind: SumKind; token: Token };

const MAX_SUM_LABEL_WORD_COUNT = 4;

function isOperand(tokens: Token[], index: number): boolean {
  const left = findArithmeticNeighbor(tokens, index, -1);
  const right = findArithmeticNeighbor(tokens, index, 1);
  const hasOperatorBefore = left?.position === 'infix' || left?.position === 'prefix';
  const hasOperatorAfter = right?.position === 'infix' || right?.position === 'postfix';
  if (isAdjustment(tokens[index + 2])) return true;
  return (
    (hasOperatorBefore && !isAmount(right)) || (hasOperatorAfter && tokens[index + 1].text !== ':')
  );
}

/** "$45 total" and "check the total" are not total lines. */
function isInsideSentence(tokens: Token[], index: number): boolean {
  return (
    tokens.slice(0, index).some(isAmount) ||
    DETERMINERS.has(tokens[index - 1]?.text) ||
    (tokens[index].kind === 'average' &&
      tokens[index + 1]?.kind === 'word' &&
      tokens.some(isAmount)) ||
    tokens.filter((token) => token.kind === 'word').length > MAX_SUM_LABEL_WORD_COUNT
  );
}

/** Turns each sum keyword that is no operand into a word, and returns the one that labels the line. */
export function extractSumLabel(tokens: Token[]): SumLabel | null {
  if (
    tokens.length === 1 &&
    tokens[0].kind === 'word' &&
    STANDALONE_TOTAL_WORDS.has(tokens[0].text)
  ) {
    return { kind: 'total', token: tokens[0] };
  }
  let sumLabel: SumLabel | null = null;
  tokens.forEach((token, index) => {
    if (!isSumKind(token.kind) || isOperand(tokens, index)) return;
    if (!isInsideSentence(tokens, index)) sumLabel ??= { kind: token.kind, token };
    setKind(token, 'word');
  });
  return sumLabel;
}
