import { expect, type Page } from '@playwright/test';

import { analyzeText } from '@/lib/analysis/analyze-text';
import { countWords } from '@/lib/analysis/count-words';
import { formatNumber } from '@/lib/format/format-count';

import { getButton, getHeading, getText, getWord, tapButtons, tapTabs } from '../support/controls';
import {
  addText,
  completeOnboarding,
  fillReading,
  pasteQuote,
  pickEvidence,
} from '../support/flows';
import { relaunchApp } from '../support/library';
import { loadChapters } from '../support/novel';
import { scrollDown } from '../support/scrolling';
import { test } from '../support/test';

const BODY = loadChapters(3);
const LAST_SENTENCE = 'I turned in, and never slept better in my life.';

async function expectInsightCounts(page: Page) {
  const { tensions, echoes, silences } = analyzeText(BODY);
  await tapTabs(page, 'Insights');
  for (const [title, items] of Object.entries({
    Tensions: tensions,
    Echoes: echoes,
    Silences: silences,
  })) {
    await expect(
      getButton(page, new RegExp(`^${title}, ${formatNumber(items.length)},`)),
    ).toBeVisible();
  }
}

test('three chapters, two Readings and the counts are all there after a relaunch', async ({
  page,
}) => {
  await test.step('paste three chapters', async () => {
    await page.goto('/');
    await completeOnboarding(page);
    await expect(getHeading(page, 'Add your first passage')).toBeVisible();
    await addText(page, 'Moby-Dick', 'Herman Melville', BODY);
  });

  await test.step('write a Reading with picked evidence', async () => {
    await tapButtons(page, 'New Reading');
    await fillReading(page, 'The sea is a cure', 'Ishmael sails to treat his despair.', 60);
    await pickEvidence(page, 'driving', 'spleen');
    await tapButtons(page, 'Save');
  });

  await test.step('write a Reading with a pasted quote', async () => {
    await tapButtons(page, 'New Reading');
    await fillReading(page, 'Fear turns to trust', 'The inn is the first conversion.', 85);
    await pasteQuote(page, LAST_SENTENCE);
    await tapButtons(page, 'Save');
  });

  await test.step('read to the end', async () => {
    // Rows are measured as they mount, so the end moves until it is reached.
    await expect(async () => {
      await scrollDown(page, BODY.length);
      await expect(getWord(page, 'insured')).toBeInViewport({ timeout: 1 });
    }).toPass();
  });

  await test.step('see the counts', () => expectInsightCounts(page));

  await test.step('find everything after a relaunch', async () => {
    await relaunchApp(page);
    await tapButtons(
      page,
      `Moby-Dick, Herman Melville, ${formatNumber(countWords(BODY))} words, 2 Readings`,
    );
    await expectInsightCounts(page);

    await tapTabs(page, 'Readings');
    await tapButtons(page, 'The sea is a cure, 60% confidence, 1 evidence line');
    await expect(getText(page, 'Ishmael sails to treat his despair.')).toBeVisible();
    await expect(
      getButton(page, 'driving off the spleen, Paragraph 1, Show in passage'),
    ).toBeVisible();

    await tapButtons(page, 'Back', 'Fear turns to trust, 85% confidence, 1 evidence line');
    await expect(getText(page, LAST_SENTENCE)).toBeVisible();
  });
});
