import { getAlert, getDialog, getText, tapButtons } from '../support/controls';
import { clearData, typeClearConfirmation } from '../support/flows';
import type { ScreenState } from './screen-state';

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings-filled',
    route: '/settings',
    getMarker: (page) => getText(page, '6 Readings. Your texts stay.'),
  },
  {
    name: 'settings-nothing-to-clear',
    scenario: 'empty',
    route: '/settings',
    getMarker: (page) => getText(page, 'No Readings to clear'),
  },
  {
    name: 'settings-clear-readings',
    route: '/settings',
    performSteps: (page) => tapButtons(page, 'Clear all Readings'),
    getMarker: (page) => getDialog(page, 'Clear all Readings?'),
  },
  {
    name: 'settings-clear-library',
    route: '/settings',
    performSteps: (page) => typeClearConfirmation(page, 'Clear library'),
    getMarker: (page) => getDialog(page, 'Clear library?'),
  },
  {
    name: 'settings-clear-failed',
    scenario: 'failing-writes',
    route: '/settings',
    performSteps: (page) => clearData(page, 'Clear library'),
    getMarker: (page) => getAlert(page, 'The delete did not finish'),
  },
];
