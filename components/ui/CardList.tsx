import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { SPACE } from '@/constants/theme';

/** The bottom margin of each card. */
export const CARD_GAP = 10;

// FlashList's default keeps the first visible row in place, which hides a row added above it.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

type Props<Item> = FlashListProps<Item> & {
  /** The height that controls or the safe area cover at the bottom. */
  bottomInset: number;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
};

/** A screen's virtualized list. */
export function CardList<Item>({
  bottomInset,
  scrollResetKey,
  ...listProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottomInset + SPACE.sm }}
      {...listProps}
    />
  );
}
