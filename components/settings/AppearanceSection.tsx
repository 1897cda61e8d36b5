import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/components/ui/SettingsSection';
import { useSettingsStore } from '@/context/StoresContext';
import { settingsSchema } from '@/lib/storage/settingsSchema';

import { ChoiceRow } from './ChoiceRow';
import { SwitchRow } from './SwitchRow';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  return (
    <SettingsSection title={t('settings.sections.appearance')}>
      <ChoiceRow
        icon="contrast"
        title={t('settings.theme')}
        options={settingsSchema.shape.theme.options}
        selectedOption={settings.theme}
        formatOption={(theme) => t(`settings.themeOptions.${theme}`)}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <ChoiceRow
        icon="language-outline"
        title={t('settings.language')}
        options={settingsSchema.shape.language.options}
        selectedOption={settings.language}
        formatOption={(language) => t(`settings.languageOptions.${language}`)}
        onSelect={(language) => updateSettings({ language })}
      />
      <SwitchRow
        settingName="hapticsEnabled"
        icon="pulse-outline"
        title={t('settings.haptics')}
        description={t('settings.hapticsDescription')}
      />
    </SettingsSection>
  );
}
