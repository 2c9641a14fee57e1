import { useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import { size } from '@/constants/theme';

import type { ListPosition } from './use-list-jump';

/** The header collapses past this offset, and expands again only at the top. */
const COLLAPSE_OFFSET = size.touchTarget;
/** With less to scroll, a collapse would leave no overflow and the header would spring back. */
const MIN_OVERFLOW = 4 * size.touchTarget;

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
