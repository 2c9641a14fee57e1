import { LINE_BREAK_CHARACTERS } from '../text/character-classes';
import type { Span } from '../text/span';

/** Hermes consumes a run several times faster than it searches for the character after it. */
const LINE_CONTENT = new RegExp(`[^${LINE_BREAK_CHARACTERS}]*`, 'y');

/** Returns the length of the line break or other whitespace character at `index`. CRLF is one. */
export function getWhitespaceLength(text: string, index: number): number {
  return text[index] === '\r' && text[index + 1] === '\n' ? 2 : 1;
}

/** Returns every line of `range`, blank ones included, untrimmed and without its line break. */
export function splitLines(text: string, range: Span = { start: 0, end: text.length }): Span[] {
  const rangeText = text.slice(range.start, range.end);
  const lines: Span[] = [];
  let start = 0;
  while (start <= rangeText.length) {
    LINE_CONTENT.lastIndex = start;
    LINE_CONTENT.test(rangeText);
    const end = LINE_CONTENT.lastIndex;
    lines.push({ start: range.start + start, end: range.start + end });
    start = end + getWhitespaceLength(rangeText, end);
  }
  return lines;
}
