import {
  ALPHANUMERIC,
  hasClass,
  LETTER,
  QUOTATION_MARK,
  TERMINATOR_CHARACTERS,
  WHITESPACE,
} from '../text/character-classes';
import { findClass, skipForward } from '../text/scan';
import type { Span } from '../text/span';
import { getWhitespaceLength } from './lines';
import { isTitlePeriod } from './titles';

const THROUGH_TERMINATORS = new RegExp(
  `[^${TERMINATOR_CHARACTERS}]*[${TERMINATOR_CHARACTERS}]+`,
  'y',
);
const CLOSING_PUNCTUATION = new Set(')]}_*');

/** Returns the length of the closer at `index`, or 0 if there is none. */
function getCloserLength(body: string, index: number, end: number): number {
  if (!hasClass(body, index, WHITESPACE)) {
    return hasClass(body, index, QUOTATION_MARK) || CLOSING_PUNCTUATION.has(body[index]!) ? 1 : 0;
  }
  // French sets a space before a closing guillemet; German opens a quotation with the same mark.
  const markIndex = index + getWhitespaceLength(body, index);
  const isClosing =
    markIndex < end && body[markIndex] === '»' && !hasClass(body, markIndex + 1, LETTER);
  return isClosing ? markIndex + 1 - index : 0;
}

function skipClosers(body: string, start: number, end: number): number {
  let index = start;
  while (index < end) {
    const length = getCloserLength(body, index, end);
    if (length === 0) break;
    index += length;
  }
  return index;
}

/** Returns the offsets at which a piece of `paragraph` ends; the last is `paragraph.end`. */
function findPieceEnds(body: string, paragraph: Span): number[] {
  const pieceEnds: number[] = [];
  const text = body.slice(paragraph.start, paragraph.end);
  // The failed match that ends the loop resets `lastIndex` for the next call.
  while (THROUGH_TERMINATORS.test(text)) {
    const runEnd = paragraph.start + THROUGH_TERMINATORS.lastIndex;
    const end = skipClosers(body, runEnd, paragraph.end);
    const isBoundary = end < paragraph.end && hasClass(body, end, WHITESPACE);
    if (isBoundary && !isTitlePeriod(body, paragraph, runEnd - 1)) pieceEnds.push(end);
  }
  pieceEnds.push(paragraph.end);
  return pieceEnds;
}

/**
 * Returns the trimmed sentences of the trimmed `paragraph`, at least one. A piece without words
 * joins the previous sentence, or the next at the paragraph's start.
 */
export function findSentences(body: string, paragraph: Span): Span[] {
  const pieceEnds = findPieceEnds(body, paragraph);
  const wholeParagraph = { start: paragraph.start, end: paragraph.end };
  if (pieceEnds.length === 1) return [wholeParagraph];

  const sentences: { start: number; end: number }[] = [];
  let pieceStart = paragraph.start;
  for (const end of pieceEnds) {
    const previous = sentences[sentences.length - 1];
    if (findClass(body, pieceStart, end, ALPHANUMERIC) !== -1) {
      const start = previous ? skipForward(body, pieceStart, end, WHITESPACE) : paragraph.start;
      sentences.push({ start, end });
    } else if (previous) {
      previous.end = end;
    }
    pieceStart = end;
  }
  return sentences.length > 0 ? sentences : [wholeParagraph];
}
