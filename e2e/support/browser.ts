import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
} as const;

export type Phone = (typeof PHONES)[keyof typeof PHONES];

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: PHONES.regular.viewport,
  hasTouch: true,
  isMobile: true,
};

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`PATH has no ${CHROMIUM_NAMES.join(' or ')}, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

/** Gives `page` the size and the safe-area insets of `phone`. */
export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
