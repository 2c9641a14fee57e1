import { splitLines } from '../analysis/lines';
import {
  ALPHANUMERIC,
  hasClass,
  LOWERCASE,
  TERMINATOR,
  WHITESPACE,
} from '../text/character-classes';
import { findClass, trimSpan } from '../text/scan';
import type { Span } from '../text/span';

/** A trimmed line that is not blank, with what tells a wrap from a deliberate break. */
export interface SourceLine extends Span {
  /** Includes the indentation, as the wrap width does. */
  readonly columnCount: number;
  readonly firstWordLength: number;
  readonly startsLowercase: boolean;
  readonly endsSentence: boolean;
  readonly isAfterBlankLine: boolean;
}

/** In a proportional font, full lines differ in length by about a tenth. */
const MIN_FULL_RATIO = 0.88;

/** Returns whether a terminator lies after the last letter or digit of `line`. */
function endsWithTerminator(body: string, { start, end }: Span): boolean {
  for (let index = end - 1; index >= start && !hasClass(body, index, ALPHANUMERIC); index--) {
    if (hasClass(body, index, TERMINATOR)) return true;
  }
  return false;
}

export function readSourceLines(body: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let isAfterBlankLine = false;
  for (const line of splitLines(body)) {
    const { start, end } = trimSpan(body, line);
    if (start < end) {
      const firstSpace = findClass(body, start, end, WHITESPACE);
      lines.push({
        start,
        end,
        columnCount: end - line.start,
        firstWordLength: (firstSpace === -1 ? end : firstSpace) - start,
        startsLowercase: hasClass(body, findClass(body, start, end, ALPHANUMERIC), LOWERCASE),
        endsSentence: endsWithTerminator(body, { start, end }),
        isAfterBlankLine,
      });
    }
    isAfterBlankLine = start === end;
  }
  return lines;
}

/** Returns whether `line` had no room for the first word of `next` at the wrap `width`. */
export function isFullLine(line: SourceLine, next: SourceLine, width: number): boolean {
  return line.columnCount + 1 + next.firstWordLength >= width * MIN_FULL_RATIO;
}
