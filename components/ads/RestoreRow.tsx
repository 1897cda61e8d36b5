import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { useEntitlementState } from '@/context/MonetizationContext';

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { purchaseStatus, restoreStatus, restorePurchase } = useEntitlementState();
  return (
    <SettingsRow
      icon="refresh-outline"
      iconColor="success"
      title={t('ads.restore.title')}
      description={restoreStatus === 'idle' ? undefined : t(`ads.restore.${restoreStatus}`)}
      isBusy={restoreStatus === 'restoring'}
      disabled={purchaseStatus === 'buying'}
      onPress={restorePurchase}
    />
  );
}
