import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

// withTiming follows the system's reduced-motion setting by default.
const TIMING = { duration: ANIMATION_DURATION_MS };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type SheetMotion = {
  sheetStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  /** Slides the sheet out, then calls `onDismiss`. */
  dismissSheet: () => void;
};

export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dismissSheet = (): void => {
    'worklet';
    offset.set(
      withTiming(height, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onDismiss);
      }),
    );
  };

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        dismissSheet();
      } else {
        offset.set(withTiming(0, TIMING));
      }
    });

  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  return { sheetStyle, scrimStyle, dragGesture, dismissSheet };
}
