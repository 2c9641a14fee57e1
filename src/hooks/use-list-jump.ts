import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** A point in a list that does not depend on the heights of other items. */
export interface ListPosition {
  index: number;
  /** The distance from the item's top, as a fraction of its height. */
  fraction: number;
  /** Where the point appears: 0 (the default) at the viewport's top, 1 at its bottom. */
  viewportFraction?: number;
}

interface Jump {
  position: ListPosition;
  targetOffset?: number;
}

/** A jump is over once its target offset has not changed for this long. */
const SETTLE_DELAY_MS = 300;

function getTargetOffset<Item>(
  list: FlashListRef<Item>,
  position: ListPosition,
  bottomPadding: number,
) {
  const { index, fraction, viewportFraction = 0 } = position;
  const layout = list.getLayout(index);
  if (!layout) {
    return 0;
  }
  const viewportHeight = list.getWindowSize().height;
  const offset = layout.y + layout.height * fraction - viewportHeight * viewportFraction;
  const maxOffset = list.getChildContainerDimensions().height + bottomPadding - viewportHeight;
  return Math.max(list.getFirstItemOffset() + Math.min(offset, maxOffset), 0);
}

/**
 * Scrolls a FlashList to an exact position. The list only estimates the items it has not drawn, and
 * corrects them after it scrolls, so its own `scrollToIndex` can miss by many screens. A jump
 * therefore lasts until the layout settles: call `alignList` on every scroll and layout change.
 */
export function useListJump<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  bottomPadding: number,
  onAligned: () => void,
) {
  const jumpRef = useRef<Jump | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function endJump() {
    clearTimeout(timerRef.current);
    jumpRef.current = null;
    onAligned();
  }

  function alignList() {
    const list = listRef.current;
    const jump = jumpRef.current;
    if (!list || !jump) {
      return;
    }
    const targetOffset = Math.round(getTargetOffset(list, jump.position, bottomPadding));
    if (targetOffset !== jump.targetOffset) {
      jumpRef.current = { ...jump, targetOffset };
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(endJump, SETTLE_DELAY_MS);
    }
    if (Math.abs(targetOffset - list.getAbsoluteLastScrollOffset()) > 1) {
      list.scrollToOffset({ offset: targetOffset, animated: false });
    } else {
      onAligned();
    }
  }

  function jumpToPosition(position: ListPosition) {
    jumpRef.current = { position };
    alignList();
  }

  return { jumpToPosition, alignList, endJump };
}
