import { Platform } from 'react-native';

/** The URL parameters that the browser preview was opened with. Empty on a phone. */
export const launchParameters = new URLSearchParams(
  Platform.OS === 'web' ? window.location.search : '',
);
