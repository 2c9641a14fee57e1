import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { FadedViewport } from './faded-viewport';

/** A point in a list that does not depend on the heights of other items. */
export interface ListPosition {
  index: number;
  /** The distance from the item's top, as a fraction of its height. */
  fraction: number;
  /** Where the point appears: 0 (the default) at the viewport's top, 1 at its bottom. */
  viewportFraction?: number;
}

export interface VirtualListHandle {
  scrollToPosition: (position: ListPosition) => void;
  scrollToTop: () => void;
}

/** Lets an owner that outlives a list restore its scroll position. */
export interface ListScrollProps {
  /** Called once, on mount. */
  getInitialPosition?: () => ListPosition | undefined;
  onPositionChange?: (position: ListPosition, event: NativeScrollEvent) => void;
}

interface VirtualListProps<Item> extends FlashListProps<Item>, ListScrollProps {
  ref?: Ref<VirtualListHandle>;
  /** Space after each item. */
  gap?: number;
  /** Space for a panel that is taller than the bottom bar. */
  extraClearance?: number;
  /** Turns off scroll anchoring, which would hide an item that moves to the top. */
  isReorderable?: boolean;
}

/** The app's scrolling list: virtualized, without a scrollbar, and clear of the bottom bar. */
export function VirtualList<Item>({
  ref,
  gap = 0,
  extraClearance = 0,
  isReorderable = false,
  getInitialPosition,
  onPositionChange,
  renderItem,
  ...rest
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { clearance } = useBarLayout();
  // The list stays hidden until it has reached this position, so that its top does not flash.
  const [pendingPosition, setPendingPosition] = useState(getInitialPosition);

  async function scrollToPosition({ index, fraction, viewportFraction = 0 }: ListPosition) {
    const list = listRef.current;
    // FlashList aligns `viewPosition` of the item with the same fraction of the viewport.
    await list?.scrollToIndex({
      index,
      viewPosition: fraction,
      viewOffset: list.getWindowSize().height * (fraction - viewportFraction),
    });
  }

  useImperativeHandle(ref, () => ({
    scrollToPosition,
    scrollToTop: () => listRef.current?.scrollToTop(),
  }));

  async function restorePosition() {
    if (pendingPosition) {
      await scrollToPosition(pendingPosition);
      setPendingPosition(undefined);
    }
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setPendingPosition(undefined);
    const list = listRef.current;
    const index = list?.getFirstVisibleIndex() ?? 0;
    const layout = list?.getLayout(index);
    if (list && layout?.height) {
      const distance = nativeEvent.contentOffset.y - list.getFirstItemOffset() - layout.y;
      onPositionChange?.({ index, fraction: distance / layout.height }, nativeEvent);
    }
  }

  return (
    <FadedViewport>
      <View style={[styles.list, pendingPosition && styles.hidden]}>
        <FlashList
          ref={listRef}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: isReorderable }}
          contentContainerStyle={{
            paddingTop: space.md,
            paddingHorizontal: space.margin,
            paddingBottom: clearance + extraClearance,
          }}
          renderItem={(info) => <View style={{ paddingBottom: gap }}>{renderItem?.(info)}</View>}
          onScroll={handleScroll}
          onLoad={restorePosition}
          {...rest}
        />
      </View>
    </FadedViewport>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  hidden: { opacity: 0 },
});
