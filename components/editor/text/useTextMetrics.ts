import { useMemo } from 'react';
import { type TextStyle, useWindowDimensions } from 'react-native';

import { FONT_FAMILY, MAX_CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

const BASE_FONT_SIZE = 16;
const LINE_SPACING = 16;

/** The input and each line's copy must get these props, or they wrap differently. */
export type SharedTextProps = {
  style: TextStyle;
  allowFontScaling: false;
  textBreakStrategy: 'simple';
};

export type TextMetrics = {
  fontSize: number;
  lineHeight: number;
  editorWidth: number;
  textProps: SharedTextProps;
};

/** Applies the system font scale in whole points, so that rounding cannot add up row by row. */
export function useTextMetrics(): TextMetrics {
  const { fontScale, width } = useWindowDimensions();
  const color = usePalette().text;
  return useMemo(() => {
    const fontSize = Math.round(BASE_FONT_SIZE * fontScale);
    const lineHeight = fontSize + LINE_SPACING;
    const style: TextStyle = {
      flex: 1,
      color,
      fontFamily: FONT_FAMILY,
      fontSize,
      lineHeight,
      paddingVertical: 0,
      paddingLeft: SPACE.lg,
      paddingRight: SPACE.sm,
      includeFontPadding: false,
      textAlignVertical: 'top',
    };
    return {
      fontSize,
      lineHeight,
      editorWidth: Math.min(width, MAX_CONTENT_WIDTH),
      textProps: { style, allowFontScaling: false, textBreakStrategy: 'simple' },
    };
  }, [color, fontScale, width]);
}
