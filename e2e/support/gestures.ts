import { expect, type Locator, type Page } from '@playwright/test';

import { getBox, waitForStableLayout } from './layout';

const MOVE_STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

/** Returns the point at `fraction` of the element's width, halfway down it. */
export async function getPoint(locator: Locator, fraction = 0.5): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width * fraction, y: y + height / 2 };
}

/** Touches `from` and moves to `to`. The touch is held until the returned function is called. */
export async function startDrag(page: Page, from: Point, to: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const x = from.x + ((to.x - from.x) * step) / MOVE_STEP_COUNT;
    const y = from.y + ((to.y - from.y) * step) / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  // A touch that ends in motion starts a fling, which swallows the next tap.
  await waitForStableLayout(page);
  return async function endDrag() {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await waitForStableLayout(page);
  };
}

/** Drags along `locator`, between two fractions of its width. */
export async function dragAcross(locator: Locator, fromFraction: number, toFraction: number) {
  await expect(locator).toBeVisible();
  await waitForStableLayout(locator.page());
  const from = await getPoint(locator, fromFraction);
  const endDrag = await startDrag(locator.page(), from, await getPoint(locator, toFraction));
  await endDrag();
}

export async function swipeLeft(locator: Locator): Promise<void> {
  await dragAcross(locator, 0.9, 0.4);
}

/** Long-presses `handle` and drops it on `target`. The preview reorders only by mouse. */
export async function dragWithMouse(handle: Locator, target: Locator): Promise<void> {
  const page = handle.page();
  await handle.hover();
  await waitForStableLayout(page);
  const { x, y } = await getPoint(target);
  await page.mouse.down();
  // The long press has registered once the row is lifted above the others.
  await expect(page.locator('[style*="z-index: 999"]').filter({ has: handle })).toBeAttached();
  await page.mouse.move(x, y, { steps: MOVE_STEP_COUNT });
  await waitForStableLayout(page);
  await page.mouse.up();
}
