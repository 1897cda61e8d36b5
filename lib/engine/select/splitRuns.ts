import type { Token } from '../tokenize/token';
import {
  endsOperand,
  isAdjustment,
  isInteger,
  isMoney,
  isQuantity,
  isSign,
  type Neighbor,
  startsOperand,
} from '../tokenize/tokenQueries';

/** Consecutive tokens of arithmetic, and the text that directly precedes them. */
export type Run = { tokens: Token[]; textBefore: Token[] };

export function hasWordBefore(run: Run): boolean {
  return run.textBefore.some((token) => token.kind === 'word');
}

/** A sign starts an amount of its own after = or after a name with a number: Forever 21 refund +$30. */
function startsAmount(tokens: Token[], index: number, previous: Neighbor): boolean {
  // A subtraction in dollars marks both operands, so the 6021 of "Card 6021 used -$25" is a code.
  const subtractsDollars =
    tokens[index].kind === 'negative' && tokens[index + 1]?.value?.currency !== '¥';
  const isNameNumber = isQuantity(previous) || isInteger(previous, subtractsDollars ? Infinity : 2);
  const followsName = isNameNumber && tokens[index - 1].kind === 'word';
  const isSignedMoney = isSign(tokens[index]) && isMoney(tokens[index + 1]);
  return (
    startsOperand(tokens[index]) ||
    tokens[index - 1].kind === 'equals' ||
    (followsName && isSignedMoney)
  );
}

/** The 30% of "3,000円 30%オフ" and the 500 of "20% off 500" continue their run. */
function continuesRun(tokens: Token[], index: number): boolean {
  return (
    isAdjustment(tokens[index + 1]) ||
    (tokens[index - 1].kind === 'off' && tokens[index - 1].text.startsWith('off'))
  );
}

/** A date or a clock time in an operand's position stays in the run, so that parsing rejects it. */
function replacesOperand(tokens: Token[], index: number): boolean {
  const next = tokens[index + 1];
  const isLast = !startsOperand(next) && next?.syntaxRole !== 'text';
  return (
    tokens[index].kind === 'literal' &&
    (tokens[index - 1]?.syntaxRole === 'infix' || tokens[index - 1]?.kind === 'open') &&
    isLast
  );
}

/** Starts a new run wherever two operands meet outside parentheses. */
export function splitRuns(tokens: Token[]): Run[] {
  const runs: Run[] = [];
  let textBefore: Token[] = [];
  let previous: Token | undefined;
  let depth = 0;
  tokens.forEach((token, index) => {
    if (token.syntaxRole === 'text' && !replacesOperand(tokens, index)) {
      textBefore.push(token);
      return;
    }
    const meetsOperand =
      depth <= 0 && endsOperand(previous) && startsAmount(tokens, index, previous);
    if (!previous || (meetsOperand && !continuesRun(tokens, index))) {
      runs.push({ tokens: [], textBefore });
    }
    runs[runs.length - 1].tokens.push(token);
    if (token.kind === 'open') depth++;
    if (token.kind === 'close') depth--;
    textBefore = [];
    previous = token;
  });
  // Operators without any operand are decoration. +税 alone applies to the section.
  return runs.filter((run) =>
    run.tokens.some((token) => token.syntaxRole === 'operand' || token.kind === 'taxAdd'),
  );
}
