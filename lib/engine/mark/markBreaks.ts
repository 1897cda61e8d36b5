import { setKind, type Token } from '../tokenize/token';
import { isTimeRange, type Neighbor } from '../tokenize/tokenQueries';
import { convertAmount } from '../values/arithmetic';
import { BREAK_WORDS } from '../vocabulary/contextWords';

function isShorterDuration(duration: Neighbor, { value: hours }: Token): boolean {
  if (!hours || duration?.value?.unit?.dimension !== 'time' || isTimeRange(duration)) return false;
  return convertAmount(duration.value, hours.unit).lessThan(hours.amount);
}

/**
 * Makes a minus of the break word in "9:00〜18:00 休憩1時間". Any other arithmetic on the line could
 * apply to the hours or to the break, so it leaves them as two amounts.
 */
export function markBreaks(tokens: Token[]): void {
  const hoursIndex = tokens.findIndex(
    (token) => token.syntaxRole !== 'text' && token.kind !== 'count',
  );
  if (!isTimeRange(tokens[hoursIndex])) return;
  const following = tokens.slice(hoursIndex + 1);
  const [word, duration, ...rest] = following.filter(
    ({ kind, text }) => kind !== 'punctuation' && text !== '/' && text !== 'まで',
  );
  if (!BREAK_WORDS.has(word?.text) || !isShorterDuration(duration, tokens[hoursIndex])) return;
  if (rest.some((token) => token.syntaxRole !== 'text')) return;
  if (following[0].text === '/') setKind(following[0], 'punctuation');
  setKind(word, 'minus');
}
