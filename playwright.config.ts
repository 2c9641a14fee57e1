import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './e2e/support/browser';
import { DEV_ENTRY_SERVER, PRODUCTION_SERVER } from './e2e/support/servers';

// With Reduce Motion on, no state is captured halfway through a fade.
const stateOptions = { baseURL: DEV_ENTRY_SERVER.url, reducedMotion: 'reduce' } as const;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: [PRODUCTION_SERVER, DEV_ENTRY_SERVER],
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: { baseURL: PRODUCTION_SERVER.url } },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts', use: stateOptions },
    {
      name: 'screenshots',
      testMatch: 'screenshots.spec.ts',
      use: { ...stateOptions, deviceScaleFactor: 2 },
    },
  ],
});
