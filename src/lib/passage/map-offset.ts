import { findQuote } from '../evidence/find-quote';
import { createQuoteAnchor } from '../evidence/quote-anchor';

const PROBE_LENGTH = 40;

/** Returns where the text at `offset` in `previousBody` is in `body`, or else the same offset. */
export function mapOffset(previousBody: string, body: string, offset: number): number {
  if (previousBody === body || offset === 0) {
    return offset;
  }
  const end = Math.min(offset + PROBE_LENGTH, previousBody.length);
  const anchor = createQuoteAnchor(previousBody, offset, end);
  const match = findQuote(body, previousBody.slice(offset, end), anchor);
  return match?.start ?? Math.min(offset, body.length);
}
