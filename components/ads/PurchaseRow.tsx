import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { type ColorName, MAX_CHROME_FONT_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { useEntitlementState } from '@/context/MonetizationContext';
import { defineStyles } from '@/context/PaletteContext';
import type { EntitlementState } from '@/lib/stores/entitlementStore';

import { useStorePrice } from './useStorePrice';

function getStatusIcon(status: EntitlementState['purchaseStatus'] | 'loadingPrice'): {
  icon: IconName;
  iconColor: ColorName;
} {
  switch (status) {
    case 'pending':
      return { icon: 'time-outline', iconColor: 'warning' };
    case 'unavailable':
      return { icon: 'cloud-offline-outline', iconColor: 'warning' };
    case 'refused':
      return { icon: 'alert-circle-outline', iconColor: 'error' };
    default:
      return { icon: 'sparkles-outline', iconColor: 'success' };
  }
}

export function PurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { price, isLoading, loadPrice } = useStorePrice();
  const { purchaseStatus, restoreStatus, buyAdRemoval } = useEntitlementState();

  const missingPriceStatus = isLoading ? 'loadingPrice' : 'unavailable';
  const status = price === null ? missingPriceStatus : purchaseStatus;

  return (
    <SettingsRow
      {...getStatusIcon(status)}
      title={t('ads.purchase.title')}
      description={t(`ads.purchase.${status}`)}
      isBusy={status === 'loadingPrice' || status === 'buying'}
      disabled={restoreStatus === 'restoring'}
      onPress={price === null ? loadPrice : buyAdRemoval}
      accessory={
        <View style={styles.pill}>
          <AppText
            variant="smallLabel"
            color="accent"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {price ?? t('ads.purchase.retry')}
          </AppText>
        </View>
      }
    />
  );
}

const useStyles = defineStyles((palette) => ({
  pill: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
}));
