import { hasClass, HYPHEN, WORD_CHARACTER } from '../text/character-classes';
import { isFullLine, readSourceLines, type SourceLine } from './source-lines';

/** A longer body is judged by its middle, clear of title pages and tables of contents. */
const SAMPLE_LENGTH = 12_000;
const WIDTH = { min: 40, max: 140 } as const;
/** The width is this percentile of the line lengths, so that a few long lines do not set it. */
const WIDTH_PERCENTILE = 0.9;
const MIN_FULL_LINE_SHARE = 0.6;
const MIN_MID_PHRASE_SHARE = 0.35;
const MIN_MID_PHRASE_COUNT = 2;

/** Prose wraps anywhere, while verse mostly breaks at punctuation or before a capital. */
function isMidPhraseBreak(body: string, line: SourceLine, next: SourceLine): boolean {
  return next.startsLowercase && hasClass(body, line.end - 1, WORD_CHARACTER | HYPHEN);
}

/** Returns the width in columns at which `lines` are wrapped, or null if they do not look wrapped. */
export function measureWrapWidth(body: string, lines: readonly SourceLine[]): number | null {
  // A line that ends a sentence may end its paragraph, so its length proves nothing.
  const breaks = lines
    .slice(1)
    .map((next, index) => ({ line: lines[index]!, next }))
    .filter(({ line, next }) => !line.endsSentence && !next.isAfterBlankLine);
  const lengths = Uint32Array.from(breaks, ({ line }) => line.columnCount).sort();
  const width = lengths[Math.floor(lengths.length * WIDTH_PERCENTILE)] ?? 0;
  if (width < WIDTH.min || width > WIDTH.max) return null;

  const fullBreaks = breaks.filter(({ line, next }) => isFullLine(line, next, width));
  const midPhraseCount = fullBreaks.filter(({ line, next }) =>
    isMidPhraseBreak(body, line, next),
  ).length;
  const isWrapped =
    fullBreaks.length >= breaks.length * MIN_FULL_LINE_SHARE &&
    midPhraseCount >= Math.max(fullBreaks.length * MIN_MID_PHRASE_SHARE, MIN_MID_PHRASE_COUNT);
  return isWrapped ? width : null;
}

/** Returns the wrap width of `body`, or null. Reads a sample of bounded length. */
export function detectWrapWidth(body: string): number | null {
  const start = Math.max(Math.floor((body.length - SAMPLE_LENGTH) / 2), 0);
  const sample = body.slice(start, start + SAMPLE_LENGTH);
  return measureWrapWidth(sample, readSourceLines(sample));
}

/** Returns whether most lines of `body` are near one length, and many break in mid-phrase. */
export function isHardWrapped(body: string): boolean {
  return detectWrapWidth(body) !== null;
}
