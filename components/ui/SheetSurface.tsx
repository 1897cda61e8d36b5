import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useHardwareBack } from '@/context/useHardwareBack';

import { AppText } from './AppText';
import { useSheetMotion } from './useSheetMotion';
import { useToastDismissal } from './useToastDismissal';

export const SHEET_PADDING = 20;

export type SheetProps = {
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's row. */
  titleAccessory?: ReactNode;
  /** Stays in view below the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
};

/** A scrim and a sheet that fill their parent. Outside a modal route, use BottomSheet. */
export function SheetSurface({
  title,
  subtitle,
  titleAccessory,
  footer,
  children,
  onDismiss,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheetStyle, scrimStyle, dragGesture, dismissSheet } = useSheetMotion(onDismiss);

  useHardwareBack(dismissSheet);
  useEffect(() => Keyboard.dismiss(), []);
  useToastDismissal();

  return (
    <View
      aria-modal
      onAccessibilityEscape={dismissSheet}
      style={[styles.overlay, { paddingTop: insets.top + SPACE.xxxl }]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, sheetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              {titleAccessory}
            </View>
            {subtitle !== undefined && (
              <AppText variant="detail" color="mutedText">
                {subtitle}
              </AppText>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, footer !== undefined && styles.aboveFooter]}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: palette.surface,
  },
  header: { gap: 2, paddingHorizontal: SHEET_PADDING, paddingBottom: SPACE.md },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  aboveFooter: { paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.sm },
  title: { maxWidth: '100%' },
  content: { gap: 10, paddingHorizontal: SHEET_PADDING, paddingBottom: SPACE.lg },
}));
