import { Animated } from 'react-native';

/** A browser has no native animation driver, which react-native-paper requests on every platform. */
export function disableNativeAnimationDriver(): void {
  const { timing } = Animated;
  const timingWithoutDriver: typeof timing = (value, config) =>
    timing(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing: timingWithoutDriver });
}
