import type { Page } from '@playwright/test';

import {
  getAlert,
  getButton,
  getDialog,
  getHeading,
  getText,
  getWord,
  tapButtons,
  tapTabs,
  tapWords,
} from '../support/controls';
import { findInPassage } from '../support/flows';
import type { ScreenState } from './screen-state';

function selectSpan(page: Page) {
  return tapWords(page, 'ran', 'convenience');
}

export const TEXT_DETAIL_STATES: ScreenState[] = [
  {
    name: 'passage-long-title',
    scenario: 'edge-cases',
    route: '/texts/long-title',
    getMarker: (page) => getWord(page, 'convenience'),
  },
  {
    name: 'passage-prose',
    scenario: 'no-readings',
    route: '/texts/ferry',
    getMarker: (page) => getText(page, 'Tap a word to start a quote'),
  },
  {
    name: 'passage-verse',
    route: '/texts/orchard',
    getMarker: (page) => getWord(page, 'wasps'),
  },
  {
    name: 'passage-highlights',
    route: '/texts/ferry',
    getMarker: (page) => page.getByLabel('Paragraph 1, quoted'),
  },
  {
    name: 'passage-highlight-tapped',
    route: '/texts/ferry',
    performSteps: (page) => tapWords(page, 'lift'),
    getMarker: (page) => getDialog(page, 'Cited in 2 Readings'),
  },
  {
    name: 'passage-selection',
    route: '/texts/ferry',
    performSteps: selectSpan,
    getMarker: (page) => getText(page, 'Paragraph 1 · 4 words'),
  },
  {
    name: 'passage-verse-selection',
    route: '/texts/orchard',
    performSteps: (page) => tapWords(page, 'indoors', 'season'),
    getMarker: (page) => getButton(page, 'Whole line'),
  },
  {
    name: 'passage-use-as-evidence',
    route: '/texts/ferry',
    async performSteps(page) {
      await selectSpan(page);
      await tapButtons(page, 'Use as evidence');
    },
    getMarker: (page) => getDialog(page, 'Add to a Reading'),
  },
  {
    name: 'passage-find-matches',
    route: '/texts/ferry',
    performSteps: (page) => findInPassage(page, 'basket'),
    getMarker: (page) => getText(page, '1 of 5'),
  },
  {
    name: 'passage-find-no-matches',
    route: '/texts/ferry',
    performSteps: (page) => findInPassage(page, 'whale'),
    getMarker: (page) => getText(page, 'No matches'),
  },
  {
    name: 'passage-type-size',
    route: '/texts/ferry',
    performSteps: (page) => tapButtons(page, 'Type size', 'Larger type', 'Larger type'),
    getMarker: (page) => getText(page, '21 pt'),
  },
  {
    name: 'text-more-menu',
    route: '/texts/ferry',
    performSteps: (page) => tapButtons(page, 'More'),
    getMarker: (page) => getButton(page, 'Delete text'),
  },
  {
    name: 'text-flagged-notice',
    route: '/texts/office',
    getMarker: (page) => getAlert(page, '1 evidence line not found'),
  },
  {
    name: 'text-flagged-lines',
    route: '/texts/office/flagged',
    getMarker: (page) => getButton(page, 'Choose again'),
  },
  {
    name: 'text-no-readings',
    route: '/texts/draft',
    performSteps: (page) => tapTabs(page, 'Readings'),
    getMarker: (page) => getHeading(page, 'No Readings yet'),
  },
  {
    name: 'text-readings',
    route: '/texts/ferry',
    performSteps: (page) => tapTabs(page, 'Readings'),
    getMarker: (page) => getButton(page, /^The town is the narrator/),
  },
  {
    name: 'text-analysis-spinner',
    scenario: 'edge-cases',
    route: '/texts/longest',
    async performSteps(page) {
      await getWord(page, 'convenience').first().waitFor();
      // The analysis waits for an animation frame, so without one the spinner stays.
      await page.evaluate(() => {
        window.requestAnimationFrame = () => 0;
      });
      await tapTabs(page, 'Insights');
    },
    getMarker: (page) => page.getByRole('progressbar', { name: 'Counting' }),
  },
  {
    name: 'text-unreadable',
    scenario: 'damaged',
    route: '/texts/ferry',
    getMarker: (page) => getHeading(page, 'This passage could not be opened'),
  },
  {
    name: 'text-unreadable-readings',
    scenario: 'damaged',
    route: '/texts/orchard',
    performSteps: (page) => tapTabs(page, 'Readings'),
    getMarker: (page) => getHeading(page, 'This text’s Readings could not be opened'),
  },
  {
    name: 'text-unknown-id',
    route: '/texts/unknown',
    getMarker: (page) => getHeading(page, 'This text isn’t here'),
  },
];
