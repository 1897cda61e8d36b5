import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { label: string; isSelected: boolean; onPress: () => void };

/** One option of a single-choice row. */
export function Chip({ label, isSelected, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="smallLabel" color={isSelected ? 'accent' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
