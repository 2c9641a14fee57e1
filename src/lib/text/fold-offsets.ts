import { findSpanIndex, type Span } from './span';

/**
 * Parallel lists of the clusters that folding did not replace code unit by code unit. The offsets
 * between two such edits differ by a constant, so the map stays small for ordinary text.
 */
export interface OffsetMap {
  readonly sourceEdits: readonly Span[];
  readonly foldedEdits: readonly Span[];
}

/** Returns the counterpart of the code unit at `offset`: one code unit, or a whole edit. */
function mapCodeUnit(fromEdits: readonly Span[], toEdits: readonly Span[], offset: number): Span {
  const index = findSpanIndex(fromEdits, offset);
  if (index < fromEdits.length && fromEdits[index]!.start <= offset) return toEdits[index]!;
  const start = index === 0 ? offset : offset + toEdits[index - 1]!.end - fromEdits[index - 1]!.end;
  return { start, end: start + 1 };
}

/** Returns the source of a non-empty folded range, widened to whole ligatures and clusters. */
export function getSourceSpan(map: OffsetMap, foldedStart: number, foldedEnd: number): Span {
  const { foldedEdits, sourceEdits } = map;
  return {
    start: mapCodeUnit(foldedEdits, sourceEdits, foldedStart).start,
    end: mapCodeUnit(foldedEdits, sourceEdits, foldedEnd - 1).end,
  };
}

export function getFoldedOffset(map: OffsetMap, sourceOffset: number): number {
  return mapCodeUnit(map.sourceEdits, map.foldedEdits, sourceOffset).start;
}
