import type { TextSeed } from '../../test/storage/library-entries';
import { DRAMA_BODY } from './drama';
import { PROSE_BODY } from './prose';
import { VERSE_BODY } from './verse';

export const SAMPLE_TEXTS: readonly TextSeed[] = [
  {
    id: 'ferry',
    title: 'The Saltmarsh Ferry',
    author: 'Sample story',
    body: PROSE_BODY,
    readings: [
      {
        id: 'town',
        title: 'The town is the narrator',
        hypothesis:
          'The voice belongs to Saltmarsh, not to any one person. It knows everything except what is in the basket, and it is proud of never having asked.',
        confidence: 90,
        quotes: [
          'It was understood in Saltmarsh',
          'nobody on either bank had seen her lift the cloth',
          'Tobias made no answer.',
          'They say in Saltmarsh that the river rose that winter',
        ],
      },
      {
        id: 'grief',
        title: 'The basket is a grief',
        hypothesis:
          'Someone drowned on the old ferry. The crossing is a daily visit, and the jokes keep us from looking at it.',
        confidence: 60,
        quotes: [
          'lift the cloth, or had been so poor in spirit as to ask',
          'Tobias made no answer.',
          'Tobias steered round them as one steers round a subject.',
        ],
      },
      {
        id: 'rudeness',
        title: 'Rudeness as kindness',
        hypothesis: 'Miss Lorne’s question is the first attention anyone has paid.',
        confidence: 30,
        quotes: ['“Is it eggs?” said Miss Lorne.'],
      },
    ],
  },
  {
    id: 'orchard',
    title: 'Late Orchard',
    author: 'Sample poem',
    body: VERSE_BODY,
    readings: [
      {
        id: 'refrain',
        title: 'The refrain stops being about apples',
        hypothesis: 'By the third stanza, what does not fall is a word between mother and child.',
        confidence: 75,
        quotes: [
          'As people hold a thing they mean to say.',
          'I think it was the only word we knew,\nThat ladder',
        ],
      },
      {
        id: 'comfort',
        title: 'An elegy that consoles',
        hypothesis: 'The orchard takes the ladder in. Leaving it there was a way of keeping it.',
        confidence: 45,
        quotes: ['The orchard has grown through'],
      },
    ],
  },
  {
    id: 'office',
    title: 'Lost Property, scene 1',
    author: 'Sample play',
    body: DRAMA_BODY,
    readings: [
      {
        id: 'clerk',
        title: 'Odile has been waiting for him',
        hypothesis:
          'She answers each question before it is finished, as if the scene had been rehearsed.',
        confidence: 55,
        quotes: ['It was handed in.', 'We close at nine, and it is ten past.', 'Take an umbrella.'],
      },
    ],
  },
  { id: 'draft', title: 'Draft 3', body: 'It was a dark night, and nobody came.' },
];
