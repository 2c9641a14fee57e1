import { expect, type Page } from '@playwright/test';

import { MAX_LENGTH } from '@/constants/limits';

import { readVisibleActiveSpan } from '../support/active-span';
import { getButton, getWord } from '../support/controls';
import { waitForStableLayout } from '../support/layout';
import { launchWithTexts } from '../support/library';
import { loadChapters } from '../support/novel';
import { test } from '../support/test';

const QUOTE = 'the lamplighter closed his ledger';
const ENDING = ` And then ${QUOTE} for the night.`;
const PROSE = loadChapters().slice(0, MAX_LENGTH.body - ENDING.length) + ENDING;
const BODIES = { text: PROSE, paragraph: PROSE.replace(/\n/g, ' ') };
const CLOCK_STEP_MS = 100;
const HOUR_MS = 3_600_000;

/** The mark is brief, so the page's clock advances only here, whatever the machine's speed. */
async function readMarkAfterClockStep(page: Page) {
  await page.clock.runFor(CLOCK_STEP_MS);
  return readVisibleActiveSpan(page);
}

for (const [name, body] of Object.entries(BODIES)) {
  test(`Show in passage lands on the span at the end of a 200,000-character ${name}`, async ({
    page,
  }) => {
    const readings = [{ id: 'ending', title: 'The ending', quotes: [QUOTE] }];
    await page.clock.install({ time: 0 });
    await launchWithTexts(
      page,
      [{ id: 'long', title: 'Long', body, readings }],
      '/readings/ending',
    );
    await expect(getButton(page, /Show in passage$/)).toBeVisible();
    await waitForStableLayout(page);
    await page.clock.pauseAt(HOUR_MS);

    await getButton(page, /Show in passage$/).tap();

    await expect.poll(() => readMarkAfterClockStep(page), { intervals: [0] }).toBe(QUOTE);
    await page.clock.resume();
    await expect.poll(() => readVisibleActiveSpan(page)).toBe('');
    await expect(getWord(page, 'lamplighter')).toBeInViewport();
  });
}
