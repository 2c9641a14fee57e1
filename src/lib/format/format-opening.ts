import { endsWithTerminator, splitLines } from '../analysis/lines';
import { buildPassage, type PassageRow } from '../passage/build-passage';
import { createExcerpt } from '../text/excerpt';

const MAX_OPENING_LENGTH = 160;
/** Enough of a body to tell verse from wrapped prose. */
const SAMPLE_LENGTH = 2_000;

function getSeparator(sample: string, row: PassageRow, next: PassageRow | undefined): string {
  if (row.isVerse && next?.isVerse) return ' / ';
  const isBeforeBlankLine = next && splitLines(sample.slice(row.end, next.start)).length > 2;
  return isBeforeBlankLine && !endsWithTerminator(sample, row) ? ' · ' : ' ';
}

/** Returns the opening of `body` on one line, with a slash in verse and a dot after a heading. */
export function formatOpening(body: string): string {
  const sample = body.trimStart().slice(0, SAMPLE_LENGTH);
  const pieces = buildPassage(sample).rows.map(
    (row, index, rows) =>
      sample.slice(row.start, row.end) + getSeparator(sample, row, rows[index + 1]),
  );
  return createExcerpt(pieces.join(''), MAX_OPENING_LENGTH);
}
