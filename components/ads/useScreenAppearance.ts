import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { subscribeToForeground } from '@/lib/subscribeToForeground';

/** Calls `onAppear` when the screen gains focus, and when the app returns to it. */
export function useScreenAppearance(onAppear: () => void): void {
  useFocusEffect(
    useCallback(() => {
      onAppear();
      return subscribeToForeground(onAppear);
    }, [onAppear]),
  );
}
