import {
  getAdvertisingId,
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Linking, Platform } from 'react-native';

import type { TrackingStatus } from './AdService';

const ANDROID_ADS_SETTINGS_ACTION = 'com.google.android.gms.settings.ADS_PRIVACY';

// expo-tracking-transparency reports the iOS status "restricted" as "denied".
const STATUS_BY_PERMISSION = {
  granted: 'authorized',
  denied: 'denied',
  undetermined: 'notDetermined',
} as const;

/** On Android the library always answers "granted"; the advertising ID holds the user's choice. */
function getAdvertisingIdStatus(): TrackingStatus {
  try {
    return getAdvertisingId() ? 'authorized' : 'denied';
  } catch {
    // getAdvertisingId throws on a device without Google Play services.
    return 'restricted';
  }
}

export async function getTrackingStatus(): Promise<TrackingStatus> {
  if (Platform.OS === 'android') return getAdvertisingIdStatus();
  const { status } = await getTrackingPermissionsAsync();
  return STATUS_BY_PERMISSION[status];
}

export async function requestTracking(): Promise<TrackingStatus> {
  await requestTrackingPermissionsAsync();
  return getTrackingStatus();
}

export function openTrackingSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent(ANDROID_ADS_SETTINGS_ACTION)
    : Linking.openSettings();
}
