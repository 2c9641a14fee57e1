import { locateSpan } from '../passage/locate-span';
import type { Passage } from '../passage/build-passage';
import type { Span } from '../text/span';
import { formatNumber } from './format-count';

function formatRange(noun: string, first: number, last: number): string {
  return first === last
    ? `${noun} ${formatNumber(first)}`
    : `${noun}s ${formatNumber(first)}–${formatNumber(last)}`;
}

export function formatParagraphNumber(paragraphIndex: number): string {
  return `Paragraph ${formatNumber(paragraphIndex + 1)}`;
}

/** Returns the paragraphs that `span` covers and, in verse, its lines: "Paragraph 2, line 9". */
export function formatLocation(passage: Passage, span: Span): string {
  const { firstParagraphIndex, lastParagraphIndex, firstLineNumber, lastLineNumber } = locateSpan(
    passage,
    span,
  );
  const paragraphs = formatRange('Paragraph', firstParagraphIndex + 1, lastParagraphIndex + 1);
  return firstLineNumber === null || lastLineNumber === null
    ? paragraphs
    : `${paragraphs}, ${formatRange('line', firstLineNumber, lastLineNumber)}`;
}
