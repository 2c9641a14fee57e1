import { readdirSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { PROSE_BODY } from '../../dev/samples/prose';
import {
  fillFields,
  getButton,
  getDialog,
  getHeading,
  getText,
  tapButtons,
  tapTabs,
  tapWords,
} from '../support/controls';
import {
  addText,
  clearData,
  completeOnboarding,
  fillReading,
  findInPassage,
  pasteQuote,
  pickEvidence,
} from '../support/flows';
import { swipeLeft } from '../support/gestures';
import { PRODUCTION_DIRECTORY, PRODUCTION_SERVER } from '../support/servers';
import { test } from '../support/test';

const QUOTE = 'Miss Lorne sat down.';

function listBundledUrls(): string[] {
  const filePaths = readdirSync(PRODUCTION_DIRECTORY, { recursive: true, encoding: 'utf8' });
  return ['/', ...filePaths].map((filePath) => new URL(filePath, PRODUCTION_SERVER.url).href);
}

async function readPassage(page: Page) {
  await addText(page, 'The Ferry', 'Sample story', PROSE_BODY);
  await findInPassage(page, 'basket');
  await tapButtons(page, 'Next match', 'Previous match', 'Done');
  await tapButtons(page, 'Type size', 'Larger type', 'Done');
}

async function writeReadings(page: Page) {
  await tapWords(page, 'crossed', 'eight');
  await tapButtons(page, 'Use as evidence');
  await tapButtons(getDialog(page, 'Add to a Reading'), 'New Reading');
  await fillReading(page, 'A grief', 'The crossing is a visit.', 70);
  await pickEvidence(page, 'inherited', 'habit');
  await pasteQuote(page, QUOTE);
  await tapButtons(page, 'Save');

  await tapTabs(page, 'Readings');
  await tapButtons(page, 'A grief, 70% confidence, 3 evidence lines', 'Duplicate as new Reading');
  await fillReading(page, 'A habit', 'The crossing is only a habit.', 20);
  await tapButtons(page, 'Save', 'Compare');
  await expect(getText(page, 'Evidence in passage order · 3 shared')).toBeVisible();
  await tapButtons(page, 'Back', 'Delete');
  await tapButtons(getDialog(page, 'Delete Reading?'), 'Delete');
}

async function browseAnalysis(page: Page) {
  await tapTabs(page, 'Insights');
  await tapButtons(page, /^Tensions/, 'Back', /^Silences/, 'Back', /^Echoes/, 'basket ×5');
  await getButton(page, 'Show in passage').first().tap();
  await tapButtons(page, 'Back', 'Back', 'Back');
  await tapTabs(page, 'Threads');
  await tapButtons(page, /^Tobias shares/, 'Back');
  await tapTabs(page, 'Event Timeline');
  await tapButtons(page, /^Paragraph 1:/);
  await expect(getButton(page, 'Use as evidence')).toBeVisible();
}

async function repairEvidence(page: Page) {
  await tapButtons(page, 'Edit');
  await fillFields(page, { 'Passage text': PROSE_BODY.replace(QUOTE, 'She agreed.') });
  await tapButtons(page, 'Save', 'Review', 'Choose again');
  await tapWords(page, 'agreed');
  await tapButtons(page, 'Replace line');
  await expect(getHeading(page, 'Every line is in the text')).toBeVisible();
  await tapButtons(page, 'Back', 'Back');
}

async function manageLibrary(page: Page) {
  await addText(page, 'Draft 3', '', 'It was a dark night.');
  await tapButtons(page, 'Back');
  await fillFields(page, { Search: 'draft' });
  await swipeLeft(getButton(page, /^Draft 3/));
  await tapButtons(page, 'Delete Draft 3', 'Delete', 'Clear');
  await tapTabs(page, 'Readings');
  await expect(getButton(page, /^A habit, The Ferry/)).toBeVisible();

  await tapTabs(page, 'Settings');
  await clearData(page, 'Clear all Readings');
  await clearData(page, 'Clear library');
  await tapButtons(page, 'Replay onboarding');
  await completeOnboarding(page);
  await expect(getHeading(page, 'Add your first passage')).toBeVisible();
}

test('every flow works offline and requests nothing but bundled files', async ({
  page,
  context,
}) => {
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  // The preview loads its bundled files over HTTP. Nothing else is reachable, as in airplane mode.
  const bundledUrls = listBundledUrls();
  await context.route(
    ({ href }) => !bundledUrls.includes(href),
    (route) => route.abort('internetdisconnected'),
  );

  await page.goto('/');
  for (const runFlow of [
    completeOnboarding,
    readPassage,
    writeReadings,
    browseAnalysis,
    repairEvidence,
    manageLibrary,
  ]) {
    await test.step(runFlow.name, () => runFlow(page));
  }

  expect(requestedUrls).toContain(`${PRODUCTION_SERVER.url}/`);
  expect(requestedUrls.filter((url) => !bundledUrls.includes(url))).toEqual([]);
});
