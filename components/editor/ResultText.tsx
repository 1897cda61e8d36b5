import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { defineStyles } from '@/context/PaletteContext';
import { useCalculationSettings } from '@/context/StoresContext';
import { formatLineResult, type LineResult } from '@/lib/engine';

type Props = Omit<TextProps, 'children'> & { line: LineResult };

/** A line's result, in the colour and weight of its kind. */
export function ResultText({ line, style, ...textProps }: Props): ReactElement | null {
  const styles = useStyles();
  const settings = useCalculationSettings();
  if (line.kind === 'none') return null;
  return (
    <AppText
      variant="cardTitle"
      isTabular
      numberOfLines={1}
      {...textProps}
      style={[styles[line.kind], style]}
    >
      {formatLineResult(line, settings)}
    </AppText>
  );
}

const useStyles = defineStyles((palette) => ({
  value: { color: palette.text, fontWeight: '600' },
  assignment: { color: palette.success, fontWeight: '500' },
  total: { color: palette.accent, fontWeight: '700' },
  error: { color: palette.mutedText, fontWeight: '400' },
}));
