import type { Page } from '@playwright/test';

import {
  fillFields,
  getButton,
  getDialog,
  getHeading,
  getText,
  tapButtons,
} from '../support/controls';
import { swipeLeft } from '../support/gestures';
import type { ScreenState } from './screen-state';

function swipeFirstRow(page: Page) {
  return swipeLeft(getButton(page, /^The Saltmarsh Ferry/));
}

export const LIBRARY_STATES: ScreenState[] = [
  {
    name: 'library-empty',
    scenario: 'empty',
    route: '/',
    getMarker: (page) => getHeading(page, 'Add your first passage'),
  },
  {
    name: 'library-filled',
    route: '/',
    getMarker: (page) => getButton(page, /^The Saltmarsh Ferry/),
  },
  {
    name: 'library-searching',
    route: '/',
    performSteps: (page) => fillFields(page, { Search: 'orch' }),
    getMarker: (page) => getText(page, 'Orch'),
  },
  {
    name: 'library-no-results',
    route: '/',
    performSteps: (page) => fillFields(page, { Search: 'whale' }),
    getMarker: (page) => getHeading(page, "No texts match 'whale'"),
  },
  {
    name: 'library-row-swiped',
    route: '/',
    performSteps: swipeFirstRow,
    getMarker: (page) => getButton(page, 'Delete The Saltmarsh Ferry'),
  },
  {
    name: 'library-delete-dialog',
    route: '/',
    async performSteps(page) {
      await swipeFirstRow(page);
      await tapButtons(page, 'Delete The Saltmarsh Ferry');
    },
    getMarker: (page) => getDialog(page, 'Delete text?'),
  },
  {
    name: 'library-unfinished-draft',
    scenario: 'draft',
    route: '/',
    getMarker: (page) => getButton(page, 'Unfinished text: The Night Train'),
  },
  {
    name: 'library-long-title',
    scenario: 'edge-cases',
    route: '/',
    getMarker: (page) => getButton(page, /^A True and Faithful Account/),
  },
  {
    name: 'library-no-author',
    route: '/',
    performSteps: (page) => getButton(page, /^Draft 3/).evaluate((card) => card.scrollIntoView()),
    getMarker: (page) => getButton(page, 'Draft 3, 8 words, 0 Readings'),
  },
];
