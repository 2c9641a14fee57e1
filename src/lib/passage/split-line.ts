import { findSentences } from '../analysis/sentences';
import { findGraphemeBoundary } from '../text/boundaries';
import { hasClass, WHITESPACE } from '../text/character-classes';
import { skipBackward, skipForward } from '../text/scan';
import type { Span } from '../text/span';

/** A longer row could be tall enough to render blank on iOS, and is slow to make selectable. */
export const MAX_ROW_LENGTH = 1_200;
/** A better cut is not worth a shorter row than this. */
const MIN_ROW_LENGTH = 600;

/** Returns where the row that begins at `start` ends. The line must continue past its maximum. */
function findRowEnd(body: string, start: number): number {
  const minEnd = start + MIN_ROW_LENGTH;
  const maxEnd = start + MAX_ROW_LENGTH;

  // The last piece is cut off by the range, so only the ones before it are whole sentences.
  const sentence = findSentences(body, { start: minEnd, end: maxEnd }).slice(0, -1).pop();
  if (sentence) return sentence.end;

  for (let index = maxEnd; index > minEnd; index--) {
    if (hasClass(body, index, WHITESPACE)) return index;
  }
  return findGraphemeBoundary(body, start, maxEnd);
}

/**
 * Splits the trimmed `line` into trimmed rows of at most `MAX_ROW_LENGTH`: after a sentence if
 * possible, else at whitespace, else between graphemes.
 */
export function splitLine(body: string, line: Span): Span[] {
  if (line.end - line.start <= MAX_ROW_LENGTH) return [line];

  const rows: Span[] = [];
  let { start } = line;
  while (line.end - start > MAX_ROW_LENGTH) {
    const end = findRowEnd(body, start);
    rows.push({ start, end: skipBackward(body, start, end, WHITESPACE) });
    start = skipForward(body, end, line.end, WHITESPACE);
  }
  rows.push({ start, end: line.end });
  return rows;
}
