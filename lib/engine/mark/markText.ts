import type { LineContext, Token } from '../tokenize/token';
import { isAmount } from '../tokenize/tokenQueries';

import { extractSumLabel, type SumLabel } from './extractSumLabel';
import { joinAmounts } from './joinAmounts';
import { markBreaks } from './markBreaks';
import { markCounts, markCountsOutsideArithmetic } from './markCounts';
import { markDashes } from './markDashes';
import { markDates } from './markDates';
import { markIdentifiers } from './markIdentifiers';
import { markLabelOperators } from './markLabelOperators';
import { markNames } from './markNames';
import { markOperators } from './markOperators';
import { markPhrases } from './markPhrases';
import { markRates } from './markRates';
import { markSentenceNumbers } from './markSentenceNumbers';
import { markSeparators } from './markSeparators';
import { markSizes } from './markSizes';
import { markTitle } from './markTitle';
import { removeRemarks } from './removeRemarks';
import { removeTypedAnswer } from './removeTypedAnswer';

/** The steps that hold with or without a label. */
function runCommonSteps(line: LineContext, tokens: Token[]): void {
  // Join and remove tokens, so that the later steps see each token's real neighbours.
  markCounts(line, tokens);
  joinAmounts(line, tokens);
  removeRemarks(line, tokens);

  // Decide which keywords are arithmetic, and then which numbers no operator takes.
  markOperators(line, tokens);
  markBreaks(tokens);
  markPhrases(line, tokens);
  markIdentifiers(line, tokens);
}

/** Rewrites `tokens` so that all that is not arithmetic is text. Returns the line's sum keyword, if any. */
export function markText(line: LineContext, tokens: Token[]): SumLabel | null {
  markDates(line, tokens);
  markSizes(tokens);
  runCommonSteps(line, tokens);

  // Mark the numbers that belong to the label.
  markSentenceNumbers(line, tokens);
  if (line.isFirstLine) markTitle(tokens);
  removeTypedAnswer(tokens);

  // Mark the symbols that belong to the label, which depends on the numbers that remain.
  markSeparators(line, tokens);
  markDashes(line, tokens);
  markCountsOutsideArithmetic(tokens);
  markLabelOperators(line, tokens);
  // The count of "2 bedrooms + hall" has only now lost its operator.
  markCountsOutsideArithmetic(tokens);

  // Each operator left is arithmetic, so the words beside it are operands.
  markNames(line, tokens, false);
  markRates(tokens);
  return extractSumLabel(line, tokens);
}

/** The right side of an assignment has no label: its dashes are operators, and 4人 is a value. */
export function markAssignedText(line: LineContext, tokens: Token[]): void {
  runCommonSteps(line, tokens);
  removeTypedAnswer(tokens);
  if (tokens.some(isAmount)) markCountsOutsideArithmetic(tokens);
  markNames(line, tokens, true);
  markRates(tokens);
}
