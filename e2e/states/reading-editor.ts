import {
  fillFields,
  getAlert,
  getButton,
  getDialog,
  getHeading,
  getText,
  getWord,
  tapButtons,
  tapWords,
} from '../support/controls';
import type { ScreenState } from './screen-state';

export const READING_EDITOR_STATES: ScreenState[] = [
  {
    name: 'reading-editor-new',
    route: '/texts/ferry/new-reading',
    getMarker: (page) => getHeading(page, 'New Reading'),
  },
  {
    name: 'reading-editor-filled',
    route: '/readings/town/edit',
    getMarker: (page) => getHeading(page, 'Edit Reading'),
  },
  {
    name: 'reading-editor-field-errors',
    route: '/texts/ferry/new-reading',
    performSteps: (page) => tapButtons(page, 'Save'),
    getMarker: (page) => getAlert(page, 'Write your hypothesis'),
  },
  {
    name: 'reading-editor-quote-refused',
    route: '/texts/ferry/new-reading',
    async performSteps(page) {
      await fillFields(page, { 'Paste a quote': 'Call me Ishmael.' });
      await tapButtons(page, 'Add quote');
    },
    getMarker: (page) => getAlert(page, "This line isn't in the passage"),
  },
  {
    name: 'reading-editor-flagged-line',
    route: '/readings/clerk/edit',
    performSteps: (page) => getButton(page, 'Choose again').scrollIntoViewIfNeeded(),
    getMarker: (page) => getText(page, 'Not found in current text'),
  },
  {
    name: 'reading-editor-discard-dialog',
    route: '/readings/town',
    async performSteps(page) {
      await tapButtons(page, 'Edit');
      await fillFields(page, { 'Confidence percent': '70' });
      await tapButtons(page, 'Cancel');
    },
    getMarker: (page) => getDialog(page, 'Discard changes?'),
  },
  {
    name: 'reading-editor-save-error',
    scenario: 'failing-writes',
    route: '/readings/town/edit',
    async performSteps(page) {
      await fillFields(page, { 'Confidence percent': '70' });
      await tapButtons(page, 'Save');
    },
    getMarker: (page) => getAlert(page, "Couldn't save — storage is full or unavailable"),
  },
  {
    name: 'picker-nothing-selected',
    route: '/texts/ferry/new-reading',
    performSteps: (page) => tapButtons(page, 'Add evidence'),
    getMarker: (page) => getWord(page, 'convenience'),
  },
  {
    name: 'picker-span-selected',
    route: '/texts/ferry/new-reading',
    async performSteps(page) {
      await tapButtons(page, 'Add evidence');
      await tapWords(page, 'ran', 'convenience');
    },
    getMarker: (page) => getText(page, 'Paragraph 1 · 4 words'),
  },
  {
    name: 'picker-span-too-long',
    scenario: 'edge-cases',
    route: '/texts/one-sentence/new-reading',
    async performSteps(page) {
      await tapButtons(page, 'Add evidence');
      await tapWords(page, 'convenience');
      await tapButtons(page, 'Whole sentence');
    },
    getMarker: (page) => getAlert(page, 'the limit is 1,000'),
  },
  {
    name: 'picker-choose-again',
    route: '/readings/clerk',
    performSteps: (page) => tapButtons(page, 'Choose again'),
    getMarker: (page) => getText(page, 'Replacing'),
  },
];
