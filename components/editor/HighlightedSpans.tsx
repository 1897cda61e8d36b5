import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { defineStyles } from '@/context/PaletteContext';
import type { Highlight } from '@/lib/engine';

type Props = {
  text: string;
  /** Sorted and non-overlapping. */
  highlights: readonly Highlight[];
  /** Emboldens a heading without changing the width of its glyphs. */
  hasSyntheticBold?: boolean;
};

/** Renders `text` in its highlight colours. Must be nested in a Text or a TextInput. */
export function HighlightedSpans({ text, highlights, hasSyntheticBold = false }: Props): ReactNode {
  const styles = useStyles();
  const spans: ReactNode[] = [];
  let offset = 0;
  for (const [index, { start, end, role }] of highlights.entries()) {
    if (start > offset) spans.push(text.slice(offset, start));
    const style = role === 'heading' && hasSyntheticBold ? styles.syntheticBold : styles[role];
    spans.push(
      <Text key={index} style={style}>
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  if (offset < text.length) spans.push(text.slice(offset));
  return spans;
}

const useStyles = defineStyles((palette) => ({
  number: { color: palette.accent },
  operator: { color: palette.mutedText },
  variable: { color: palette.success },
  keyword: { color: palette.warning },
  comment: { color: palette.mutedText },
  heading: { fontWeight: '700' },
  syntheticBold: {
    textShadowColor: palette.text,
    textShadowOffset: { width: 0.7, height: 0 },
    textShadowRadius: 0,
  },
}));
