import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/theme';
import { useCalculationSettings } from '@/context/StoresContext';
import { type Amount, formatAmount } from '@/lib/engine';

import { AppText } from './AppText';

const MAX_FULL_SIZE_LENGTH = 11;
const MIN_FONT_SIZE = 12;

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & {
  amount: Amount;
  variant: TextVariant;
  /** Overrides the decimal places setting. */
  decimals?: number;
};

/** A long amount shrinks, then ends with an ellipsis. It never wraps. */
export function AmountText({ amount, decimals, style, ...textProps }: Props): ReactElement {
  const settings = useCalculationSettings();
  const text = formatAmount(amount, { ...settings, decimals: decimals ?? settings.decimals });
  const fullSize = StyleSheet.flatten(style)?.fontSize ?? TEXT_VARIANTS[textProps.variant].fontSize;
  // adjustsFontSizeToFit ignores minimumFontScale in React Native 0.86, and shrinks down to 4 pt.
  const scale = Math.min(1, MAX_FULL_SIZE_LENGTH / text.length);
  const fontSize = Math.max(MIN_FONT_SIZE, fullSize * scale);
  return (
    <AppText isTabular numberOfLines={1} {...textProps} style={[style, { fontSize }]}>
      {text}
    </AppText>
  );
}
