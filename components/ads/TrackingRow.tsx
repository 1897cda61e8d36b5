import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAdState } from '@/context/MonetizationContext';
import { useShowToast } from '@/context/ToastContext';
import type { AdService } from '@/lib/ads/AdService';

import { useScreenAppearance } from './useScreenAppearance';

export function TrackingRow({ ads }: { ads: AdService }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { trackingStatus, refreshTrackingStatus } = useAdState();

  useScreenAppearance(refreshTrackingStatus);

  function openSettings(): void {
    ads.openTrackingSettings().catch(() => showToast(t('ads.tracking.settingsFailed')));
  }

  return (
    <SettingsRow
      icon="shield-checkmark-outline"
      iconColor="info"
      title={t('ads.tracking.title')}
      value={t(`ads.tracking.${trackingStatus}`)}
      onPress={openSettings}
    />
  );
}
