import { parseSource } from '../parse/parseSource';

/** The sample is bounded because it is parsed again on each evaluation that needs it. */
const SAMPLE_LINE_COUNT = 30;
const SAMPLE_LINE_LENGTH = 200;
const MIN_MARKED_COUNT = 3;

/** Whether each item on the note's first lines has a currency mark or a unit. */
export function hasMarkedPrices(lines: string[]): boolean {
  const styles = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .filter((text) => text.trim() !== '')
    .map(
      (text, index) =>
        parseSource(text.slice(0, SAMPLE_LINE_LENGTH), index === 0, () => undefined).priceStyle,
    );
  // Below the first item, a number in a phrase is a plain price.
  const hasPlainPrice =
    styles.includes('plain') || styles.includes('inPhrase', styles.indexOf('marked'));
  return !hasPlainPrice && styles.filter((style) => style === 'marked').length >= MIN_MARKED_COUNT;
}
