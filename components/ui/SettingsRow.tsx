import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ColorName, SPACE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description?: string;
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  isBusy?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function SettingsRow({
  icon,
  iconColor,
  title,
  description,
  value,
  accessory,
  isBusy = false,
  disabled = false,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const chevron = onPress && <Icon name="chevron-forward" size={16} color="mutedText" />;
  const content = (
    <>
      <IconTile icon={icon} color={iconColor} />
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          {description !== undefined && (
            <AppText variant="detail" color="mutedText">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="mutedText">{value}</AppText>}
      </View>
      {isBusy ? <ActivityIndicator color={palette.accent} /> : (accessory ?? chevron)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  // The value wraps below the title when large text leaves no room beside it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    marginLeft: SPACE.md,
    marginRight: SPACE.sm,
  },
  titles: { maxWidth: '100%' },
});
