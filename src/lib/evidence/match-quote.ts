import type { QuoteAnchor } from '../records';
import { isCharacterBoundary } from '../text/boundaries';
import { ALPHANUMERIC, hasClass, MARK } from '../text/character-classes';
import { type FoldedText, foldQuery } from '../text/fold';
import { getFoldedOffset, getSourceSpan } from '../text/fold-offsets';
import { FOLDED_QUOTATION_MARK, QUOTE_FOLDING } from '../text/foldings';
import type { Span } from '../text/span';
import { scoreContext } from './quote-anchor';

/** Distances from the anchor to search, in turn. Most edits move a quote only a little. */
const SEARCH_RADII = [1_000, 16_000, Infinity];

/** Returns the offsets from `minStart` to `maxStart` at which `needle` occurs; they may overlap. */
function findOccurrences(text: string, needle: string, minStart = 0, maxStart = Infinity) {
  const offsets: number[] = [];
  if (needle === '') return offsets;
  const searchedText = text.slice(minStart, maxStart + needle.length);
  let index = searchedText.indexOf(needle);
  for (; index !== -1; index = searchedText.indexOf(needle, index + 1)) {
    const start = minStart + index;
    if (isCharacterBoundary(text, start) && isCharacterBoundary(text, start + needle.length)) {
      offsets.push(start);
    }
  }
  return offsets;
}

function isInsideWord(text: string, offset: number): boolean {
  const classes = ALPHANUMERIC | MARK;
  return hasClass(text, offset - 1, classes) && hasClass(text, offset, classes);
}

function findFirstMatch(foldedBody: FoldedText, needle: string): Span | null {
  const { text } = foldedBody;
  const offsets = findOccurrences(text, needle);
  const start =
    offsets.find(
      (offset) => !isInsideWord(text, offset) && !isInsideWord(text, offset + needle.length),
    ) ?? offsets[0];
  return start === undefined ? null : getSourceSpan(foldedBody, start, start + needle.length);
}

/**
 * Returns the first whole-word match of `quote`, or else the first match. A quote that is not found
 * as entered is tried once more without its enclosing quotation marks.
 */
export function matchPastedQuote(foldedBody: FoldedText, quote: string): Span | null {
  const needle = foldQuery(quote, QUOTE_FOLDING);
  const match = findFirstMatch(foldedBody, needle);
  const isEnclosed =
    needle.startsWith(FOLDED_QUOTATION_MARK) && needle.endsWith(FOLDED_QUOTATION_MARK);
  return match || !isEnclosed ? match : findFirstMatch(foldedBody, needle.slice(1, -1).trim());
}

/** Returns the match with the most context of `anchor`, then the nearest, then the earlier. */
export function matchAnchoredQuote(
  body: string,
  foldedBody: FoldedText,
  quote: string,
  anchor: QuoteAnchor,
): Span | null {
  const needle = foldQuery(quote, QUOTE_FOLDING);
  const maxScore = anchor.prefix.length + anchor.suffix.length;
  let best: { span: Span; score: number; distance: number } | null = null;

  for (const radius of SEARCH_RADII) {
    const minStart = getFoldedOffset(foldedBody, Math.max(anchor.start - radius, 0));
    const maxStart = getFoldedOffset(foldedBody, anchor.start + radius);
    best = null;
    for (const start of findOccurrences(foldedBody.text, needle, minStart, maxStart)) {
      const span = getSourceSpan(foldedBody, start, start + needle.length);
      const score = scoreContext(body, span, anchor);
      const distance = Math.abs(span.start - anchor.start);
      if (!best || score > best.score || (score === best.score && distance < best.distance)) {
        best = { span, score, distance };
      }
    }
    // A match outside the radius can be neither better nor nearer.
    if (best?.score === maxScore && best.distance < radius) break;
  }
  return best?.span ?? null;
}
