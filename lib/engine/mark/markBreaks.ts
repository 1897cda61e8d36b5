import { setKind, type Token } from '../tokenize/token';
import { findArithmeticNeighbor, isTimeRange } from '../tokenize/tokenQueries';
import { BREAK_WORDS } from '../vocabulary/contextWords';

/** Makes a minus of the break word in "9:00〜18:00 休憩1時間" and "9:00-18:00 / break 45min". */
export function markBreaks(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (token.kind !== 'word' || !BREAK_WORDS.has(token.text)) return;
    const separatorIndex = tokens[index - 1]?.text === '/' ? index - 1 : index;
    const shift = findArithmeticNeighbor(tokens, separatorIndex, -1);
    const duration = findArithmeticNeighbor(tokens, index, 1);
    if (!isTimeRange(shift) || duration?.value?.unit?.dimension !== 'time') return;
    // A further term could add to the hours or to the break.
    if (tokens.slice(index).some(({ kind }) => kind === 'plus')) return;
    setKind(tokens[separatorIndex], 'punctuation');
    setKind(token, 'minus');
  });
}
