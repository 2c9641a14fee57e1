import { splitParagraphs } from '../analysis/paragraphs';
import type { EvidenceInput } from '../records';
import { findSpanIndex, type Span } from '../text/span';
import { createQuoteAnchor } from './quote-anchor';

/** Returns the fields of an evidence line that is found at `span`. */
export function createFoundFields(
  body: string,
  { start, end }: Span,
  paragraphIndex: number,
): Omit<EvidenceInput, 'id'> {
  return {
    quote: body.slice(start, end),
    anchor: createQuoteAnchor(body, start, end),
    paragraphIndex,
    found: true,
  };
}

export function createEvidence(id: string, body: string, span: Span): EvidenceInput {
  const paragraphIndex = findSpanIndex(splitParagraphs(body).paragraphs, span.start);
  return { id, ...createFoundFields(body, span, paragraphIndex) };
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
