import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import { useAdState, useEntitlementState } from '@/context/MonetizationContext';
import { defineStyles } from '@/context/PaletteContext';
import { useShowToast } from '@/context/ToastContext';
import { canShowAds } from '@/lib/stores/entitlementStore';

import { useScreenAppearance } from './useScreenAppearance';

const MAX_IMAGE_HEIGHT = 90;

type Props = {
  /** True while a keyboard or the keypad is open, so that the banner is never next to a key. */
  isHidden: boolean;
};

/** Renders nothing until a creative has loaded, and nothing for a buyer. */
export function AdBanner({ isHidden }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const { width: windowWidth } = useWindowDimensions();
  const entitlementState = useEntitlementState();
  const { creative, requestBanner, applyLoadResult } = useAdState();

  useScreenAppearance(requestBanner);

  if (isHidden || !canShowAds(entitlementState) || !creative) return null;

  const imageHeight = Math.min((windowWidth * creative.height) / creative.width, MAX_IMAGE_HEIGHT);
  const openLink = (): void => {
    openBrowserAsync(creative.link).catch(() => showToast(t('ads.banner.linkFailed')));
  };

  return (
    <View style={styles.banner}>
      {/* Not pressable, so it also separates the link from the footer's touch target. */}
      <AppText
        aria-hidden
        variant="overline"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.badge, { width: (imageHeight * creative.width) / creative.height }]}
      >
        {t('ads.banner.badge')}
      </AppText>
      <Touchable
        role="link"
        aria-label={t('ads.banner.label', { altText: creative.altText })}
        onPress={openLink}
      >
        <Image
          source={{ uri: creative.image }}
          resizeMode="contain"
          onError={() => applyLoadResult({ ok: false })}
          style={[styles.image, { height: imageHeight }]}
        />
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  banner: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.background },
  badge: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
    fontSize: 11,
  },
  image: { width: '100%', minHeight: MIN_TOUCH_SIZE },
}));
