import {
  ALPHANUMERIC,
  hasClass,
  LINE_BREAK_CHARACTERS,
  TERMINATOR,
  WHITESPACE,
} from '../text/character-classes';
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

/** Returns every line of `text`, blank ones included, untrimmed and without its line break. */
export function splitLines(text: string): Span[] {
  const lines: Span[] = [];
  scanLines(text, (start, end) => lines.push({ start, end }));
  return lines;
}

/** Returns whether a terminator lies after the last letter or digit of `line`. */
export function endsWithTerminator(body: string, { start, end }: Span): boolean {
  for (let index = end - 1; index >= start && !hasClass(body, index, ALPHANUMERIC); index--) {
    if (hasClass(body, index, TERMINATOR)) return true;
  }
  return false;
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
