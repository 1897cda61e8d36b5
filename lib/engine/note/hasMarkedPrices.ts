import { parseSource } from '../parse/parseSource';
import type { PriceStyle } from '../parse/statement';

/** The sample is bounded because it is parsed again on each evaluation that needs it. */
const SAMPLE_LINE_COUNT = 30;
const SAMPLE_LINE_LENGTH = 200;
const MIN_MARKED_COUNT = 3;
const MIN_MARKED_TO_PLAIN_RATIO = 3;

/** Whether the note's first lines write their prices with a currency mark or cents, with few exceptions. */
export function hasMarkedPrices(lines: string[]): boolean {
  const styles = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map(
      (text, index) =>
        parseSource(text.slice(0, SAMPLE_LINE_LENGTH), index === 0, () => undefined).priceStyle,
    );
  const countLines = (style: PriceStyle): number => styles.filter((each) => each === style).length;
  const minCount = Math.max(MIN_MARKED_COUNT, MIN_MARKED_TO_PLAIN_RATIO * countLines('plain'));
  return countLines('marked') >= minCount;
}
