import { clampValue } from '../clamp-value';
import type { Span } from '../text/span';
import { findRowIndex } from './find-rows';

interface RowPosition {
  index: number;
  /** How far into the row the position is, from 0 to 1. */
  fraction: number;
}

/** Converts a body offset to a position in `rows`, which must not be empty. */
export function getRowPosition(rows: readonly Span[], offset: number): RowPosition {
  const index = findRowIndex(rows, offset);
  const { start, end } = rows[index]!;
  return { index, fraction: clampValue((offset - start) / (end - start), 0, 1) };
}

/** Converts a position in `rows` to a body offset, which does not depend on the type size. */
export function getBodyOffset(rows: readonly Span[], { index, fraction }: RowPosition): number {
  const row = rows[index];
  return row ? row.start + Math.floor((row.end - row.start) * clampValue(fraction, 0, 1)) : 0;
}
