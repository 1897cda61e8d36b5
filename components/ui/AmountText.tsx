import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/theme';
import { useCalculationSettings } from '@/context/StoresContext';
import { estimateTextWidth, fitFontSize } from '@/lib/editor/resultLayout';
import { type Amount, formatAmount } from '@/lib/engine';

import { AppText } from './AppText';

/** On a tablet, `widthShare` refers to this width, which is that of a sheet. */
const MAX_REFERENCE_WIDTH = 600;

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & {
  amount: Amount;
  variant: TextVariant;
  /** Overrides the decimal places setting. */
  decimals?: number;
  /** The largest fraction of the screen's width that the amount may take. */
  widthShare?: number;
};

/** An amount that does not fit shrinks, then ends with an ellipsis. It never wraps. */
export function AmountText({
  amount,
  decimals,
  widthShare = 0.75,
  style,
  ...textProps
}: Props): ReactElement {
  const settings = useCalculationSettings();
  const { width, fontScale } = useWindowDimensions();
  const text = formatAmount(amount, { ...settings, decimals: decimals ?? settings.decimals });

  // adjustsFontSizeToFit ignores minimumFontScale in React Native 0.86, and shrinks down to 4 pt.
  const maxWidth = Math.min(width, MAX_REFERENCE_WIDTH) * widthShare;
  const baseSize = StyleSheet.flatten(style)?.fontSize ?? TEXT_VARIANTS[textProps.variant].fontSize;
  const { allowFontScaling = true, maxFontSizeMultiplier } = textProps;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  const fontSize = fitFontSize(baseSize * scale, estimateTextWidth(text), maxWidth);

  return (
    <AppText
      {...textProps}
      isTabular
      numberOfLines={1}
      allowFontScaling={false}
      style={[{ maxWidth }, style, { fontSize }]}
    >
      {text}
    </AppText>
  );
}
