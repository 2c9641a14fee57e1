import type { ReadingSeed, TextSeed } from '../storage/library-entries';

export const SAVE_ERROR = "Couldn't save — storage is full or unavailable";

export const HARBOUR_BODY = [
  'The lamp burned low. Nobody came to trim it.',
  '“Wait for morning,” said the keeper. Gulls circled overhead.',
  'By dawn every boat had gone.',
].join('\n\n');

export const WAITING_READING: ReadingSeed = {
  id: 'waiting',
  title: 'Waiting',
  hypothesis: 'The keeper expects no one.',
  confidence: 80,
  quotes: ['The lamp burned low.', 'Gulls circled overhead.'],
};

export const LEAVING_READING: ReadingSeed = {
  id: 'leaving',
  title: 'Leaving',
  hypothesis: 'The town is emptying.',
  confidence: 40,
  quotes: ['circled overhead.', 'every boat had gone.'],
};

/** Returns a library of one text, whose routes start with `/texts/harbour`. */
export function createLibrary(body: string, ...readings: ReadingSeed[]): TextSeed[] {
  return [{ id: 'harbour', title: 'The Harbour', author: 'Ada Marsh', body, readings }];
}

export function createHarbourLibrary(...readings: ReadingSeed[]): TextSeed[] {
  return createLibrary(HARBOUR_BODY, ...readings);
}

/** Returns a sentence of exactly `wordCount` words, which holds no echo or name. */
export function createSentence(wordCount: number, firstWord = 'So'): string {
  return `${firstWord}${' on'.repeat(wordCount - 1)}.`;
}

/** Returns `count` paragraphs: "Entry 1 ends.", "Entry 2 ends." and so on. */
export function createNumberedBody(count: number): string {
  return Array.from({ length: count }, (_, index) => `Entry ${index + 1} ends.`).join('\n\n');
}

export const READING_FIELDS = { Title: 'Vigil', Hypothesis: 'The lamp is a clock.' };
export const TEXT_FIELDS = {
  Title: 'Draft 3',
  Author: 'Ida Crane',
  'Passage text': 'It was a dark night.',
};

/** Each editor, with a route that opens it blank and a valid value for each of its fields. */
export const EDITORS = [
  { editor: 'Text Editor', href: '/texts/new', fields: TEXT_FIELDS },
  { editor: 'Reading Editor', href: '/texts/harbour/new-reading', fields: READING_FIELDS },
] as const;
