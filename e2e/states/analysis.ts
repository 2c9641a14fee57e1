import { getButton, getHeading, getText, tapButtons, tapTabs } from '../support/controls';
import type { ScreenState } from './screen-state';

export const ANALYSIS_STATES: ScreenState[] = [
  {
    name: 'insights-counts',
    route: '/texts/ferry',
    performSteps: (page) => tapTabs(page, 'Insights'),
    getMarker: (page) => getButton(page, /^Tensions, [1-9]/),
  },
  {
    name: 'insights-all-zero',
    scenario: 'edge-cases',
    route: '/texts/no-counts',
    performSteps: (page) => tapTabs(page, 'Insights'),
    getMarker: (page) => getButton(page, /^Tensions, 0,/),
  },
  {
    name: 'insights-wrapped-lines',
    scenario: 'edge-cases',
    route: '/texts/wrapped',
    performSteps: (page) => tapTabs(page, 'Insights'),
    getMarker: (page) => getText(page, /each line counts as a paragraph/),
  },
  {
    name: 'insights-tensions',
    route: '/texts/ferry/tensions',
    getMarker: (page) => getText(page, /sentences of more than 25 words$/),
  },
  {
    name: 'insights-echo-in-verse',
    route: '/texts/orchard/echo?index=0',
    getMarker: (page) => getHeading(page, / ×\d+$/),
  },
  {
    name: 'insights-echoes',
    route: '/texts/ferry/echoes',
    getMarker: (page) => getButton(page, 'basket ×5'),
  },
  {
    name: 'insights-silences',
    route: '/texts/ferry/silences',
    getMarker: (page) => getText(page, /paragraphs of fewer than 15 words$/),
  },
  {
    name: 'insights-empty-list',
    route: '/texts/draft/tensions',
    getMarker: (page) => getHeading(page, 'None found in this text'),
  },
  {
    name: 'insights-one-echo',
    route: '/texts/ferry/echoes',
    performSteps: (page) => tapButtons(page, 'basket ×5'),
    getMarker: (page) => getHeading(page, 'basket ×5'),
  },
  {
    name: 'threads-names',
    route: '/texts/ferry',
    performSteps: (page) => tapTabs(page, 'Threads'),
    getMarker: (page) => getButton(page, /^Tobias shares/),
  },
  {
    name: 'threads-one-name',
    scenario: 'edge-cases',
    route: '/texts/one-name',
    performSteps: (page) => tapTabs(page, 'Threads'),
    getMarker: (page) => getButton(page, 'Anna ×2'),
  },
  {
    name: 'threads-no-names',
    route: '/texts/draft',
    performSteps: (page) => tapTabs(page, 'Threads'),
    getMarker: (page) => getHeading(page, 'No capitalized names found.'),
  },
  {
    name: 'threads-name-sentences',
    route: '/texts/ferry',
    async performSteps(page) {
      await tapTabs(page, 'Threads');
      await tapButtons(page, /^Tobias shares/);
    },
    getMarker: (page) => getHeading(page, /^Tobias ×/),
  },
  {
    name: 'threads-timeline',
    route: '/texts/ferry',
    performSteps: (page) => tapTabs(page, 'Threads', 'Event Timeline'),
    getMarker: (page) => getButton(page, /^Paragraph 1:/),
  },
  {
    name: 'threads-node-open',
    route: '/texts/ferry',
    async performSteps(page) {
      await tapTabs(page, 'Threads', 'Event Timeline');
      await tapButtons(page, /^Paragraph 1:/);
    },
    getMarker: (page) => getButton(page, 'Show in passage'),
  },
];
