import type { Page } from '@playwright/test';

import { color } from '@/constants/theme';

import { getPassageSpans } from './controls';

/**
 * Returns the part of the active span (the mark, the selection or the current match) that the
 * reader can see: on screen, opaque, and not under a bar.
 */
export function readVisibleActiveSpan(page: Page): Promise<string> {
  return getPassageSpans(page).evaluateAll((spans, activeColor) => {
    // Assigning a color to a style converts it to the notation of computed styles.
    const { style } = document.createElement('span');
    style.color = activeColor;

    return spans
      .filter((span) => getComputedStyle(span).backgroundColor === style.color)
      .filter((span) => {
        const { x, y, width, height } = span.getClientRects()[0]!;
        const isOnTop = document.elementFromPoint(x + width / 2, y + height / 2) === span;
        return isOnTop && span.checkVisibility({ opacityProperty: true });
      })
      .map((span) => span.textContent)
      .join('');
  }, color.accent);
}
