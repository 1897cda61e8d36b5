import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { CONTENT_COLUMN, RADIUS, SPACE } from '@/constants/theme';
import { useToastStore } from '@/context/ToastContext';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

export function ToastHost(): ReactElement | null {
  const { toast, bottomOffset, dismissToast } = useStore(useToastStore());
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const isModalRouteOpen = usePathname() === '/new-note';

  useEffect(() => {
    // Snackbar is a live region, which only Android announces.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + bottomOffset;
  const snackbar = (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action}
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => dismissToast(toast.id)}
      wrapperStyle={[CONTENT_COLUMN, { paddingBottom }]}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  );
  if (Platform.OS !== 'ios' || !isModalRouteOpen) return snackbar;
  // iOS presents a modal route above the root view. Other routes avoid the overlay, because it
  // takes VoiceOver's focus.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {snackbar}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.md },
});
