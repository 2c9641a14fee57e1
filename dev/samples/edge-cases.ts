import { MAX_LENGTH } from '@/constants/limits';

import type { TextSeed } from '../../test/storage/library-entries';
import { createLongBody } from './large-library';
import { PROSE_BODY } from './prose';
import { VERSE_BODY } from './verse';

const WRAP_PATTERN = /(.{1,68})(?: |$)/gm;
const LONG_TITLE = 'A True and Faithful Account of the Crossing at Saltmarsh, '.repeat(4);

/** Texts that put the screens in their less common states. */
export const EDGE_CASE_TEXTS: readonly TextSeed[] = [
  {
    id: 'long-title',
    title: LONG_TITLE.slice(0, MAX_LENGTH.textTitle),
    author: 'A sample author line that is long enough to need a second line on a small phone',
    body: PROSE_BODY,
    readings: [
      {
        id: 'long-reading',
        title: LONG_TITLE.slice(0, MAX_LENGTH.readingTitle),
        hypothesis: PROSE_BODY.slice(0, 900),
        confidence: 100,
      },
      { id: 'no-evidence', title: 'A hunch', confidence: 0 },
    ],
  },
  {
    id: 'wrapped',
    title: 'Pasted from a PDF',
    body: PROSE_BODY.replace(/\n\n/g, '\n').replace(WRAP_PATTERN, '$1\n').replace(/\n\n/g, '\n'),
  },
  {
    id: 'unspaced-verse',
    title: 'Verse without blank lines',
    body: VERSE_BODY.replace(/\n\n/g, '\n'),
  },
  {
    id: 'no-counts',
    title: 'Nothing to count',
    body: 'it was a dark day and we sat in. we ate, we read, we went to bed.',
  },
  { id: 'one-name', title: 'One name', body: 'Anna walked. Later Anna smiled. The sky grew dark.' },
  {
    id: 'one-sentence',
    title: 'One long sentence',
    body: PROSE_BODY.replace(/[.?*]/g, '').replace(/\s+/g, ' '),
  },
  { id: 'longest', title: 'At the length limit', body: createLongBody(MAX_LENGTH.body) },
];
