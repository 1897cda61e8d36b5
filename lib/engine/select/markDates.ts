import { DAY, MONTH, RECENT_YEAR } from '../tokenize/literalPatterns';
import { createToken, type LineContext, setKind, type Token } from '../tokenize/token';
import { isDateWord, WEEKDAYS } from '../vocabulary/contextWords';
import { isInteger, isMoney, isWordLike } from './tokenQueries';

export const MONTH_AND_DAY = new RegExp(`^${MONTH}/${DAY}(?![\\d.,%円万千百])`);
const TITLE_YEAR = new RegExp(`^${RECENT_YEAR}$`);
const USUAL_DIVISOR = /^(?:[1-9]|1[026])(?!\d)/;
/** A month, a slash and a day. */
const DATE_TOKEN_COUNT = 3;

function startsMonthAndDay(line: LineContext, tokens: Token[], index: number): boolean {
  const day = tokens[index + 2];
  if (!isInteger(tokens[index], 2) || !day || day.value?.unit) return false;
  return MONTH_AND_DAY.test(line.text.slice(tokens[index].start, day.end));
}

function isTitle(line: LineContext, tokens: Token[], start: number, end: number): boolean {
  if (!line.isFirstLine) return false;
  const otherTokens = [...tokens.slice(0, start), ...tokens.slice(end)];
  const isLabelToken = (token: Token): boolean =>
    token.position === 'text' ||
    token.kind === 'count' ||
    token.kind === 'of' ||
    token.text === '-';
  return otherTokens.some(isWordLike) && otherTokens.every(isLabelToken);
}

/** After a label, 1/2 is a division unless its words or its day show a date: 納期 2/4, 現調 2/18. */
function isLabelledDate(tokens: Token[], start: number, end: number): boolean {
  const word = tokens[tokens[start - 1].kind === 'punctuation' ? start - 2 : start - 1];
  const next = tokens[end];
  const isCalculated =
    next?.kind === 'equals' ||
    (next?.position === 'infix' &&
      next.kind !== 'at' &&
      tokens[end + 1]?.position !== 'text' &&
      !(next.text === '-' && isMoney(tokens[end + 1])));
  if (word?.position !== 'text' || isCalculated) return false;
  const day = tokens[end - 1];
  return (
    isDateWord(word.text) ||
    isDateWord(next?.text ?? '') ||
    next?.kind === 'literal' ||
    next?.text === '~' ||
    !USUAL_DIVISOR.test(day.text)
  );
}

function isDate(line: LineContext, tokens: Token[], start: number, end: number): boolean {
  const next = tokens[end];
  const weekdays = [tokens[start - 1], next?.kind === 'open' ? tokens[end + 1] : next];
  if (weekdays.some((token) => token && WEEKDAYS.has(token.text))) return true;
  if (start > 0) return isTitle(line, tokens, start, end) || isLabelledDate(tokens, start, end);

  const label = next?.text === '-' || next?.kind === 'of' ? tokens[end + 1] : next;
  const startsLabel = label?.position === 'text' && label.kind !== 'equals';
  if (next?.text === '-' && isMoney(label)) return true;
  return startsLabel || isWordLike(next) || tokens[end - 1].kind !== 'amount';
}

/** Marks a month/day that is not a division, and the year of a title. */
export function markDates(line: LineContext, tokens: Token[]): void {
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (TITLE_YEAR.test(token.text) && isTitle(line, tokens, index, index + 1))
      setKind(token, 'literal');
    if (!startsMonthAndDay(line, tokens, index)) continue;

    let end = index + DATE_TOKEN_COUNT;
    const isRange = tokens[end]?.kind === 'minus' && startsMonthAndDay(line, tokens, end + 1);
    if (isRange) end += 1 + DATE_TOKEN_COUNT;
    if (isDate(line, tokens, index, end)) {
      tokens.splice(
        index,
        end - index,
        createToken('literal', line.text, token.start, tokens[end - 1].end),
      );
    }
  }
}
