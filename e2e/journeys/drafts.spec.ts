import { expect } from '@playwright/test';

import { SAMPLE_TEXTS } from '../../dev/samples/sample-library';
import { fillFields, getButton, getField, getText, tapButtons } from '../support/controls';
import { fillReading, pasteQuote } from '../support/flows';
import { launchWithTexts, relaunchApp, waitForStoredValue } from '../support/library';
import { test } from '../support/test';

test('an unsaved text is offered and restored after a relaunch', async ({ page }) => {
  const body = 'Nobody got on at Harwick.';
  await launchWithTexts(page, [], '/texts/new');
  await fillFields(page, { Title: 'The Night Train', 'Passage text': body });
  await waitForStoredValue(page, 'textDraft:', body);

  await relaunchApp(page);
  await tapButtons(page, 'Unfinished text: The Night Train');

  await expect(getText(page, 'Draft restored')).toBeVisible();
  await expect(getField(page, 'Passage text')).toHaveValue(body);
});

test('an unsaved Reading is restored with its evidence after a reload', async ({ page }) => {
  const quote = 'The rope stopped.';
  await launchWithTexts(page, SAMPLE_TEXTS, '/texts/ferry/new-reading');
  await fillReading(page, 'The pause', 'The question stops the ferry.', 35);
  await pasteQuote(page, quote);
  await waitForStoredValue(page, 'readingDraft:', `"quote":"${quote}"`);

  await page.reload();

  await expect(getField(page, 'Hypothesis')).toHaveValue('The question stops the ferry.');
  await expect(getField(page, 'Confidence percent')).toHaveValue('35');
  await expect(getButton(page, `Remove: ${quote}`)).toBeVisible();
});
