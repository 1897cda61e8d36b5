import type { LineContext, Token } from '../tokenize/token';

import { extractSumLabel, type SumLabel } from './extractSumLabel';
import { joinAmounts } from './joinAmounts';
import { markCounts, markCountsOutsideArithmetic } from './markCounts';
import { markDashes } from './markDashes';
import { markDates } from './markDates';
import { markIdentifiers } from './markIdentifiers';
import { markLabelOperators } from './markLabelOperators';
import { markNames } from './markNames';
import { markOperators } from './markOperators';
import { markPhrases } from './markPhrases';
import { markSentenceNumbers } from './markSentenceNumbers';
import { markTimedPrice } from './markTimedPrice';
import { removeRemarks } from './removeRemarks';
import { removeTypedAnswer } from './removeTypedAnswer';
import { isAmount } from './tokenQueries';

/**
 * Rewrites `tokens` so that all that is not arithmetic is text, and returns the sum keyword that
 * labels the line, if any. Each step relies on those before it.
 */
export function markText(
  line: LineContext,
  tokens: Token[],
  isAssignment: boolean,
): SumLabel | null {
  if (!isAssignment) markDates(line, tokens);
  markCounts(tokens);
  joinAmounts(line, tokens);
  removeRemarks(line, tokens);
  markOperators(line, tokens);
  markPhrases(line, tokens);
  markIdentifiers(line, tokens);
  if (!isAssignment) markSentenceNumbers(line, tokens);
  removeTypedAnswer(tokens);
  // The right side of an assignment has no label, so its dashes are operators and 4人 is a value.
  if (!isAssignment) markDashes(line, tokens);
  if (!isAssignment || tokens.some(isAmount)) markCountsOutsideArithmetic(tokens);
  if (!isAssignment) markLabelOperators(line, tokens);
  markNames(line, tokens, isAssignment);
  markTimedPrice(tokens);
  return isAssignment ? null : extractSumLabel(tokens);
}
