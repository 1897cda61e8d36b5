import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, CONTENT_COLUMN, MAX_CHROME_FONT_SCALE, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

import { AppText } from './AppText';

type Props = {
  variant: 'tab' | 'pushed';
  leading: ReactNode;
  title: ReactNode;
  actions?: ReactNode;
};

export function ScreenHeader({ variant, leading, title, actions }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = variant === 'tab';
  return (
    <View style={[styles.header, styles[variant], { paddingTop: insets.top }]}>
      <View style={[styles.row, isTab ? styles.tabRow : styles.pushedRow]}>
        {leading}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'headline'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  header: { backgroundColor: palette.surface },
  tab: { borderBottomWidth: 1, borderBottomColor: palette.border },
  pushed: { borderBottomWidth: 2, borderBottomColor: applyOpacity(palette.accent, 0.29) },
  row: { ...CONTENT_COLUMN, height: 58, flexDirection: 'row', alignItems: 'center' },
  tabRow: { gap: 10, paddingLeft: SPACE.lg, paddingRight: 13 },
  pushedRow: { gap: 7, paddingHorizontal: 13 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: 2 },
}));
