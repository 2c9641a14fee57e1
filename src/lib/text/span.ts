/** A half-open range of UTF-16 indexes into a string. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export function doSpansOverlap(left: Span, right: Span): boolean {
  return left.start < right.end && right.start < left.end;
}

/**
 * Returns the index of the first span that ends after `offset`, or `spans.length` if none does.
 * `spans` must be ordered and must not overlap.
 */
export function findSpanIndex(spans: readonly Span[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (spans[middle]!.end > offset) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the `spans` that overlap `range`. They must be ordered and must not overlap. */
export function sliceSpans<Item extends Span>(spans: readonly Item[], range: Span): Item[] {
  const startIndex = findSpanIndex(spans, range.start);
  let endIndex = startIndex;
  while (endIndex < spans.length && spans[endIndex]!.start < range.end) endIndex++;
  return spans.slice(startIndex, endIndex);
}
