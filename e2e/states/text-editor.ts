import type { Page } from '@playwright/test';

import { PROSE_BODY } from '../../dev/samples/prose';
import {
  fillFields,
  getAlert,
  getButton,
  getDialog,
  getField,
  getText,
  tapButtons,
} from '../support/controls';
import { findInPassage } from '../support/flows';
import { waitForStableLayout } from '../support/layout';
import type { ScreenState } from './screen-state';

const OPENING = PROSE_BODY.split('\n\n')[0]!;

function fillText(page: Page) {
  return fillFields(page, {
    Title: 'The Saltmarsh Ferry',
    Author: 'Sample story',
    'Passage text': OPENING,
  });
}

export const TEXT_EDITOR_STATES: ScreenState[] = [
  {
    name: 'text-editor-new',
    route: '/texts/new',
    getMarker: (page) => getText(page, '0 words'),
  },
  {
    name: 'text-editor-filled',
    route: '/texts/new',
    performSteps: fillText,
    getMarker: (page) => getButton(page, 'Hide keyboard'),
  },
  {
    name: 'text-editor-missing-title',
    route: '/texts/new',
    performSteps: (page) => fillFields(page, { 'Passage text': OPENING }),
    getMarker: (page) => getText(page, 'Enter a title to save this text'),
  },
  {
    name: 'text-editor-field-errors',
    route: '/texts/new',
    async performSteps(page) {
      await fillFields(page, { Title: 'Draft 4', Author: 'A'.repeat(121) });
      await tapButtons(page, 'Save');
    },
    getMarker: (page) => getAlert(page, 'Enter the passage'),
  },
  {
    name: 'text-editor-limit-reached',
    scenario: 'edge-cases',
    route: '/texts/longest/edit',
    performSteps: (page) => getField(page, 'Passage text').press('a'),
    getMarker: (page) => getAlert(page, 'Text limit reached (200,000 characters)'),
  },
  {
    name: 'text-editor-reading-position',
    route: '/texts/ferry',
    async performSteps(page) {
      await findInPassage(page, 'nothing at all');
      await waitForStableLayout(page);
      await tapButtons(page, 'Done', 'Edit');
    },
    getMarker: (page) => getButton(page, 'Go there'),
  },
  {
    name: 'text-editor-wrapped-lines',
    scenario: 'edge-cases',
    route: '/texts/wrapped/edit',
    getMarker: (page) => getButton(page, 'Join lines'),
  },
  {
    name: 'text-editor-lines-joined',
    scenario: 'edge-cases',
    route: '/texts/wrapped/edit',
    performSteps: (page) => tapButtons(page, 'Join lines'),
    getMarker: (page) => getButton(page, 'Undo'),
  },
  {
    name: 'text-editor-discard-dialog',
    route: '/',
    async performSteps(page) {
      await tapButtons(page, 'Add text');
      await fillText(page);
      await tapButtons(page, 'Cancel');
    },
    getMarker: (page) => getDialog(page, 'Discard changes?'),
  },
  {
    name: 'text-editor-save-error',
    scenario: 'failing-writes',
    route: '/texts/new',
    async performSteps(page) {
      await fillText(page);
      await tapButtons(page, 'Save');
    },
    getMarker: (page) => getAlert(page, "Couldn't save — storage is full or unavailable"),
  },
  {
    name: 'text-editor-draft-restored',
    scenario: 'draft',
    route: '/',
    performSteps: (page) => tapButtons(page, /^Unfinished text/),
    getMarker: (page) => getText(page, 'Draft restored'),
  },
];
