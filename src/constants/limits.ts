/** Field limits, in UTF-16 code units. */
export const MAX_LENGTH = {
  textTitle: 200,
  author: 120,
  body: 200_000,
  readingTitle: 120,
  hypothesis: 2_000,
  quote: 1_000,
  query: 200,
} as const;

export const CONFIDENCE = { min: 0, max: 100, initial: 50 } as const;

export const PASSAGE_FONT_SIZE = { min: 16, max: 26, initial: 19 } as const;

/** A text with more words than this is analyzed after its spinner has painted. */
export const DEFERRED_ANALYSIS_WORD_COUNT = 20_000;
