import { splitLines } from '../analysis/lines';
import { getEvidenceSpan } from '../evidence/evidence-line';
import type { Passage } from '../passage/build-passage';
import { locateSpan } from '../passage/locate-span';
import type { EvidenceInput } from '../records';
import { createExcerpt, WHITESPACE_RUNS } from '../text/excerpt';
import { formatLocation, formatParagraphNumber } from './format-location';

/** Returns `text` with one space for each line break. */
export function replaceLineBreaks(text: string): string {
  return splitLines(text)
    .map(({ start, end }) => text.slice(start, end))
    .join(' ');
}

/** Sets a piece of a body as running text, with a slash for each line break of verse. */
export function formatQuote(quote: string, isVerse: boolean): string {
  return quote.replace(WHITESPACE_RUNS, (run) =>
    isVerse && splitLines(run).length > 1 ? ' / ' : ' ',
  );
}

/** Like `createExcerpt` for a trimmed `text`. The slashes of verse do not count toward `maxLength`. */
export function formatPreview(text: string, isVerse: boolean, maxLength: number): string {
  // Each space of the excerpt stands for the next run of whitespace in `text`.
  const runs = text.matchAll(WHITESPACE_RUNS);
  return createExcerpt(text, maxLength).replace(/ /g, () =>
    formatQuote(runs.next().value?.[0] ?? ' ', isVerse),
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
