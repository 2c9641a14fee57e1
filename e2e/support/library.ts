import type { Page } from '@playwright/test';

import { createLibraryEntries, type TextSeed } from '../../test/storage/library-entries';
import { PRODUCTION_SERVER } from './servers';

/** Launches the production export at `route`, with `texts` in the storage behind AsyncStorage. */
export async function launchWithTexts(page: Page, texts: readonly TextSeed[], route = '/') {
  const entries = Object.entries(createLibraryEntries(texts));
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: PRODUCTION_SERVER.url, localStorage }],
  });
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
