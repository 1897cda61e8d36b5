import { setKind, type Token } from '../tokenize/token';
import { findArithmeticNeighbor, type Neighbor } from '../tokenize/tokenQueries';
import { BREAK_WORDS } from '../vocabulary/contextWords';

const CLOCK_RANGE_MARK = /[-−~→]|to|から/;

function isDuration(token: Neighbor): boolean {
  return token?.value?.unit?.dimension === 'time';
}

/** Makes a minus of the break word in "9:00〜18:00 休憩1時間" and "9:00-18:00 / break 45min". */
export function markBreaks(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (token.kind !== 'word' || !BREAK_WORDS.has(token.text)) return;
    const separatorIndex = tokens[index - 1]?.text === '/' ? index - 1 : index;
    const shift = findArithmeticNeighbor(tokens, separatorIndex, -1);
    if (!isDuration(shift) || !isDuration(findArithmeticNeighbor(tokens, index, 1))) return;
    // Only a range of clock times is a shift. A further term could add to it or to the break.
    if (
      !CLOCK_RANGE_MARK.test(shift?.text ?? '') ||
      tokens.slice(index).some(({ kind }) => kind === 'plus')
    ) {
      return;
    }
    setKind(tokens[separatorIndex], 'punctuation');
    setKind(token, 'minus');
  });
}
