import type { ComponentProps, ReactElement } from 'react';

import { useCalculationSettings } from '@/context/StoresContext';
import { type Amount, formatAmount } from '@/lib/engine';

import { AppText } from './AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & {
  amount: Amount;
  /** Overrides the decimal places setting. */
  decimals?: number;
};

/** An amount that does not fit shrinks, then ends with an ellipsis. It never wraps. */
export function AmountText({ amount, decimals, ...textProps }: Props): ReactElement {
  const settings = useCalculationSettings();
  return (
    <AppText isTabular numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.6} {...textProps}>
      {formatAmount(amount, { ...settings, decimals: decimals ?? settings.decimals })}
    </AppText>
  );
}
