import type { TextStyle } from 'react-native';

export const LIGHT_PALETTE = {
  background: '#F0F4F8',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  /** The results column and text fields. */
  inset: '#F8FAFC',
  text: '#0B1120',
  secondaryText: '#334155',
  mutedText: '#617086',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  accentTint: '#EEF2FF',
  success: '#0B7E58',
  warning: '#9A6307',
  error: '#CA3939',
  info: '#316CCD',
  border: '#0000001A',
  scrim: '#00000073',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0B1120',
  surface: '#131D35',
  card: '#1A2540',
  inset: '#0F1829',
  text: '#F0F4FF',
  secondaryText: '#CBD5E1',
  mutedText: '#8B98AB',
  accent: '#818CF8',
  onAccent: '#0B1120',
  accentTint: '#1E1F4A',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  info: '#60A5FA',
  border: '#FFFFFF1A',
  scrim: '#00000073',
};

export const TRANSPARENT = 'transparent';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 860;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const ANIMATION_DURATION_MS = 200;

/** Caps the system font scale in bars and keys, whose height cannot grow. */
export const MAX_CHROME_FONT_SCALE = 1.3;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

export const FONT_FAMILY = 'Space Grotesk';

export const TEXT_VARIANTS = {
  display: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 18, fontWeight: '700' },
  cardTitle: { fontSize: 16, fontWeight: '700' },
  label: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400' },
  detail: { fontSize: 13, fontWeight: '400' },
  smallLabel: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '400' },
  overline: { fontSize: 12, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** `color` must be opaque, in #RRGGBB form. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
