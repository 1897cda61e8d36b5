import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { CARD_GAP } from '@/components/ui/CardList';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName, MAX_CHROME_FONT_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

type SwipeAction = { label: string; icon: IconName; color: ColorName; onSwipe: () => void };

type Props = {
  leadingAction: SwipeAction;
  trailingAction: SwipeAction;
  /** `isSwiping` holds from the start of a drag until the row has closed. */
  children: (isSwiping: boolean) => ReactNode;
};

/** A swipe runs its action and the row closes again, so a recycled row holds no state. */
export function SwipeableRow({ leadingAction, trailingAction, children }: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function runAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction).onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={6}
      renderLeftActions={() => <ActionTile {...leadingAction} />}
      renderRightActions={() => <ActionTile {...trailingAction} />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={runAction}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

function ActionTile({ label, icon, color }: SwipeAction): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: palette[color] }]}>
      <Icon name={icon} color="onAccent" />
      <AppText variant="smallLabel" color="onAccent" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

// The horizontal margins leave a gap between the card and a revealed tile.
const styles = StyleSheet.create({
  container: { marginBottom: CARD_GAP, marginHorizontal: -SPACE.xs, overflow: 'visible' },
  content: { marginHorizontal: SPACE.xs },
  tile: {
    width: 92,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
});
