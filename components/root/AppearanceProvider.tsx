import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import type { IconName } from '@/components/ui/Icon';
import { DARK_PAPER_THEME, LIGHT_PAPER_THEME } from '@/constants/paperTheme';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/theme';
import { PaletteContext } from '@/context/PaletteContext';
import { useServices } from '@/context/ServicesContext';
import { useSettingsStore } from '@/context/StoresContext';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeColorScheme } = useServices();
  const theme = useSettingsStore((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  // The keyboard, the share sheet and the navigation bar follow the native scheme.
  useEffect(() => {
    setNativeColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [setNativeColorScheme, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider
        theme={isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME}
        settings={PAPER_SETTINGS}
      >
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
