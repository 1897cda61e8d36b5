import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Appearance, TextInput } from 'react-native';

import type { Services } from '@/context/ServicesContext';
import { createEndpointAdService } from '@/lib/ads/endpointAdService';
import { createStoreBillingService } from '@/lib/billing/storeBillingService';
import { deviceSharingService } from '@/lib/sharing/deviceSharingService';

import { AppRoot } from './AppRoot';

const adEndpoint = process.env.EXPO_PUBLIC_AD_ENDPOINT;

const services: Services = {
  storage: AsyncStorage,
  ads: adEndpoint ? createEndpointAdService(adEndpoint) : null,
  billing: createStoreBillingService(),
  sharing: deviceSharingService,
  setNativeColorScheme: Appearance.setColorScheme,
  NoteTextInput: TextInput,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
