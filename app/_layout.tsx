import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useStorageMaintenance } from '@/components/root/useStorageMaintenance';
import { ModalHost } from '@/components/ui/ModalPortal';
import { TRANSPARENT } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

// Keeps the tabs below a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };

// SheetSurface draws the scrim and animates itself.
const SHEET_ROUTE_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: TRANSPARENT },
} as const;

export default function StackLayout(): ReactElement {
  const palette = usePalette();
  useStorageMaintenance();
  useEffect(() => SplashScreen.hide(), []);

  // Sheets and dialogs mount in this host, which is inside the error boundary and below toasts.
  return (
    <ModalHost>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="new-note" options={SHEET_ROUTE_OPTIONS} />
      </Stack>
    </ModalHost>
  );
}
