import { expect, type Locator } from '@playwright/test';

import { fillFields, getButton, getHeading, tapButtons, tapTabs } from '../support/controls';
import { waitForStableLayout } from '../support/layout';
import { launchWithTexts } from '../support/library';
import { getPassageRows, scrollToAnchor } from '../support/scrolling';
import { test } from '../support/test';

const ITEM_COUNT = 500;
const MAX_MOUNTED_COUNT = 50;
const TEXT = {
  id: 'log',
  title: 'Log',
  body: 'The ferry crossed the river once more.\n\n'.repeat(ITEM_COUNT),
  readings: Array.from({ length: ITEM_COUNT }, (_, index) => ({
    id: `reading-${index}`,
    title: `Reading ${index + 1}`,
  })),
};

async function expectFewMounted(items: Locator) {
  await expect(items.first()).toBeAttached();
  await waitForStableLayout(items.page());
  expect(await items.count()).toBeLessThanOrEqual(MAX_MOUNTED_COUNT);
}

test('a list on a hidden tab mounts a bounded number of rows', async ({ page }) => {
  await launchWithTexts(page, [TEXT], '/readings');
  await scrollToAnchor(getButton(page, /^Reading \d+,/), 2_000);

  await tapTabs(page, 'Library');

  await expect(getHeading(page, 'Library')).toBeVisible();
  await expectFewMounted(page.getByRole('button', { name: /^Reading \d+,/, includeHidden: true }));
});

test('a passage that changes behind its editor mounts a bounded number of rows', async ({
  page,
}) => {
  await launchWithTexts(page, [TEXT], '/texts/log');
  await tapButtons(page, 'Edit');
  await fillFields(page, { 'Passage text': `${TEXT.body}It sank.` });

  await tapButtons(page, 'Save');

  await expectFewMounted(getPassageRows(page));
});
