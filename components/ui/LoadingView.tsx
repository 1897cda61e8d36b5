import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/context/PaletteContext';

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('status.loading')}
      size="large"
      color={palette.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
