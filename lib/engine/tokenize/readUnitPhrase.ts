import { CURRENCY_NAMES } from '../vocabulary/currencies';
import { CONVERSION_WORDS } from '../vocabulary/keywords';
import { matchSpelling } from '../vocabulary/spellingTable';
import { RATE_WORDS } from '../vocabulary/suffixes';
import { TARGET_UNITS } from '../vocabulary/units';

import { isDigit, isLatinLetter, skipPattern, skipSpaces } from './characters';
import { matchKeyword } from './matchKeyword';
import { endsAmount } from './readAttachedWord';
import { createToken, isAssignedName, type LineContext, type Token } from './token';

const RATE_MARK = /\/ *|per +|an? +/y;

/** Reads "to kg" or "→ kg". A currency as the target gives a conversion whose unit is null. */
export function readConversion({ text }: LineContext, start: number): Token | null {
  const word = matchSpelling(CONVERSION_WORDS, text, start);
  if (!word) return null;
  const targetStart = skipSpaces(text, start + word.text.length);
  const unit = matchSpelling(TARGET_UNITS, text, targetStart);
  const target =
    unit ?? (word.meaning === 'arrow' && matchSpelling(CURRENCY_NAMES, text, targetStart));
  if (!target) return null;

  const end = targetStart + target.text.length;
  const nextStart = skipSpaces(text, end);
  const continuesSentence = isLatinLetter(text, nextStart) && !matchKeyword(text, nextStart, false);
  if (!endsAmount(text, end) || isDigit(text, nextStart) || continuesSentence) return null;
  const token = createToken('conversion', text, start, end);
  token.unit = unit?.meaning ?? null;
  return token;
}

/** Reads the denominator of a rate: /h, /月, per night. An assigned name there is a divisor. */
export function readRate(line: LineContext, start: number): Token | null {
  const { text } = line;
  const wordStart = skipPattern(RATE_MARK, text, start);
  if (wordStart === start) return null;
  const word =
    matchSpelling(TARGET_UNITS, text, wordStart) ?? matchSpelling(RATE_WORDS, text, wordStart);
  if (!word) return null;
  const end = wordStart + word.text.length;
  if (!endsAmount(text, end) || isDigit(text, end) || isAssignedName(line, word.text)) return null;
  const token = createToken('per', text, start, end);
  token.unit = word.meaning;
  return token;
}
