import { expect, type Locator, type Page } from '@playwright/test';

import { emulatePhone, type Phone } from '../support/browser';
import { waitForStableLayout } from '../support/layout';

export interface ScreenState {
  /** The name of the test and of its screenshot. */
  name: string;
  /** A scenario of dev/scenarios.ts. The default is `sample`. */
  scenario?: string;
  route: string;
  /** Leads from `route` to the state. */
  performSteps?: (page: Page) => Promise<unknown>;
  /** Returns an element that is on screen only once the state is reached. */
  getMarker: (page: Page) => Locator;
  /** Matches the errors that this state logs by design. */
  expectedError?: RegExp;
}

/** Opens `state` through the dev entry, and asserts that it was reached. */
export async function openState(page: Page, state: ScreenState, phone: Phone): Promise<void> {
  const { scenario = 'sample', route, performSteps, getMarker } = state;
  await emulatePhone(page, phone);
  await page.goto(`${route}${route.includes('?') ? '&' : '?'}scenario=${scenario}`);
  await performSteps?.(page);
  await expect(getMarker(page)).toBeVisible();
  await waitForStableLayout(page);
  await expect(getMarker(page)).toBeInViewport();
}
