import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Button } from './Button';

/** Buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ComponentProps<typeof Button>[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: SPACE.md },
});
