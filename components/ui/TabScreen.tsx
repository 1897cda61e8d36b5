import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, CONTENT_COLUMN } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

import { Logo } from './Logo';
import { ScreenHeader } from './ScreenHeader';

type Props = { title: ReactNode; children: ReactNode };

export function TabScreen({ title, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScreenHeader variant="tab" leading={<Logo />} title={title} />
      <View style={styles.body}>
        <View style={styles.backdrop}>
          <View style={styles.circle} />
        </View>
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -138,
    right: -72,
    width: 240,
    height: 240,
    borderRadius: 120,
    backgroundColor: applyOpacity(palette.accent, 0.08),
  },
  content: { ...CONTENT_COLUMN, flex: 1 },
}));
