import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FLOATING_BUTTON_INSET } from '@/components/ui/FloatingButton';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONTENT_COLUMN, MAX_CHROME_FONT_SCALE, RADIUS } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useToastOffset } from '@/context/ToastContext';

const TAB_BAR_HEIGHT = 62;
/** iOS has no accessibility trait for the roles `tablist` and `tab`, and Android rejects `tabbar`. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export const TABS = [
  { name: 'index', icon: 'document-text', labelKey: 'notes.title', hasFloatingButton: true },
  { name: 'templates', icon: 'copy', labelKey: 'templates.title', hasFloatingButton: true },
  { name: 'settings', icon: 'settings', labelKey: 'settings.title', hasFloatingButton: false },
] as const;

/** `state.routes` must be in the order of TABS. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasFloatingButton } = TABS[state.index];
  useToastOffset(TAB_BAR_HEIGHT + (hasFloatingButton ? FLOATING_BUTTON_INSET : 0));

  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View collapsable={false} accessibilityRole={TAB_BAR_ROLE} style={styles.row}>
        {TABS.map(({ name, icon, labelKey }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'mutedText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.label}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.surface },
  row: { ...CONTENT_COLUMN, height: TAB_BAR_HEIGHT, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  selectedIndicator: { backgroundColor: palette.accentTint },
  label: { fontWeight: '600' },
}));
