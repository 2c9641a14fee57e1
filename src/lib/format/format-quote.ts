import { splitLines } from '../analysis/lines';
import { getEvidenceSpan } from '../evidence/evidence-line';
import type { Passage } from '../passage/build-passage';
import { locateSpan } from '../passage/locate-span';
import type { EvidenceInput } from '../records';
import { WHITESPACE_RUNS } from '../text/excerpt';
import { formatLocation, formatParagraphNumber } from './format-location';

/** Returns `text` with one space for each line break. */
export function replaceLineBreaks(text: string): string {
  return splitLines(text)
    .map(({ start, end }) => text.slice(start, end))
    .join(' ');
}

/** Sets a piece of a body for display: verse keeps its line breaks, and wrapped prose loses them. */
export function formatQuote(quote: string, isVerse: boolean): string {
  return quote.replace(WHITESPACE_RUNS, (run) =>
    isVerse && splitLines(run).length > 1 ? '\n' : ' ',
  );
}

/**
 * Returns the display form of an evidence line; `location` is null for a flagged one. Without
 * `passage`, the location is the stored paragraph number alone.
 */
export function describeEvidence(line: EvidenceInput, passage: Passage | undefined) {
  if (!passage || line.paragraphIndex === null) {
    return {
      quote: formatQuote(line.quote, false),
      location: line.paragraphIndex === null ? null : formatParagraphNumber(line.paragraphIndex),
    };
  }
  const span = getEvidenceSpan(line);
  return {
    quote: formatQuote(line.quote, locateSpan(passage, span).isVerse),
    location: formatLocation(passage, span),
  };
}
