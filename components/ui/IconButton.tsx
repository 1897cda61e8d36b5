import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isTinted?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, isTinted, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.frame, isTinted && styles.tinted]}>
        <Icon name={icon} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
  },
  tinted: { backgroundColor: palette.accentTint },
}));
