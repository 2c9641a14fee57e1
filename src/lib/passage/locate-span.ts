import type { Span } from '../text/span';
import type { Passage } from './build-passage';
import { findLineStartRow } from './find-rows';

interface SpanLocation {
  readonly firstParagraphIndex: number;
  readonly lastParagraphIndex: number;
  /** Null unless both ends lie in numbered lines of one poem. */
  readonly firstLineNumber: number | null;
  readonly lastLineNumber: number | null;
  /** True when both ends lie in verse. */
  readonly isVerse: boolean;
}

/** Returns the paragraphs and lines of verse that `span` covers. `passage` must not be blank. */
export function locateSpan({ rows, paragraphs }: Passage, span: Span): SpanLocation {
  const first = findLineStartRow(rows, span.start);
  const last = findLineStartRow(rows, Math.max(span.end - 1, span.start));
  // Line numbers restart after a heading, so a range across one would be meaningless.
  const isNumbered = paragraphs
    .slice(first.paragraphIndex, last.paragraphIndex + 1)
    .every(({ isVerse }) => isVerse);
  return {
    firstParagraphIndex: first.paragraphIndex,
    lastParagraphIndex: last.paragraphIndex,
    firstLineNumber: isNumbered ? first.lineNumber : null,
    lastLineNumber: isNumbered ? last.lineNumber : null,
    isVerse: first.isVerse && last.isVerse,
  };
}
