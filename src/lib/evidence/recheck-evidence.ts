import type { EvidenceInput } from '../records';
import { createQuoteJoiner } from '../reflow/join-lines';
import { createQuoteFinder } from './find-quote';
import { updateQuoteAnchor } from './quote-anchor';

type EvidenceRechecker = <Line extends EvidenceInput>(evidence: readonly Line[]) => Line[];

/** Returns `recheckEvidence` for one `body`, so that many Readings share one index. */
export function createEvidenceRechecker(body: string): EvidenceRechecker {
  const findQuote = createQuoteFinder(body);
  const joinQuote = createQuoteJoiner(body);

  /** Join lines removes the break after a hyphen or a dash, and may remove the hyphen. */
  function findJoinedQuote({ quote, anchor }: EvidenceInput) {
    const joinedQuote = joinQuote(quote);
    return joinedQuote === quote ? null : findQuote(joinedQuote, anchor);
  }

  return (evidence) =>
    evidence.map((line) => {
      const match = findQuote(line.quote, line.anchor) ?? findJoinedQuote(line);
      if (!match) return { ...line, paragraphIndex: null, found: false };
      return {
        ...line,
        quote: body.slice(match.start, match.end),
        anchor: updateQuoteAnchor(body, match, line.anchor),
        paragraphIndex: match.paragraphIndex,
        found: true,
      };
    });
}

/**
 * Locates every line in `body`, flagged ones included. A found line takes the passage's own text
 * and its new position; a flagged line keeps both, so that restoring the words clears the flag.
 */
export function recheckEvidence<Line extends EvidenceInput>(
  body: string,
  evidence: readonly Line[],
): Line[] {
  return createEvidenceRechecker(body)(evidence);
}
