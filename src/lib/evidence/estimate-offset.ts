import type { EvidenceInput } from '../records';

/** A shorter context, such as a lone period, says nothing about where the quote was. */
const MIN_CONTEXT_LENGTH = 8;

/** Returns the offset of the occurrence of `context` that is nearest to `offset`, or null. */
function findNearestContext(body: string, context: string, offset: number): number | null {
  if (context.trim().length < MIN_CONTEXT_LENGTH) return null;
  const before = body.lastIndexOf(context, offset);
  const after = body.indexOf(context, offset);
  if (before === -1) return after === -1 ? null : after;
  return after === -1 || offset - before <= after - offset ? before : after;
}

/**
 * Estimates where a flagged line was in `body`: next to its surviving context, or else at its last
 * offset. The result is only a scroll target; a flag is never cleared by it.
 */
export function estimateEvidenceOffset(body: string, { anchor }: EvidenceInput): number {
  const { start, prefix, suffix } = anchor;
  const prefixStart = findNearestContext(body, prefix, start - prefix.length);
  if (prefixStart !== null) return prefixStart + prefix.length;
  return findNearestContext(body, suffix, start) ?? Math.min(start, body.length);
}
