import { isHiragana } from '../tokenize/characters';
import { DAY, MONTH, RECENT_YEAR } from '../tokenize/literalPatterns';
import { setKind, type Token } from '../tokenize/token';
import {
  areAdjacent,
  isAmount,
  isMoney,
  isWordLike,
  joinTokenTexts,
  type Neighbor,
} from '../tokenize/tokenQueries';
import { PREPOSITIONS, TITLE_ENDINGS } from '../vocabulary/contextWords';
import { hasEnding } from '../vocabulary/spellingTable';

/** 2027, 2027/1, 2026-27, 11/21-23. */
const PERIOD = new RegExp(`^(?:${RECENT_YEAR}(?:[-/]\\d\\d?)?|${MONTH}/${DAY}-${DAY})$`);
/** 54, 7s, 10x12, 50/30/20. */
const NAME_NUMBER = /^\d\d?(?:s|(?:[x/]\d\d)*)$/;
const SIZE = /^\d\dx\d\d$/;
const WORD_JOINERS = new Set(['-', 'の']);

function isOperator(token: Neighbor): boolean {
  if (!token || WORD_JOINERS.has(token.text)) return false;
  return token.syntaxRole !== 'text' && token.syntaxRole !== 'operand';
}

/** "Cafe 54 invoice" and "100万円貯金計画" name the note. "45 for the party" states an amount. */
function isPartOfName(before: Token[], numberTokens: Token[], after: Token[]): boolean {
  if (!hasEnding(joinTokenTexts(after), TITLE_ENDINGS)) return false;
  if (PREPOSITIONS.has(after[0].text) || isHiragana(after[0].text, 0)) return false;
  if (numberTokens.some(isMoney)) return areAdjacent(numberTokens.at(-1), after[0]);
  const isLeadingAmount = before.length === 0 && numberTokens.length === 1;
  return !isLeadingAmount && NAME_NUMBER.test(joinTokenTexts(numberTokens));
}

/** Marks the number of a first line that is a title: Budget 2027, Cafe 54 invoice. */
export function markTitle(tokens: Token[]): void {
  const amounts = tokens.filter(isAmount);
  if (amounts.length === 0 || !tokens.some(isWordLike)) return;
  const start = tokens.indexOf(amounts[0]);
  let end = tokens.indexOf(amounts[amounts.length - 1]) + 1;
  // The 12 of "10x12 shed materials" is a count by now.
  if (tokens[end]?.syntaxRole === 'infix' && tokens[end + 1]?.kind === 'count') end += 2;
  if (isOperator(tokens[start - 1]) || isOperator(tokens[end])) return;

  const numberTokens = tokens.slice(start, end);
  const text = joinTokenTexts(numberTokens);
  const isSize = SIZE.test(text) && tokens.filter(isWordLike).length > 2;
  if (
    PERIOD.test(text) ||
    isSize ||
    isPartOfName(tokens.slice(0, start), numberTokens, tokens.slice(end))
  ) {
    for (const token of numberTokens) setKind(token, 'literal');
  }
}
