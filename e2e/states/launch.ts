import { getButton, getHeading, tapButtons } from '../support/controls';
import type { ScreenState } from './screen-state';

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'loading-opening',
    scenario: 'stalled-open',
    route: '/',
    getMarker: (page) => page.getByRole('progressbar', { name: 'Opening your library' }),
  },
  {
    name: 'loading-open-error',
    scenario: 'failing-open',
    route: '/',
    getMarker: (page) => getHeading(page, 'Your library could not be opened'),
  },
  {
    name: 'onboarding-1',
    scenario: 'first-launch',
    route: '/',
    getMarker: (page) => getHeading(page, 'Add a text'),
  },
  {
    name: 'onboarding-2',
    scenario: 'first-launch',
    route: '/',
    performSteps: (page) => tapButtons(page, 'Next'),
    getMarker: (page) => getHeading(page, 'Build a Reading'),
  },
  {
    name: 'onboarding-3',
    scenario: 'first-launch',
    route: '/',
    performSteps: (page) => tapButtons(page, 'Next', 'Next'),
    getMarker: (page) => getButton(page, 'Start'),
  },
  {
    name: 'recovery',
    scenario: 'render-error',
    route: '/texts/blank',
    getMarker: (page) => getHeading(page, 'Something went wrong'),
    expectedError: /^TypeError/,
  },
];
