import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { expo as appConfig } from '@/app.json';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.sections.about')}>
      <SettingsRow
        icon="lock-closed-outline"
        iconColor="success"
        title={t('settings.privacyTitle')}
        description={t('settings.privacy')}
      />
      <SettingsRow
        icon="alert-circle-outline"
        iconColor="warning"
        title={t('settings.disclaimerTitle')}
        description={t('settings.disclaimer')}
      />
      <SettingsRow
        icon="information-circle-outline"
        iconColor="info"
        title={t('settings.version')}
        value={appConfig.version}
      />
    </SettingsSection>
  );
}
