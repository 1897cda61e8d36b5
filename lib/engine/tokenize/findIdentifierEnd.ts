import { SUM_KIND_BY_WORD } from '../vocabulary/keywords';
import { isNegativeLabel } from '../vocabulary/labels';

import { IDENTIFIER_TAIL, skipPattern } from './characters';
import { isAssignedName, type LineContext } from './token';

const NUMBER = /^[\d,.]+$/;
const YEN_AMOUNT = /-?[\d,.]+[千万]?円/y;

function isOperandWord(line: LineContext, word: string): boolean {
  return SUM_KIND_BY_WORD.has(word) || word === 'prev' || isAssignedName(line, word);
}

/** Whether the hyphens between `parts` are minus signs: price-tax, 5000-rent, coupon-50. */
function isSubtraction(line: LineContext, parts: string[]): boolean {
  return (
    parts.some((part) => isOperandWord(line, part)) ||
    parts.every((part) => NUMBER.test(part) || isNegativeLabel(part) || line.getBindingKind(part))
  );
}

/** Extends the word from `start` to `end` over the digits and hyphenated parts joined to it. */
export function findIdentifierEnd(line: LineContext, start: number, end: number): number {
  const { text } = line;
  if (skipPattern(YEN_AMOUNT, text, end) > end) return end;
  const identifierEnd = skipPattern(IDENTIFIER_TAIL, text, end);
  if (identifierEnd === end) return end;
  const parts = text.slice(start, identifierEnd).split('-');
  const isSplit = parts.length > 1 && isSubtraction(line, parts);
  return isSplit ? Math.max(end, start + parts[0].length) : identifierEnd;
}
