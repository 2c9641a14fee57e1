import { MAX_LENGTH } from '@/constants/limits';

import type { ReadingSeed, TextSeed } from '../../test/storage/library-entries';
import { PROSE_BODY } from './prose';

const TEXT_COUNT = 1_000;
const READINGS_PER_TEXT = 3;
const LINES_PER_READING = 5;
const TIMELINE_PARAGRAPH_COUNT = 5_000;
const SHORT_BODY = PROSE_BODY.slice(0, 700);
const QUOTES = SHORT_BODY.split(/[,.]\s/).slice(0, 2 * LINES_PER_READING);

/** Returns numbered chapters of the sample story, `length` code units long. */
export function createLongBody(length: number): string {
  const chapterCount = Math.ceil(length / PROSE_BODY.length);
  const chapters = Array.from(
    { length: chapterCount },
    (_, index) => `Chapter ${index + 1}\n\n${PROSE_BODY}`,
  );
  return chapters.join('\n\n').slice(0, length);
}

function createReadings(textId: string, textIndex: number): ReadingSeed[] {
  return Array.from({ length: READINGS_PER_TEXT }, (_, index) => ({
    id: `${textId}-reading-${index}`,
    title: `Reading ${index + 1} of text ${textIndex + 1}`,
    confidence: (textIndex * 7 + index * 31) % 101,
    quotes: QUOTES.slice(index, index + LINES_PER_READING),
  }));
}

/** Returns 1,000 texts with 3,000 Readings. The first three are as long as a text can be. */
export function createLargeLibrary(): TextSeed[] {
  const longBody = createLongBody(MAX_LENGTH.body);
  const paragraphs = Array.from(
    { length: TIMELINE_PARAGRAPH_COUNT },
    (_, index) => `Tobias made crossing ${index + 1}.`,
  );
  const longTexts = [
    { id: 'longest', title: 'At the length limit', body: longBody },
    { id: 'one-paragraph', title: 'One paragraph', body: longBody.replace(/\n/g, ' ') },
    {
      id: 'many-paragraphs',
      title: '5,000 paragraphs',
      body: [SHORT_BODY, ...paragraphs].join('\n\n'),
    },
  ];

  return Array.from({ length: TEXT_COUNT }, (_, index) => {
    const text = longTexts[index] ?? {
      id: `text-${index}`,
      title: `Crossing ${index + 1}`,
      body: SHORT_BODY,
    };
    return {
      ...text,
      author: `Sample author ${(index % 40) + 1}`,
      readings: createReadings(text.id, index),
    };
  });
}
