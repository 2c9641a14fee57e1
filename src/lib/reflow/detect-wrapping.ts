import { hasClass, HYPHEN, WORD_CHARACTER } from '../text/character-classes';
import {
  getPercentile,
  isFullLine,
  isInnerLine,
  readSourceLines,
  type SourceLine,
} from './source-lines';

const SAMPLE_LENGTH = 5_000;
/** The middle first, clear of title pages. The ends find a paste into a text that is joined. */
const SAMPLE_POSITIONS = [0.5, 1, 0];
const WIDTH = { min: 40, max: 140 } as const;
/** The width is this percentile of the line lengths, so that a few long lines do not set it. */
const WIDTH_PERCENTILE = 0.9;
const MIN_FULL_LINE_FRACTION = 0.6;
const MIN_MID_PHRASE_FRACTION = 0.35;
const MIN_MID_PHRASE_COUNT = 2;

/** Prose wraps anywhere, while verse mostly breaks at punctuation or before a capital. */
function endsMidPhrase(body: string, line: SourceLine): boolean {
  return line.isBeforeLowercase && hasClass(body, line.end - 1, WORD_CHARACTER | HYPHEN);
}

/** Returns the width in columns at which `lines` are wrapped, or null if they do not look it. */
export function measureWrapWidth(body: string, lines: readonly SourceLine[]): number | null {
  // A long list of short lines needs no sort.
  if (lines.every(({ columnCount }) => columnCount < WIDTH.min)) return null;

  const innerLines = lines.filter(isInnerLine);
  const columnCounts = innerLines.map(({ columnCount }) => columnCount);
  const width = getPercentile(columnCounts, WIDTH_PERCENTILE);
  if (width < WIDTH.min || width > WIDTH.max) return null;

  const fullLines = innerLines.filter((line) => isFullLine(line, width));
  const midPhraseCount = fullLines.filter((line) => endsMidPhrase(body, line)).length;
  const isWrapped =
    fullLines.length >= innerLines.length * MIN_FULL_LINE_FRACTION &&
    midPhraseCount >= Math.max(fullLines.length * MIN_MID_PHRASE_FRACTION, MIN_MID_PHRASE_COUNT);
  return isWrapped ? width : null;
}

/** Returns the wrap width of the first sample of `body` that has one, or null. */
export function detectWrapWidth(body: string): number | null {
  const maxStart = Math.max(body.length - SAMPLE_LENGTH, 0);
  for (const start of new Set(
    SAMPLE_POSITIONS.map((position) => Math.floor(position * maxStart)),
  )) {
    const sample = body.slice(start, start + SAMPLE_LENGTH);
    const width = measureWrapWidth(sample, readSourceLines(sample));
    if (width !== null) return width;
  }
  return null;
}

/**
 * Returns whether most lines of `body` are near one length and many end in mid-phrase. The cost
 * does not grow with `body`.
 */
export function isHardWrapped(body: string): boolean {
  return detectWrapWidth(body) !== null;
}
