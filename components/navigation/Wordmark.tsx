import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/context/PaletteContext';

/** The app's name. It must be nested in a Text, whose style it inherits. */
export function Wordmark(): ReactElement {
  const palette = usePalette();
  return (
    <>
      Kazu<Text style={{ color: palette.accent }}>note</Text>
    </>
  );
}
