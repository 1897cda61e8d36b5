import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

export function Logo(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View style={styles.bar} />
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    width: 36,
    height: 36,
    gap: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: palette.accent,
  },
  bar: { width: 14, height: 3.5, borderRadius: 1, backgroundColor: palette.onAccent },
}));
