import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { size, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';
import { useListJump, type ListPosition } from '@/hooks/use-list-jump';

import { FadedViewport } from './faded-viewport';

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
  /** Stays at the top once the large title in the list's header has scrolled away. */
  compactTitle?: string;
}

/** The app's scrolling list: virtualized, without a scrollbar, and clear of the bottom bar. */
export function VirtualList<Item>({
  ref,
  gap = 0,
  extraClearance = 0,
  isReorderable = false,
  compactTitle,
  getInitialPosition,
  onPositionChange,
  renderItem,
  ...rest
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { clearance } = useBarLayout();
  // The list stays hidden until it has reached this position, so that its top does not flash.
  const [pendingPosition, setPendingPosition] = useState(getInitialPosition);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPastTitle, setIsPastTitle] = useState(false);

  const paddingBottom = clearance + extraClearance;
  const { jumpToPosition, alignList, endJump } = useListJump(listRef, paddingBottom, () =>
    setPendingPosition(undefined),
  );

  // A covered list may have been laid out again, as after a change of the type size.
  const isFocused = useIsFocused();
  const lastPositionRef = useRef<ListPosition>(undefined);
  const restorePosition = useEffectEvent(
    () => lastPositionRef.current && jumpToPosition(lastPositionRef.current),
  );
  useEffect(() => {
    if (isFocused) {
      restorePosition();
    }
  }, [isFocused]);

  useImperativeHandle(ref, () => ({
    scrollToPosition: jumpToPosition,
    scrollToTop: () => listRef.current?.scrollToTop(),
  }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsScrolled(nativeEvent.contentOffset.y > 0);
    setIsPastTitle(nativeEvent.contentOffset.y > size.titleCollapse);
    alignList();
    const list = listRef.current;
    const index = list?.getFirstVisibleIndex() ?? 0;
    const layout = list?.getLayout(index);
    if (list && layout?.height) {
      const distance = nativeEvent.contentOffset.y - list.getFirstItemOffset() - layout.y;
      const position = { index, fraction: distance / layout.height };
      lastPositionRef.current = position;
      onPositionChange?.(position, nativeEvent);
    }
  }

  return (
    <FadedViewport isScrolled={isScrolled} title={isPastTitle ? compactTitle : undefined}>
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
            paddingBottom,
          }}
          renderItem={(info) => <View style={{ paddingBottom: gap }}>{renderItem?.(info)}</View>}
          // A hidden list cannot measure its items, so it renders again when it is shown.
          extraData={isFocused}
          onScroll={handleScroll}
          onScrollBeginDrag={endJump}
          onContentSizeChange={alignList}
          onCommitLayoutEffect={alignList}
          onLoad={() => pendingPosition && jumpToPosition(pendingPosition)}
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
