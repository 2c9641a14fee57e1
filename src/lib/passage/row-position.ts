import { findSpanIndex, type Span } from '../text/span';

interface RowPosition {
  index: number;
  /** How far into the row the position is, from 0 to 1. */
  fraction: number;
}

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

/** Converts a body offset to a position in `rows`, which must not be empty. */
export function getRowPosition(rows: readonly Span[], offset: number): RowPosition {
  const index = Math.min(findSpanIndex(rows, offset), rows.length - 1);
  const { start, end } = rows[index]!;
  return { index, fraction: clampFraction((offset - start) / (end - start)) };
}

/** Converts a position in `rows` to a body offset, which does not depend on the type size. */
export function getBodyOffset(rows: readonly Span[], { index, fraction }: RowPosition): number {
  const row = rows[index];
  return row ? row.start + Math.floor((row.end - row.start) * clampFraction(fraction)) : 0;
}
