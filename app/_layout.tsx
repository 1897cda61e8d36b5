import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePalette } from '@/context/PaletteContext';

export default function StackLayout(): ReactElement {
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    />
  );
}
