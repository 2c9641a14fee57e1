import { expect, type Locator, type Page } from '@playwright/test';

import {
  getButton,
  getField,
  getHeading,
  getProgressLine,
  getText,
  getWord,
  tapButtons,
  tapTabs,
  tapWords,
} from '../support/controls';
import { findInPassage } from '../support/flows';
import { getBox, waitForStableLayout } from '../support/layout';
import { launchWithTexts, relaunchApp, waitForStoredValue } from '../support/library';
import { loadChapters } from '../support/novel';
import { expectAnchorRestored, getPassageRows, scrollToAnchor } from '../support/scrolling';
import { test } from '../support/test';

const SCROLL_DISTANCE = 2_000;
/** The lines between the viewport's top and a word grow with the type, by up to this much. */
const REFLOW_TOLERANCE = 130;
const NOVEL = {
  id: 'novel',
  title: 'Moby-Dick',
  body: loadChapters(3),
  readings: Array.from({ length: 40 }, (_, index) => ({
    id: `reading-${index}`,
    title: `Reading ${index + 1}`,
  })),
};

const PANES: { tabs: string[]; getItems: (page: Page) => Locator }[] = [
  { tabs: ['Passage'], getItems: getPassageRows },
  { tabs: ['Readings'], getItems: (page) => getButton(page, /^Reading \d+,/) },
  { tabs: ['Threads', 'Character Web'], getItems: (page) => getButton(page, / ×\d+$/) },
  { tabs: ['Threads', 'Event Timeline'], getItems: (page) => getButton(page, /^Paragraph \d+:/) },
];

for (const { tabs, getItems } of PANES) {
  test(`${tabs.at(-1)} keeps its position while another segment is shown`, async ({ page }) => {
    await launchWithTexts(page, [NOVEL], '/texts/novel');
    await tapTabs(page, ...tabs);
    const anchor = await scrollToAnchor(getItems(page), SCROLL_DISTANCE);

    await tapTabs(page, 'Insights');
    await expect(getButton(page, /^Tensions/)).toBeVisible();
    await tapTabs(page, ...tabs);

    await expectAnchorRestored(getItems(page), anchor);
  });
}

test('Back from the passage returns to the same position in a list', async ({ page }) => {
  await launchWithTexts(page, [NOVEL], '/texts/novel/silences');
  const locations = getText(page, /^Paragraph \d+$/);
  const anchor = await scrollToAnchor(locations, SCROLL_DISTANCE);

  await tapButtons(getText(page, anchor.text).locator('../..'), 'Show in passage');
  await expect(getProgressLine(page)).toBeVisible();
  await tapButtons(page, 'Back');

  await expectAnchorRestored(locations, anchor);
});

test('a text reopens where the reader stopped after a relaunch', async ({ page }) => {
  await launchWithTexts(page, [NOVEL], '/texts/novel');
  const anchor = await scrollToAnchor(getPassageRows(page), SCROLL_DISTANCE);
  await tapButtons(page, 'Back');
  await expect(getHeading(page, 'Library')).toBeVisible();
  await waitForStoredValue(page, 'scrollPosition:novel');

  await relaunchApp(page);
  await tapButtons(page, /^Moby-Dick/);

  await expectAnchorRestored(getPassageRows(page), anchor);
});

test('the evidence picker reopens where it was left', async ({ page }) => {
  await launchWithTexts(page, [NOVEL], '/texts/novel/new-reading');
  await tapButtons(page, 'Add evidence');
  const anchor = await scrollToAnchor(getPassageRows(page), SCROLL_DISTANCE);

  await tapButtons(page, 'Cancel', 'Add evidence');

  await expectAnchorRestored(getPassageRows(page), anchor);
});

test('a covered passage keeps its position through a change of the type size', async ({ page }) => {
  const reading = { id: 'savage', title: 'Savage', quotes: ['a Hyperborean winter scene'] };
  await launchWithTexts(page, [{ ...NOVEL, readings: [reading] }], '/texts/novel');
  await findInPassage(page, 'Hyperborean');
  await tapButtons(page, 'Done');
  await tapWords(page, 'Hyperborean');
  await waitForStableLayout(page);
  const initialBox = await getBox(getWord(page, 'Hyperborean'));
  await tapButtons(page, /^Savage/, /Show in passage$/, 'Type size');
  await tapButtons(page, 'Larger type', 'Larger type', 'Larger type', 'Done');
  // Long enough for the covered list to give up its own jump.
  await page.waitForTimeout(1_000);

  await tapButtons(page, 'Back', 'Back');

  await waitForStableLayout(page);
  const box = await getBox(getWord(page, 'Hyperborean'));
  expect(Math.abs(box.y - initialBox.y)).toBeLessThan(REFLOW_TOLERANCE);
});

test('Go there scrolls the Text Editor to the reading position', async ({ page }) => {
  await launchWithTexts(page, [NOVEL], '/texts/novel');
  await scrollToAnchor(getPassageRows(page), SCROLL_DISTANCE);
  await tapButtons(page, 'Edit');

  await tapButtons(page, 'Go there');

  const field = getField(page, 'Passage text');
  await expect(field).toBeFocused();
  await expect
    .poll(() => field.evaluate(({ scrollTop }) => scrollTop))
    .toBeGreaterThan(SCROLL_DISTANCE / 3);
});
