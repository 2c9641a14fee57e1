import { ANALYSIS_STATES } from './analysis';
import { LAUNCH_STATES } from './launch';
import { LIBRARY_STATES } from './library';
import { READING_EDITOR_STATES } from './reading-editor';
import { READING_STATES } from './readings';
import { SETTINGS_STATES } from './settings';
import { TEXT_DETAIL_STATES } from './text-detail';
import { TEXT_EDITOR_STATES } from './text-editor';

/** Every designed state of every screen. Each gets two screenshots and an axe run. */
export const ALL_STATES = [
  ...LAUNCH_STATES,
  ...LIBRARY_STATES,
  ...TEXT_EDITOR_STATES,
  ...TEXT_DETAIL_STATES,
  ...READING_EDITOR_STATES,
  ...READING_STATES,
  ...ANALYSIS_STATES,
  ...SETTINGS_STATES,
];
