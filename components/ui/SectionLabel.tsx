import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AppText } from './AppText';

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="mutedText" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, paddingHorizontal: SPACE.xs },
});
