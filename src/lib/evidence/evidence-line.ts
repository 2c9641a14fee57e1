import { splitParagraphs } from '../analysis/paragraphs';
import type { EvidenceInput } from '../records';
import { findSpanIndex, type Span } from '../text/span';
import { createQuoteAnchor } from './quote-anchor';

export function createEvidence(id: string, body: string, { start, end }: Span): EvidenceInput {
  return {
    id,
    quote: body.slice(start, end),
    anchor: createQuoteAnchor(body, start, end),
    paragraphIndex: findSpanIndex(splitParagraphs(body).paragraphs, start),
    found: true,
  };
}

/** For a flagged line, this is the span that it had when it was last found. */
export function getEvidenceSpan({ anchor, quote }: EvidenceInput): Span {
  return { start: anchor.start, end: anchor.start + quote.length };
}

/** Returns whether a found line of `evidence` quotes exactly `span`. */
export function hasEvidenceSpan(evidence: readonly EvidenceInput[], span: Span): boolean {
  return evidence.some((line) => {
    const { start, end } = getEvidenceSpan(line);
    return line.found && start === span.start && end === span.end;
  });
}
