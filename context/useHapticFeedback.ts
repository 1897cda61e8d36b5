import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';

import { useSettingsStore } from './StoresContext';

const FEEDBACK_BY_EVENT = {
  key: (): Promise<void> => Haptics.selectionAsync(),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  delete: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

type HapticEvent = keyof typeof FEEDBACK_BY_EVENT;

export function useHapticFeedback(): (event: HapticEvent) => void {
  const isEnabled = useSettingsStore((state) => state.settings.hapticsEnabled);
  return useCallback(
    (event) => {
      if (isEnabled) void FEEDBACK_BY_EVENT[event]();
    },
    [isEnabled],
  );
}
