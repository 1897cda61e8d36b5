import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';
import { Appearance, Platform, TextInput } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { deviceSharingService } from '@/lib/sharing/deviceSharingService';

import { disableNativeAnimationDriver } from './browserAnimations';
import { emulateFontScale } from './browserFontScale';
import { BrowserNoteTextInput } from './BrowserNoteTextInput';
import { preserveCoveredScreenLayout } from './browserScreenLayout';
import { browserSharingService } from './browserSharingService';
import { DevControls } from './DevControls';
import { createFakeAdService } from './fakeAdService';
import { createFakeBillingService } from './fakeBillingService';
import { launchParameters } from './launchParameters';
import { loadBrowserFonts, loadExpoGoFonts } from './loadFonts';
import { restoreOutcomes } from './outcomeControls';

const isBrowser = Platform.OS === 'web';
const ads = createFakeAdService();
const billing = createFakeBillingService();

const services: Services = {
  storage: AsyncStorage,
  ads,
  billing,
  sharing: isBrowser ? browserSharingService : deviceSharingService,
  setNativeColorScheme: isBrowser ? setBrowserColorScheme : Appearance.setColorScheme,
  NoteTextInput: isBrowser ? BrowserNoteTextInput : TextInput,
};

function setBrowserColorScheme(scheme: string): void {
  document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
}

const fontsLoaded = isBrowser ? loadBrowserFonts() : loadExpoGoFonts();
const servicesLoaded = restoreOutcomes(ads, billing).then(() =>
  ads.getState().endpoint === 'set' ? services : { ...services, ads: null },
);

const fontScale = launchParameters.get('fontScale');
if (fontScale) emulateFontScale(Number(fontScale));
if (isBrowser) {
  preserveCoveredScreenLayout();
  disableNativeAnimationDriver();
}

function DevApp(): ReactElement {
  use(fontsLoaded);
  return (
    <AppRoot services={use(servicesLoaded)}>
      <DevControls ads={ads} billing={billing} />
    </AppRoot>
  );
}

registerRootComponent(DevApp);
