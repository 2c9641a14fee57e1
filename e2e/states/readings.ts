import { getButton, getDialog, getHeading, getText, tapButtons } from '../support/controls';
import type { ScreenState } from './screen-state';

export const READING_STATES: ScreenState[] = [
  {
    name: 'reading-evidence',
    route: '/readings/town',
    getMarker: (page) => getHeading(page, 'The town is the narrator'),
  },
  {
    name: 'reading-no-evidence',
    scenario: 'edge-cases',
    route: '/readings/no-evidence',
    getMarker: (page) => getText(page, /^No evidence yet/),
  },
  {
    name: 'reading-long-title',
    scenario: 'edge-cases',
    route: '/readings/long-reading',
    getMarker: (page) => getHeading(page, /^Nobody asks about the basket/),
  },
  {
    name: 'reading-flagged-line',
    route: '/readings/clerk',
    performSteps: (page) =>
      getButton(page, 'Choose again').evaluate((chip) => chip.scrollIntoView({ block: 'center' })),
    getMarker: (page) => getText(page, 'Not found in current text'),
  },
  {
    name: 'reading-delete-dialog',
    route: '/readings/town',
    performSteps: (page) => tapButtons(page, 'Delete'),
    getMarker: (page) => getDialog(page, 'Delete Reading?'),
  },
  {
    name: 'readings-tab-empty',
    scenario: 'empty',
    route: '/readings',
    getMarker: (page) => getHeading(page, 'No Readings yet — open a text to write one.'),
  },
  {
    name: 'readings-tab-filled',
    route: '/readings',
    getMarker: (page) => getButton(page, /^The town is the narrator/),
  },
  {
    name: 'readings-tab-unreadable',
    scenario: 'damaged',
    route: '/readings',
    getMarker: (page) => getButton(page, 'Retry'),
  },
  {
    name: 'compare-choosing',
    route: '/texts/ferry/compare?readingId=town',
    getMarker: (page) => getText(page, 'Choose a second Reading'),
  },
  {
    name: 'compare-shared',
    route: '/texts/ferry/compare?readingId=town',
    performSteps: (page) => page.getByRole('checkbox', { name: /^The basket is a grief/ }).tap(),
    getMarker: (page) => getText(page, / order · 2 shared$/),
  },
  {
    name: 'compare-none-shared',
    route: '/texts/orchard/compare',
    getMarker: (page) => getText(page, / order · none shared$/),
  },
];
