import { expect } from '@playwright/test';

import { SAMPLE_TEXTS } from '../../dev/samples/sample-library';
import {
  getButton,
  getDialog,
  getField,
  getProgressLine,
  getText,
  tapButtons,
} from '../support/controls';
import { dragAcross, dragWithMouse, getPoint, startDrag, swipeLeft } from '../support/gestures';
import { waitForStableLayout } from '../support/layout';
import { launchWithTexts, relaunchApp } from '../support/library';
import { test } from '../support/test';

test('dragging the progress line names the paragraph and scrolls to it', async ({ page }) => {
  // The paragraphs have one length, so three quarters of the way is the middle of paragraph 752.
  const body = 'The ferry crossed the river once more.\n\n'.repeat(1_002);
  await launchWithTexts(page, [{ id: 'long', title: 'Long', body }], '/texts/long');
  const line = getProgressLine(page);
  await expect(line).toBeVisible();
  await waitForStableLayout(page);

  const endDrag = await startDrag(page, await getPoint(line, 0.05), await getPoint(line, 0.75));
  await expect(getText(page, 'Paragraph 752 of 1,002')).toBeVisible();
  await endDrag();

  await expect(page.getByLabel('Paragraph 752', { exact: true })).toBeInViewport();
  await expect(getText(page, /^Paragraph \d+ of/)).toBeHidden();
});

test('swiping a text and confirming deletes it permanently', async ({ page }) => {
  await launchWithTexts(page, SAMPLE_TEXTS);

  await swipeLeft(getButton(page, /^Late Orchard/));
  await tapButtons(page, 'Delete Late Orchard');
  await tapButtons(getDialog(page, 'Delete text?'), 'Delete');

  await expect(getButton(page, /Late Orchard/)).toHaveCount(0);
  await relaunchApp(page);
  await expect(getText(page, '3 texts')).toBeVisible();
});

test('dragging an evidence line changes the saved order', async ({ page }) => {
  const readings = [{ id: 'order', title: 'Order', quotes: ['One.', 'Two.', 'Three.'] }];
  const text = { id: 'count', title: 'Count', body: 'One. Two. Three.', readings };
  await launchWithTexts(page, [text], '/readings/order');
  await tapButtons(page, 'Edit');

  await dragWithMouse(getButton(page, 'Reorder: One.'), getButton(page, 'Reorder: Three.'));
  await expect(getButton(page, /^Reorder:/).last()).toHaveAccessibleName('Reorder: One.');
  await tapButtons(page, 'Save');
  await expect(getButton(page, 'Edit')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /Show in passage$/)).toHaveText([/^Two/, /^Three/, /^One/]);
});

test('dragging the slider sets the confidence field', async ({ page }) => {
  await launchWithTexts(page, SAMPLE_TEXTS, '/texts/ferry/new-reading');
  await expect(getField(page, 'Confidence percent')).toHaveValue('50');

  await dragAcross(page.getByRole('slider', { name: 'Confidence' }), 0.5, 1);

  await expect(getField(page, 'Confidence percent')).toHaveValue('100');
});
