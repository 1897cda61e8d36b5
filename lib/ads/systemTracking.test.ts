import {
  getAdvertisingId,
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Linking, Platform } from 'react-native';

import { getTrackingStatus, openTrackingSettings, requestTracking } from './systemTracking';

jest.mock('expo-tracking-transparency', () => ({
  getAdvertisingId: jest.fn(),
  getTrackingPermissionsAsync: jest.fn(),
  requestTrackingPermissionsAsync: jest.fn(),
}));
jest.mock('react-native', () => ({
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
  Platform: {},
}));

afterEach(() => jest.resetAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it.each([
    ['granted', 'authorized'],
    ['denied', 'denied'],
    ['undetermined', 'notDetermined'],
  ])('maps the permission %s to %s', async (status, expected) => {
    getTrackingPermissionsAsync.mockResolvedValue({ status });
    await expect(getTrackingStatus()).resolves.toBe(expected);
  });

  it('returns the status that follows the prompt', async () => {
    requestTrackingPermissionsAsync.mockImplementation(async () => {
      getTrackingPermissionsAsync.mockResolvedValue({ status: 'granted' });
    });
    await expect(requestTracking()).resolves.toBe('authorized');
  });

  it('opens the settings page of the app', async () => {
    await openTrackingSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on Android, where the permission is always granted', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    getTrackingPermissionsAsync.mockResolvedValue({ status: 'granted' });
  });

  it.each([
    ['38400000-8cf0-11bd-b23e-10b96e40000d', 'authorized'],
    [null, 'denied'],
  ])('maps the advertising ID %s to %s', async (advertisingId, expected) => {
    getAdvertisingId.mockReturnValue(advertisingId);
    await expect(getTrackingStatus()).resolves.toBe(expected);
  });

  it('reports restricted without Google Play services', async () => {
    getAdvertisingId.mockImplementation(() => {
      throw new Error('GooglePlayServicesNotAvailableException');
    });
    await expect(getTrackingStatus()).resolves.toBe('restricted');
  });

  it('opens the advertising ID settings', async () => {
    await openTrackingSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('com.google.android.gms.settings.ADS_PRIVACY');
  });
});
