import { type FoldedText, foldQuery, foldText } from '../text/fold';
import { getSourceSpan } from '../text/fold-offsets';
import { SEARCH_FOLDING } from '../text/foldings';
import type { Span } from '../text/span';

export type PassageIndex = FoldedText;

export function createPassageIndex(body: string): PassageIndex {
  return foldText(body, SEARCH_FOLDING);
}

/**
 * Returns the ordered, non-overlapping matches of `query` as spans of the body. Matching ignores
 * case, accents, quote styles, line wraps and ligatures.
 */
export function findInPassage(index: PassageIndex, query: string): Span[] {
  const { text } = index;
  const needle = foldQuery(query, SEARCH_FOLDING);
  const spans: Span[] = [];
  if (needle === '') return spans;

  let previousEnd = 0;
  let start = text.indexOf(needle);
  for (; start !== -1; start = text.indexOf(needle, start + needle.length)) {
    const span = getSourceSpan(index, start, start + needle.length);
    // Two matches can lie in one source character, as "f" does in "ﬀ".
    if (span.start < previousEnd) continue;
    spans.push(span);
    previousEnd = span.end;
  }
  return spans;
}
