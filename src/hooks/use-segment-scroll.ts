import { useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import { size } from '@/constants/theme';

import type { ListPosition } from './use-list-jump';

/**
 * The header collapses past this offset, and expands again only at the top. It exceeds the height
 * that the header gives up, which Android takes out of a scroll in progress.
 */
const COLLAPSE_OFFSET = size.headerCollapse;
/** With less to scroll, a collapse would leave no overflow and the header would expand again. */
const MIN_OVERFLOW = 2 * COLLAPSE_OFFSET;

/** Remembers each pane's scroll position while it is unmounted, and whether it is scrolled. */
export function useSegmentScroll(pane: string) {
  const [positions] = useState(() => new Map<string, ListPosition>());
  const [scrolledPanes, setScrolledPanes] = useState<Record<string, boolean>>({});
  const isScrolled = scrolledPanes[pane] ?? false;

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const canCollapse = contentSize.height - layoutMeasurement.height > MIN_OVERFLOW;
    const isNowScrolled = isScrolled
      ? contentOffset.y > 0
      : canCollapse && contentOffset.y > COLLAPSE_OFFSET;
    if (isNowScrolled !== isScrolled) {
      setScrolledPanes({ ...scrolledPanes, [pane]: isNowScrolled });
    }
  }

  function onPositionChange(position: ListPosition, event: NativeScrollEvent) {
    if (event.contentOffset.y > 0) {
      positions.set(pane, position);
    } else {
      positions.delete(pane);
    }
    trackScroll(event);
  }

  return {
    isScrolled,
    trackScroll,
    scrollProps: { getInitialPosition: () => positions.get(pane), onPositionChange },
  };
}
