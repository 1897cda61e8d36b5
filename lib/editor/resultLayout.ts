import { formatPercent, type LineResult } from '@/lib/engine';

const TAX_SIGNS = { add: '+', remove: '−', amount: '' } as const;
const TYPED_TOTAL_MARK = '≠';

export const BADGE_FONT_RATIO = 0.7;
/** The horizontal padding of a result cell, both sides together. */
export const RESULT_CELL_PADDING = 20;
const MIN_RESULT_FONT_SIZE = 11;
const MIN_COLUMN_SHARE = 0.29;
const MAX_COLUMN_SHARE = 0.46;
/** The column widens in steps, because each change rewraps the text beside it. */
const COLUMN_WIDTH_STEP = 16;

/** Upper bounds, in em, of Space Grotesk's bold tabular glyphs and of the system font's others. */
function getCharacterWidth(character: string): number {
  if (/[,. ]/.test(character)) return 0.31;
  return /[\d+−-]/.test(character) ? 0.63 : 1;
}

/** In em. An estimate, so that the column has its width in the first frame. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** The tax rate that a result includes, or the mark of a typed total that differs from the sum. */
export function getResultBadge({ appliedTax, typedTotal }: LineResult): string {
  if (typedTotal) return TYPED_TOTAL_MARK;
  return appliedTax ? TAX_SIGNS[appliedTax.operation] + formatPercent(appliedTax.rate) : '';
}

/** In em. */
export function estimateResultWidth(resultText: string, badge: string): number {
  const badgeWidth = badge === '' ? 0 : estimateTextWidth(`${badge} `) * BADGE_FONT_RATIO;
  return estimateTextWidth(resultText) + badgeWidth;
}

export function getResultColumnWidth(contentWidth: number, editorWidth: number): number {
  const minWidth = Math.round(editorWidth * MIN_COLUMN_SHARE);
  const missingWidth = Math.max(0, contentWidth + RESULT_CELL_PADDING - minWidth);
  const width = minWidth + Math.ceil(missingWidth / COLUMN_WIDTH_STEP) * COLUMN_WIDTH_STEP;
  return Math.min(width, Math.round(editorWidth * MAX_COLUMN_SHARE));
}

/** Shrinks `fontSize` until `widthEm` fits in `maxWidth`, down to the smallest legible size. */
export function fitFontSize(fontSize: number, widthEm: number, maxWidth: number): number {
  return Math.min(fontSize, Math.max(MIN_RESULT_FONT_SIZE, Math.floor(maxWidth / widthEm)));
}
