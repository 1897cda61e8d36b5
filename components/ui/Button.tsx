import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, type ColorName, RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  destructive: { background: 'error', foreground: 'onAccent' },
  destructiveSecondary: { background: 'background', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = Pick<TouchableProps, 'disabled' | 'style'> & {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof COLORS_BY_VARIANT;
  isBusy?: boolean;
  isElevated?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isBusy = false,
  isElevated = false,
  disabled,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  const boxShadow = `0 6px 14px ${applyOpacity(palette[background], 0.3)}`;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette[background] },
        isElevated && { boxShadow },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <AppText variant="cardTitle" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
