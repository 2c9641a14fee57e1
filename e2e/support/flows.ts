import { expect, type Page } from '@playwright/test';

import { fillFields, getDialog, getHeading, tapButtons, tapWords } from './controls';

export async function completeOnboarding(page: Page): Promise<void> {
  await tapButtons(page, 'Next', 'Next', 'Start');
}

/** Adds a text from the Library, and ends on its detail screen. */
export async function addText(page: Page, title: string, author: string, body: string) {
  await tapButtons(page, 'Add text');
  await fillFields(page, { Title: title, Author: author, 'Passage text': body });
  await tapButtons(page, 'Save');
  await expect(getHeading(page, title)).toBeVisible();
}

export async function fillReading(
  page: Page,
  title: string,
  hypothesis: string,
  confidence: number,
) {
  await fillFields(page, {
    Title: title,
    Hypothesis: hypothesis,
    'Confidence percent': String(confidence),
  });
}

/** Adds the span from `firstWord` to `lastWord` through the Reading Editor's picker. */
export async function pickEvidence(page: Page, firstWord: string, lastWord: string) {
  await tapButtons(page, 'Add evidence');
  await tapWords(page, firstWord, lastWord);
  await tapButtons(page, 'Add evidence');
}

export async function pasteQuote(page: Page, quote: string): Promise<void> {
  await fillFields(page, { 'Paste a quote': quote });
  await tapButtons(page, 'Add quote');
}

export async function findInPassage(page: Page, query: string): Promise<void> {
  await tapButtons(page, 'Find');
  await fillFields(page, { 'Find in passage': query });
}

/** Opens the Settings dialog of `action`, and types its confirmation word. */
export async function typeClearConfirmation(page: Page, action: string): Promise<void> {
  await tapButtons(page, action);
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
}

export async function clearData(page: Page, action: string): Promise<void> {
  await typeClearConfirmation(page, action);
  await tapButtons(getDialog(page, `${action}?`), /^Clear /);
}
