import type { Page } from '@playwright/test';

import { createLibraryEntries, type TextSeed } from '../../test/storage/library-entries';

/** Launches the production export at `route`, with `texts` in the storage behind AsyncStorage. */
export async function launchWithTexts(page: Page, texts: readonly TextSeed[], route = '/') {
  await page.addInitScript((entries) => {
    // The script runs again at each relaunch, which must find what the app has stored since.
    if (localStorage.length === 0) {
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
    }
  }, createLibraryEntries(texts));
  await page.goto(route);
}

/** Starts a new process at the Library. Only what is stored survives. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.goto('/');
}

/** Resolves once a key that starts with `keyPrefix` holds a value that includes `content`. */
export async function waitForStoredValue(page: Page, keyPrefix: string, content = '') {
  await page.waitForFunction(
    (expected) =>
      Object.entries<string>(localStorage).some(
        ([key, value]) => key.startsWith(expected.keyPrefix) && value.includes(expected.content),
      ),
    { keyPrefix, content },
  );
}
