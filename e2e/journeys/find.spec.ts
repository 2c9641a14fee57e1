import { expect, type Page } from '@playwright/test';

import { readVisibleActiveSpan } from '../support/active-span';
import { getText, getWord, tapButtons } from '../support/controls';
import { findInPassage } from '../support/flows';
import { waitForStableLayout } from '../support/layout';
import { launchWithTexts } from '../support/library';
import { loadChapters } from '../support/novel';
import { test } from '../support/test';

// Each match has its own spelling, which identifies it on screen.
const SPELLINGS = ['zephyrine', 'Zephyrine', 'zéphyrine'];
const CHAPTERS = loadChapters(3);
const BODY = SPELLINGS.map((spelling) => `${CHAPTERS.trimEnd()} The ${spelling} ended.`).join(
  '\n\n',
);

async function expectMatchInView(page: Page, matchIndex: number) {
  await expect(getText(page, `${matchIndex + 1} of ${SPELLINGS.length}`)).toBeVisible();
  await expect
    .poll(() => waitForStableLayout(page).then(() => readVisibleActiveSpan(page)))
    .toBe(SPELLINGS[matchIndex]);
}

test.beforeEach(async ({ page }) => {
  await launchWithTexts(page, [{ id: 'long', title: 'Long', body: BODY }], '/texts/long');
  await expect(getWord(page, 'spleen')).toBeVisible();
  await findInPassage(page, 'zephyrine');
  await expectMatchInView(page, 0);
});

test('Next match brings each match into view', async ({ page }) => {
  await tapButtons(page, 'Next match');
  await expectMatchInView(page, 1);

  await tapButtons(page, 'Next match');
  await expectMatchInView(page, 2);
});

test('Previous match wraps around to the last match and brings it into view', async ({ page }) => {
  await tapButtons(page, 'Previous match');

  await expectMatchInView(page, 2);
});
