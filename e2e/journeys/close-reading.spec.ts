import { expect } from '@playwright/test';

import { SAMPLE_TEXTS } from '../../dev/samples/sample-library';
import {
  getButton,
  getDialog,
  getHeading,
  getText,
  tapButtons,
  tapTabs,
  tapWords,
} from '../support/controls';
import { launchWithTexts } from '../support/library';
import { test } from '../support/test';

const SENTENCE = 'She had moved the basket from the bench to her knees.';

test('an echo leads to its sentence, the passage, a Reading and Compare', async ({ page }) => {
  await test.step('open an echo', async () => {
    await launchWithTexts(page, SAMPLE_TEXTS);
    await tapButtons(page, /^The Saltmarsh Ferry/);
    await tapTabs(page, 'Insights');
    await tapButtons(page, /^Echoes/, 'basket ×5');
    await expect(getHeading(page, 'basket ×5')).toBeVisible();
  });

  await test.step('show its sentence in the passage', async () => {
    const card = getText(page, SENTENCE).locator('..');
    await tapButtons(card, 'Show in passage');
    await expect(getText(page, 'knees.')).toBeInViewport();
  });

  await test.step('cite the sentence', async () => {
    await tapWords(page, 'bench');
    await tapButtons(page, 'Whole sentence', 'Use as evidence');
    await tapButtons(getDialog(page, 'Add to a Reading'), /^The basket is a grief/);
    await expect(getText(page, 'Added to “The basket is a grief”')).toBeVisible();
  });

  await test.step('follow the highlight to its Reading', async () => {
    await tapWords(page, 'bench');
    await tapButtons(getDialog(page, 'Cited in 1 Reading'), /^The basket is a grief/);
    await expect(getText(page, 'Evidence · 4')).toBeVisible();
  });

  await test.step('compare it with another Reading', async () => {
    await tapButtons(page, 'Compare');
    await page.getByRole('checkbox', { name: /^Rudeness as kindness/ }).tap();
    const line = getButton(page, `${SENTENCE}, Paragraph 12, Show in passage`).locator('..');
    await expect(line.getByRole('img')).toHaveAccessibleName('Reading A');
  });
});
