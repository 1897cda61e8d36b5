import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { useEntitlementState } from '@/context/MonetizationContext';
import { defineStyles } from '@/context/PaletteContext';

import { useStorePrice } from './useStorePrice';

export function PurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { price, isLoading, loadPrice } = useStorePrice();
  const { purchaseStatus, restoreStatus, buyAdRemoval } = useEntitlementState();

  const missingPriceStatus = isLoading ? 'loadingPrice' : 'unavailable';
  const status = price === null ? missingPriceStatus : purchaseStatus;

  return (
    <SettingsRow
      icon={status === 'pending' ? 'time-outline' : 'sparkles-outline'}
      iconColor={status === 'pending' ? 'warning' : 'success'}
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
            {price ?? t('common.retry')}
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
