import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Shown between the message and the action. */
  children?: ReactNode;
};

/** The empty, no-match, not-found and failure state of a screen. */
export function StatusView({
  icon,
  color = 'accent',
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  const tint = usePalette()[color];
  const ringColors = {
    backgroundColor: applyOpacity(tint, 0.13),
    borderColor: applyOpacity(tint, 0.25),
  };
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={[styles.halo, { backgroundColor: applyOpacity(tint, 0.08) }]}>
        <View style={[styles.ring, ringColors]}>
          <Icon name={icon} size={30} color={color} />
        </View>
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.text}>
        {message}
      </AppText>
      {children}
      {action && <Button {...action} isElevated style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  halo: { width: 84, height: 84, padding: 10, borderRadius: RADIUS.pill },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  text: { maxWidth: 420, textAlign: 'center' },
  action: { marginTop: SPACE.sm },
});
