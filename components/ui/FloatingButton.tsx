import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Button } from './Button';

/** The height that the button covers at the bottom of its screen. */
export const FLOATING_BUTTON_INSET = 70;

type Props = { label: string; onPress: () => void };

/** A screen's "add" action, above its list. */
export function FloatingButton({ label, onPress }: Props): ReactElement {
  return <Button icon="add" label={label} isElevated onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg, maxWidth: '90%' },
});
