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

/**
 * Rewrites `tokens` so that all that is not arithmetic is text, and returns the sum keyword that
 * labels the line, if any. The right side of an assignment has no label, so it skips the steps
 * that look for one: its dashes are operators, and 4人 is a value.
 */
export function markText(
  line: LineContext,
  tokens: Token[],
  isAssignment: boolean,
): SumLabel | null {
  // 1. Join and remove tokens, so that the later steps see each token's real neighbours.
  if (!isAssignment) markDates(line, tokens);
  if (!isAssignment) markSizes(tokens);
  markCounts(line, tokens);
  joinAmounts(line, tokens);
  removeRemarks(line, tokens);

  // 2. Decide which keywords are arithmetic.
  markOperators(line, tokens);
  markBreaks(tokens);
  markPhrases(line, tokens);

  // 3. Mark the numbers that no remaining operator takes and that their words show to be text.
  markIdentifiers(line, tokens);
  if (!isAssignment) markSentenceNumbers(line, tokens);
  if (!isAssignment && line.isFirstLine) markTitle(tokens);
  removeTypedAnswer(tokens);

  // 4. Decide which symbols belong to the label, which depends on the numbers that remain.
  if (!isAssignment) markSeparators(line, tokens);
  if (!isAssignment) markDashes(line, tokens);
  if (!isAssignment || tokens.some(isAmount)) markCountsOutsideArithmetic(tokens);
  if (!isAssignment) {
    markLabelOperators(line, tokens);
    // The count of "2 bedrooms + hall" has now lost its operator.
    markCountsOutsideArithmetic(tokens);
  }

  // 5. Each operator left is arithmetic, so the words beside it are operands.
  markNames(line, tokens, isAssignment);
  markRates(tokens);
  return isAssignment ? null : extractSumLabel(line, tokens);
}
