import { LINE_BREAK_CHARACTERS, WHITESPACE } from '../text/character-classes';
import { skipBackward, skipForward } from '../text/scan';
import type { Span } from '../text/span';

/** A line that is not blank, without the whitespace at its ends. */
export interface TrimmedLine extends Span {
  /** The offset of the line's indentation; equals `start` if it has none. */
  readonly indentStart: number;
  /** Also true for the first line. */
  readonly isAfterBlankLine: boolean;
}

const OTHER_LINE_BREAKS = [...LINE_BREAK_CHARACTERS].filter((character) => character !== '\n');

/** Returns the length of the line break or other whitespace character at `index`. CRLF is one. */
export function getWhitespaceLength(text: string, index: number): number {
  return text[index] === '\r' && text[index + 1] === '\n' ? 2 : 1;
}

/** Reports every line of `text` to `onLine`, without its line break. */
function scanLines(text: string, onLine: (start: number, end: number) => void): void {
  // On Hermes, one native search for each character is faster than a regex for all of them.
  let lineFeedText = text;
  for (const lineBreak of OTHER_LINE_BREAKS) {
    lineFeedText = lineFeedText.replaceAll(lineBreak, '\n');
  }

  let start = 0;
  for (let end = lineFeedText.indexOf('\n'); end !== -1; end = lineFeedText.indexOf('\n', start)) {
    onLine(start, end);
    start = end + getWhitespaceLength(text, end);
  }
  onLine(start, text.length);
}

/** Returns every line of `range`, blank ones included, untrimmed and without its line break. */
export function splitLines(text: string, range: Span = { start: 0, end: text.length }): Span[] {
  const lines: Span[] = [];
  scanLines(text.slice(range.start, range.end), (start, end) => {
    lines.push({ start: range.start + start, end: range.start + end });
  });
  return lines;
}

export function findTrimmedLines(body: string): TrimmedLine[] {
  const lines: TrimmedLine[] = [];
  let isAfterBlankLine = true;
  scanLines(body, (indentStart, lineEnd) => {
    const start = skipForward(body, indentStart, lineEnd, WHITESPACE);
    const end = skipBackward(body, start, lineEnd, WHITESPACE);
    const isBlank = start === end;
    if (!isBlank) lines.push({ start, end, indentStart, isAfterBlankLine });
    isAfterBlankLine = isBlank;
  });
  return lines;
}
