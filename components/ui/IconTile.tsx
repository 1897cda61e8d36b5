import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, RADIUS } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

import { Icon, type IconName } from './Icon';

export const ICON_TILE_SIZE = 36;

type Props = { icon: IconName; color?: ColorName };

export function IconTile({ icon, color = 'accent' }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(palette[color], 0.13) }]}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
