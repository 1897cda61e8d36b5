import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useEntitlementState } from '@/context/MonetizationContext';
import { useServices } from '@/context/ServicesContext';

import { PurchaseRow } from './PurchaseRow';
import { RestoreRow } from './RestoreRow';
import { TrackingRow } from './TrackingRow';

export function AdSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { ads } = useServices();
  const { adsRemoved } = useEntitlementState();

  if (!ads || adsRemoved) {
    const reason = ads ? 'purchased' : 'adFreeBuild';
    return (
      <SettingsSection title={t('ads.sectionTitle')}>
        <SettingsRow
          icon="sparkles-outline"
          iconColor="success"
          title={t(`ads.${reason}.title`)}
          description={t(`ads.${reason}.description`)}
          accessory={<Icon name="checkmark-circle" size={24} color="success" />}
        />
        {ads && <TrackingRow ads={ads} />}
      </SettingsSection>
    );
  }
  return (
    <SettingsSection title={t('ads.sectionTitle')}>
      <PurchaseRow />
      <RestoreRow />
      <TrackingRow ads={ads} />
    </SettingsSection>
  );
}
