import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from '@/components/root/AppearanceProvider';
import { LanguageProvider } from '@/components/root/LanguageProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { MonetizationProvider } from '@/context/MonetizationContext';
import { type Services, ServicesContext } from '@/context/ServicesContext';
import { StoresContext } from '@/context/StoresContext';
import { ToastContext } from '@/context/ToastContext';
import { createStores, loadStores } from '@/lib/stores/createStores';
import { createToastStore } from '@/lib/stores/toastStore';

import { routeContext } from './routeContext';

void SplashScreen.preventAutoHideAsync();

type Props = {
  services: Services;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
};

export function AppRoot({ services, children }: Props): ReactElement | null {
  const [stores] = useState(() => createStores(services.storage));
  const [toastStore] = useState(createToastStore);
  // The splash screen stays until the settings load, so the first frame has their theme and language.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void stores.settings
      .getState()
      .loadSettings()
      .then(() => setIsReady(true));
    void loadStores(stores);
  }, [stores]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <ToastContext value={toastStore}>
                <LanguageProvider>
                  <MonetizationProvider>
                    <AppearanceProvider>
                      <ExpoRoot context={routeContext} />
                      {children}
                      <ToastHost />
                    </AppearanceProvider>
                  </MonetizationProvider>
                </LanguageProvider>
              </ToastContext>
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
