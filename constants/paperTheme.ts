import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import {
  applyOpacity,
  DARK_PALETTE,
  DISABLED_OPACITY,
  FONT_FAMILY,
  LIGHT_PALETTE,
  type Palette,
  TRANSPARENT,
} from './theme';

/** Omits `animation`, so that PaperProvider derives it from the reduced-motion setting. */
type PaperTheme = Pick<MD3Theme, 'dark' | 'fonts' | 'colors'>;

function buildPaperTheme(base: MD3Theme, palette: Palette, inverse: Palette): PaperTheme {
  return {
    dark: base.dark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accentTint,
      onPrimaryContainer: palette.accent,
      secondary: palette.accent,
      secondaryContainer: palette.accentTint,
      onSecondaryContainer: palette.accent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.mutedText,
      onSurfaceDisabled: applyOpacity(palette.text, DISABLED_OPACITY),
      error: palette.error,
      outline: palette.mutedText,
      outlineVariant: palette.border,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accent,
      backdrop: palette.scrim,
      elevation: {
        level0: TRANSPARENT,
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.card,
        level5: palette.card,
      },
    },
  };
}

export const LIGHT_PAPER_THEME = buildPaperTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE);
export const DARK_PAPER_THEME = buildPaperTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE);
