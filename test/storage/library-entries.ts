import { PASSAGE_FONT_SIZE } from '@/constants/limits';
import { countWords } from '@/lib/analysis/count-words';
import { createQuoteAnchor } from '@/lib/evidence/quote-anchor';
import { recheckEvidence } from '@/lib/evidence/recheck-evidence';
import { formatOpening } from '@/lib/format/format-opening';
import type { AppState, TextSummary } from '@/lib/records';
import { APP_STATE_KEY, getBodyKey, getReadingsKey, TEXTS_KEY } from '@/lib/storage/keys';
import { sortReadings } from '@/lib/storage/record-order';
import type {
  ReadingCollection,
  StoredReading,
  TextCollection,
} from '@/lib/storage/stored-records';

export interface ReadingSeed {
  id: string;
  title: string;
  hypothesis?: string;
  confidence?: number;
  /** A quote that is not in the body becomes a flagged line. */
  quotes?: readonly string[];
}

export interface TextSeed {
  id: string;
  title: string;
  author?: string;
  body: string;
  readings?: readonly ReadingSeed[];
}

const NEWEST_TIME = Date.UTC(2026, 0, 15);
const MINUTE_MS = 60_000;

/** A higher `index` is older, so records keep the order of their seeds. */
function createTimestamps(index: number) {
  const time = new Date(NEWEST_TIME - index * MINUTE_MS).toISOString();
  return { createdAt: time, updatedAt: time };
}

function createReading(text: TextSeed, seed: ReadingSeed, index: number): StoredReading {
  const { id, title, hypothesis = 'A hypothesis.', confidence = 50, quotes = [] } = seed;
  const lines = quotes.map((quote, order) => {
    const start = Math.max(text.body.indexOf(quote), 0);
    const anchor = createQuoteAnchor(text.body, start, start + quote.length);
    return {
      id: `${id}-line-${order}`,
      readingId: id,
      order,
      quote,
      anchor,
      paragraphIndex: null,
      found: false,
    };
  });
  const timestamps = createTimestamps(index);
  const evidence = recheckEvidence(text.body, lines);
  return {
    id,
    textId: text.id,
    title,
    hypothesis,
    confidence,
    evidence,
    ...timestamps,
    editedAt: timestamps.updatedAt,
  };
}

/** Returns the stored entries of a library that holds `seeds`, with onboarding done. */
export function createLibraryEntries(seeds: readonly TextSeed[]): Record<string, string> {
  const entries: Record<string, string> = {};

  const texts = seeds.map((seed, index): TextSummary => {
    const { id, title, author = '', body, readings = [] } = seed;
    const wordCount = countWords(body);
    const excerpt = formatOpening(body);
    const text = {
      id,
      title,
      author,
      wordCount,
      excerpt,
      bodyRevision: 1,
      ...createTimestamps(index),
    };
    const collection: ReadingCollection = {
      bodyRevision: 1,
      readings: sortReadings(
        readings.map((reading, readingIndex) => createReading(seed, reading, readingIndex)),
      ),
    };
    entries[getBodyKey(text)] = JSON.stringify(body);
    entries[getReadingsKey(id)] = JSON.stringify(collection);
    return text;
  });

  const collection: TextCollection = { generation: 0, texts };
  const appState: AppState = {
    schemaVersion: 1,
    onboardingDone: true,
    passageFontSize: PASSAGE_FONT_SIZE.initial,
    hasSelectedSpan: false,
  };
  return {
    ...entries,
    [TEXTS_KEY]: JSON.stringify(collection),
    [APP_STATE_KEY]: JSON.stringify(appState),
  };
}
