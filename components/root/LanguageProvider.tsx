import { useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useSettingsStore } from '@/context/StoresContext';
import { createI18n, selectLanguage } from '@/locales';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const setting = useSettingsStore((state) => state.settings.language);
  const systemLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = setting === 'system' ? selectLanguage(systemLanguageCodes) : setting;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
