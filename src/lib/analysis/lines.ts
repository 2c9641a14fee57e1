import { LINE_BREAK_PATTERN } from '../text/character-classes';
import type { Span } from '../text/span';

const LINE_BREAKS = new RegExp(`\r\n|${LINE_BREAK_PATTERN.source}`, 'g');

/** Returns every line of `range`, blank ones included, untrimmed and without its line break. */
export function splitLines(text: string, range: Span = { start: 0, end: text.length }): Span[] {
  const lines: Span[] = [];
  let start = range.start;
  for (const match of text.slice(range.start, range.end).matchAll(LINE_BREAKS)) {
    const end = range.start + match.index;
    lines.push({ start, end });
    start = end + match[0].length;
  }
  lines.push({ start, end: range.end });
  return lines;
}
