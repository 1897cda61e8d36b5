import { DAY, MONTH } from '../tokenize/literalPatterns';
import { createToken, type LineContext, type Token } from '../tokenize/token';
import {
  areAdjacent,
  isAmount,
  isEnglishWord,
  isInteger,
  isMoney,
  isWordLike,
  joinTokenTexts,
  type Neighbor,
} from '../tokenize/tokenQueries';
import { isDateWord, QUOTIENT_WORDS, WEEKDAYS } from '../vocabulary/contextWords';
import { isIndexAfter } from '../vocabulary/identifiers';

const MONTH_AND_DAY = new RegExp(`^${MONTH}/${DAY}(?![\\d.,%円万千百])`);
const USUAL_DIVISOR = /^(?:[1-9]|1[026])$/;
/** A month, a slash and a day. */
const DATE_TOKEN_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 3;

/** A month/day or a range of two, with the rest of its line. */
type Candidate = { before: Token[]; date: Token[]; after: Token[] };

export function isMonthAndDay(tokens: Token[]): boolean {
  return tokens.length === DATE_TOKEN_COUNT && MONTH_AND_DAY.test(joinTokenTexts(tokens));
}

function startsMonthAndDay(line: LineContext, tokens: Token[], index: number): boolean {
  const day = tokens[index + 2];
  if (tokens[index + 1]?.text !== '/' || !day || !isInteger(tokens[index], 2)) return false;
  // 4/2 kg is a division. In "4/2 day 7:00-19:30" the unit is the first word of the label.
  if (day.value?.unit && !(index === 0 && isAmount(tokens[DATE_TOKEN_COUNT]))) return false;
  return MONTH_AND_DAY.test(line.text.slice(tokens[index].start, day.end));
}

/** 9/6 - 9/12 ends in the same or the next month, unlike 3/4 - 1/2. */
function startsDateRange(line: LineContext, tokens: Token[], index: number): boolean {
  const secondIndex = index + DATE_TOKEN_COUNT + 1;
  if (tokens[secondIndex - 1]?.kind !== 'minus' || !startsMonthAndDay(line, tokens, secondIndex)) {
    return false;
  }
  return [0, 1, -11].includes(Number(tokens[secondIndex].text) - Number(tokens[index].text));
}

/** Operators may join the words of a title, but none may touch its date. */
function isTitle(line: LineContext, before: Token[], after: Token[]): boolean {
  const otherTokens = [...before, ...after];
  const isOperand = [before.at(-1), after[0]].some(
    (token) => token?.syntaxRole === 'infix' && !'-の'.includes(token.text),
  );
  if (isOperand) return false;
  const isLabelToken = ({ syntaxRole, kind }: Token): boolean =>
    syntaxRole === 'text' || syntaxRole === 'infix' || kind === 'count';
  return line.isFirstLine && otherTokens.some(isWordLike) && otherTokens.every(isLabelToken);
}

/** The dash of "1/9 - Lunch" and "1/9 - $12" is a separator, and the の of 1/9の買い物 joins words. */
function continuesArithmetic([operator, operand, afterOperand]: Neighbor[]): boolean {
  if (operator?.text === '-' || operator?.text === 'の') {
    const isCall = operand?.kind === 'function' && afterOperand?.kind === 'open';
    const isLabel =
      operand?.syntaxRole === 'text' ||
      (isEnglishWord(operand) && operand?.kind !== 'name' && !isCall);
    return !isLabel && !isMoney(operand);
  }
  return (
    operator?.kind === 'equals' || (operator?.syntaxRole === 'infix' && operator.kind !== 'at')
  );
}

/** After a short label, 1/2 is a division unless its words or its day show text: 納期 2/4, Flat 2/1, 現調 2/18. */
function isLabelledDate({ before, date, after }: Candidate): boolean {
  const label = before.filter((token) => token.kind !== 'punctuation');
  const word = label.at(-1);
  const opensLine = word?.kind === 'open' && label.length === 1;
  if (opensLine) return after[0]?.kind === 'word' && after.at(-1)?.kind === 'close';
  if (
    word &&
    word.syntaxRole !== 'text' &&
    !(word.kind === 'of' && label.at(-2)?.kind === 'word')
  ) {
    return false;
  }
  const next = after[0];
  const precedesText =
    next !== undefined && next.syntaxRole !== 'operand' && next.syntaxRole !== 'postfix';
  return (
    precedesText ||
    isDateWord(word?.text ?? '') ||
    (isInteger(date[0], 1) && isIndexAfter(word?.text ?? '', date[0].text)) ||
    label.length >= MIN_SENTENCE_WORD_COUNT ||
    date.length > DATE_TOKEN_COUNT ||
    !USUAL_DIVISOR.test(date[2].text)
  );
}

function isDate(line: LineContext, candidate: Candidate): boolean {
  const { before, date, after } = candidate;
  const weekdays = [before.at(-1), after[after[0]?.kind === 'open' ? 1 : 0]];
  if (weekdays.some((token) => token && WEEKDAYS.has(token.text))) return true;
  const suffix = date[2].text.replace(/^\d+ ?/, '') || after[0]?.text;
  // Deposit 6/30 -400
  const precedesSign =
    after[0]?.kind === 'minus' &&
    !areAdjacent(date.at(-1), after[0]) &&
    areAdjacent(after[0], after[1]);
  if (precedesSign && before.length > 0) return isLabelledDate(candidate);
  if (continuesArithmetic(after) || QUOTIENT_WORDS.has(suffix)) return false;
  if (before.length > 0) return isTitle(line, before, after) || isLabelledDate(candidate);
  const next: Neighbor = after[0];
  const precedesLabel =
    next?.syntaxRole === 'text' || next?.syntaxRole === 'infix' || isWordLike(next);
  return precedesLabel || !isInteger(date[2]);
}

/** Marks a month/day that is not a division. */
export function markDates(line: LineContext, tokens: Token[]): void {
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (!startsMonthAndDay(line, tokens, index)) continue;

    const end =
      index + (startsDateRange(line, tokens, index) ? 2 * DATE_TOKEN_COUNT + 1 : DATE_TOKEN_COUNT);
    const candidate = {
      before: tokens.slice(0, index),
      date: tokens.slice(index, end),
      after: tokens.slice(end),
    };
    if (isDate(line, candidate)) {
      tokens.splice(
        index,
        end - index,
        createToken('literal', line.text, token.start, tokens[end - 1].end),
      );
    }
  }
}
