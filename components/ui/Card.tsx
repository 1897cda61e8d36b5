import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

type Props = {
  children: ReactNode;
  /** When set, a divider with this left inset separates the children. */
  dividerInset?: number;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, dividerInset, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && dividerInset !== undefined && (
            <Divider bold style={{ marginLeft: dividerInset }} />
          )}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
