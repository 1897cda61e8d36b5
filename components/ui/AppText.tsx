import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, FONT_FAMILY, TEXT_VARIANTS, type TextVariant } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isTabular?: boolean };

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        isTabular && styles.tabular,
        { color: palette[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY },
  tabular: { fontVariant: ['tabular-nums'] },
});
