import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { applyOpacity, type ColorName, RADIUS, TRANSPARENT } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';

/** The gap between two keys belongs to their touch targets, half to each. */
export const KEY_MARGIN = 3;

const FOREGROUND_BY_VARIANT = {
  digit: 'text',
  operator: 'accent',
  primary: 'onAccent',
  bare: 'text',
} as const satisfies Record<string, ColorName>;

const FONT_SIZES = { toolbar: { symbol: 20, word: 14 }, keypad: { symbol: 23, word: 14 } };
/** A toolbar key is 34 points wide on the narrowest phone, and holds up to three letters. */
const MAX_FONT_SCALE = 1.15;

export type KeyProps = Omit<TouchableProps, 'onPress' | 'children' | 'style'> & {
  /** The accessibility label. Defaults to `text`. */
  label?: string;
  text?: string;
  icon?: IconName;
  variant?: keyof typeof FOREGROUND_BY_VARIANT;
  size?: keyof typeof FONT_SIZES;
  isWord?: boolean;
  /** Marks a key that offers more on a long press. */
  hasAlternatives?: boolean;
  onPress: () => void;
};

export function Key({
  label,
  text,
  icon,
  variant = 'operator',
  size = 'keypad',
  isWord = false,
  hasAlternatives = false,
  onPress,
  ...touchableProps
}: KeyProps): ReactElement {
  const styles = useStyles();
  const triggerHaptic = useHapticFeedback();
  const color = FOREGROUND_BY_VARIANT[variant];

  function handlePress(): void {
    triggerHaptic('key');
    onPress();
  }

  return (
    <Touchable
      aria-label={label ?? text}
      onPress={handlePress}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.face, styles[size], styles[variant]]}>
        {icon ? (
          <Icon name={icon} size={22} color={color} />
        ) : (
          <AppText
            variant="label"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            selectable={false}
            style={{ fontSize: FONT_SIZES[size][isWord ? 'word' : 'symbol'] }}
          >
            {text}
          </AppText>
        )}
        {hasAlternatives && <View style={styles.alternativesMark} />}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { flex: 1, padding: KEY_MARGIN },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
  },
  toolbar: { borderRadius: RADIUS.md },
  keypad: { borderRadius: RADIUS.lg },
  digit: { backgroundColor: palette.card },
  operator: {
    borderColor: applyOpacity(palette.accent, 0.22),
    backgroundColor: palette.accentTint,
  },
  primary: { backgroundColor: palette.accent },
  bare: { borderColor: TRANSPARENT },
  alternativesMark: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 4,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
