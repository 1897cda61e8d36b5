import { Platform } from 'react-native';

/**
 * Whether the rows draw the text, below an input that draws only the caret and the selection.
 * The iOS input ignores style changes while it holds a glyph from a fallback font, such as any
 * Japanese character (`_textOf:equals:` in RCTTextInputComponentView.mm).
 */
export const IS_INPUT_TRANSPARENT = Platform.OS === 'ios';
