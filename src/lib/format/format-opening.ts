import { buildPassage } from '../passage/build-passage';
import { createExcerpt } from '../text/excerpt';

const MAX_OPENING_LENGTH = 160;
/** Enough of a body to tell verse from wrapped prose. */
const SAMPLE_LENGTH = 2_000;

/** Returns the opening of `body` on one line, with a slash between lines of verse. */
export function formatOpening(body: string): string {
  const sample = body.trimStart().slice(0, SAMPLE_LENGTH);
  const pieces = buildPassage(sample).rows.map(({ start, end, isVerse }, index, rows) => {
    const separator = isVerse && rows[index + 1]?.isVerse ? ' / ' : ' ';
    return sample.slice(start, end) + separator;
  });
  return createExcerpt(pieces.join(''), MAX_OPENING_LENGTH);
}
