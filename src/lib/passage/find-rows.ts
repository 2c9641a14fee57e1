import { findSpanIndex, type Span } from '../text/span';
import type { PassageRow } from './build-passage';

/** Returns the index of the row at or after `offset`, or of the last row. */
export function findRowIndex(rows: readonly Span[], offset: number): number {
  return Math.min(findSpanIndex(rows, offset), rows.length - 1);
}

/** Returns the first row of the line at `offset`. `rows` must not be empty. */
export function findLineStartRow(rows: readonly PassageRow[], offset: number): PassageRow {
  let index = findRowIndex(rows, offset);
  while (index > 0 && !rows[index - 1]!.isLineEnd) index--;
  return rows[index]!;
}

/** Returns the last row of the line at `offset`. `rows` must not be empty. */
export function findLineEndRow(rows: readonly PassageRow[], offset: number): PassageRow {
  let index = findRowIndex(rows, offset);
  while (!rows[index]!.isLineEnd) index++;
  return rows[index]!;
}
