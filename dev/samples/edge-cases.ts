import { MAX_LENGTH } from '@/constants/limits';

import type { TextSeed } from '../../test/storage/library-entries';
import { createLongBody } from './large-library';
import { PROSE_BODY } from './prose';
import { VERSE_BODY } from './verse';

const WRAP_PATTERN = /(.{1,68})(?: |$)/gm;
// Each title is exactly as long as its limit allows.
const LONG_TITLE =
  'A True and Faithful Account of the Crossing at Saltmarsh, Together with Some Remarks upon the Ferryman, the Schoolmistress and a Covered Basket, as They Were Told in the Town for Many Long Years Since';
const LONG_READING_TITLE =
  'Nobody asks about the basket because the whole town already knows, and its politeness is the only memorial that it keeps';

/** Texts that put the screens in their less common states. */
export const EDGE_CASE_TEXTS: readonly TextSeed[] = [
  {
    id: 'long-title',
    title: LONG_TITLE,
    author: 'A sample author line that is long enough to need a second line on a small phone',
    body: PROSE_BODY,
    readings: [
      {
        id: 'long-reading',
        title: LONG_READING_TITLE,
        hypothesis: PROSE_BODY.slice(0, 900),
        confidence: 100,
      },
      {
        id: 'no-evidence',
        title: 'A hunch',
        hypothesis: 'The heron may be the only honest witness.',
        confidence: 0,
      },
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
    body: PROSE_BODY.replace(/(?<!Mrs|Dr)[.?]/g, ';').replace(/[\s*]+/g, ' '),
  },
  { id: 'longest', title: 'At the length limit', body: createLongBody(MAX_LENGTH.body) },
];
