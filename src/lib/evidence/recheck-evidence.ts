import type { EvidenceInput } from '../records';
import { createFoundFields } from './evidence-line';
import { createQuoteFinder } from './find-quote';

type EvidenceRechecker = <Line extends EvidenceInput>(evidence: readonly Line[]) => Line[];

/** Returns `recheckEvidence` for one `body`, so that many Readings share one index. */
export function createEvidenceRechecker(body: string): EvidenceRechecker {
  const findQuote = createQuoteFinder(body);
  return (evidence) =>
    evidence.map((line) => {
      const match = findQuote(line.quote, line.anchor);
      return match
        ? { ...line, ...createFoundFields(body, match, match.paragraphIndex) }
        : { ...line, paragraphIndex: null, found: false };
    });
}

/**
 * Locates every line in `body`, flagged ones included. A found line takes the passage's own text
 * and a fresh anchor; a flagged line keeps both, so that restoring the words clears the flag.
 */
export function recheckEvidence<Line extends EvidenceInput>(
  body: string,
  evidence: readonly Line[],
): Line[] {
  return createEvidenceRechecker(body)(evidence);
}
