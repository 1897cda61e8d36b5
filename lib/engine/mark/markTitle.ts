import { DAY, MONTH, RECENT_YEAR } from '../tokenize/literalPatterns';
import { setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  isAmount,
  isMoney,
  isWordLike,
  joinTokenTexts,
} from '../tokenize/tokenQueries';
import { TITLE_ENDINGS } from '../vocabulary/contextWords';
import { hasEnding } from '../vocabulary/spellingTable';

/** 2027, 2027/1, 2026-27, 11/21-23. */
const PERIOD = new RegExp(`^(?:${RECENT_YEAR}(?:[-/]\\d\\d?)?|${MONTH}/${DAY}-${DAY})$`);
const PRICE_ENDING = /00$|\.\d\d$/;

/** Operators may join the words of a title, but none may touch its number. */
function isOperand(before: Token[], after: Token[]): boolean {
  return [before.at(-1), after[0]].some(
    (token) =>
      token &&
      token.syntaxRole !== 'text' &&
      token.syntaxRole !== 'operand' &&
      !'-の'.includes(token.text),
  );
}

/** "Cafe 54 invoice" and "100万円貯金計画" name the note. "$500 budget" and "500 budget" state an amount. */
function isPartOfName(number: Token[], after: Token[]): boolean {
  if (!hasEnding(joinTokenTexts(after), TITLE_ENDINGS) || after[0].text === 'for') return false;
  const text = joinTokenTexts(number);
  return number.some(isMoney)
    ? areAdjacent(number.at(-1), after[0])
    : !text.includes(' ') && !PRICE_ENDING.test(text);
}

/** Marks the number of a first line that is a title: Budget 2027, Cafe 54 invoice. */
export function markTitle(tokens: Token[]): void {
  const amounts = tokens.filter(isAmount);
  if (amounts.length === 0 || !tokens.some(isWordLike)) return;
  const start = tokens.indexOf(amounts[0]);
  let end = tokens.indexOf(amounts[amounts.length - 1]) + 1;
  if (tokens[end]?.syntaxRole === 'infix' && tokens[end + 1]?.kind === 'count') end += 2;
  const number = tokens.slice(start, end);
  const after = tokens.slice(end);
  if (isOperand(tokens.slice(0, start), after)) return;
  if (PERIOD.test(joinTokenTexts(number)) || isPartOfName(number, after)) {
    for (const token of number) setKind(token, 'literal');
  }
}
