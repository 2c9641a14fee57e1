import type { Locator, Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 10;

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return box;
}

/** Resolves once nothing has rendered, scrolled or animated for `STABLE_FRAME_COUNT` frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let stableFrameCount = 0;
    const resetCount = () => (stableFrameCount = 0);
    const observer = new MutationObserver(resetCount);
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    document.addEventListener('scroll', resetCount, true);

    while (stableFrameCount++ < requiredFrameCount) {
      // An observer's first callback follows the next frame, even with animation frames suspended.
      await new Promise<void>((resolve) => {
        const frameObserver = new ResizeObserver(() => {
          frameObserver.disconnect();
          setTimeout(resolve);
        });
        frameObserver.observe(document.documentElement);
      });
      if (document.getAnimations().some((animation) => animation instanceof CSSTransition)) {
        resetCount();
      }
    }
    observer.disconnect();
    document.removeEventListener('scroll', resetCount, true);
  }, STABLE_FRAME_COUNT);
}
