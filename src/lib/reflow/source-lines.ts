import { endsWithTerminator, findTrimmedLines } from '../analysis/lines';
import { ALPHANUMERIC, hasClass, LOWERCASE, WHITESPACE } from '../text/character-classes';
import { findClass } from '../text/scan';
import type { Span } from '../text/span';

/** A trimmed line that is not blank, with what tells a wrap after it from a deliberate break. */
export interface SourceLine extends Span {
  /** Includes the indentation, as the wrap width does. */
  readonly columnCount: number;
  /** The width that the line would need to hold the first word of the next line too. */
  readonly extendedColumnCount: number;
  readonly endsSentence: boolean;
  readonly isBeforeLowercase: boolean;
  /** Also true for the last line. */
  readonly isBeforeBlankLine: boolean;
}

/** In a proportional font, full lines differ in length by about a tenth. */
const MIN_FULL_RATIO = 0.88;
/** A line this much longer than the width is a paragraph that was never wrapped. */
const MAX_FULL_RATIO = 1.5;

function getFirstWordLength(body: string, { start, end }: Span): number {
  const spaceIndex = findClass(body, start, end, WHITESPACE);
  return (spaceIndex === -1 ? end : spaceIndex) - start;
}

function startsWithLowercase(body: string, { start, end }: Span): boolean {
  return hasClass(body, findClass(body, start, end, ALPHANUMERIC), LOWERCASE);
}

export function readSourceLines(body: string): SourceLine[] {
  const lines = findTrimmedLines(body);
  return lines.map((line, index) => {
    const next = lines[index + 1];
    const columnCount = line.end - line.indentStart;
    return {
      start: line.start,
      end: line.end,
      columnCount,
      extendedColumnCount: columnCount + (next ? 1 + getFirstWordLength(body, next) : 0),
      endsSentence: endsWithTerminator(body, line),
      isBeforeLowercase: next !== undefined && startsWithLowercase(body, next),
      isBeforeBlankLine: next?.isAfterBlankLine ?? true,
    };
  });
}

/** Returns whether `line` had no room for the next word at the wrap `width`. */
export function isFullLine(line: SourceLine, width: number): boolean {
  return (
    line.extendedColumnCount >= width * MIN_FULL_RATIO && line.columnCount <= width * MAX_FULL_RATIO
  );
}

/** Returns whether `line` cannot be the last of a paragraph, so that its length shows the width. */
export function isInnerLine(line: SourceLine): boolean {
  return !line.endsSentence && !line.isBeforeBlankLine;
}

/** Returns the value that `fraction` of `values` lie below, or 0 if there are none. */
export function getPercentile(values: readonly number[], fraction: number): number {
  return Uint32Array.from(values).sort()[Math.floor(values.length * fraction)] ?? 0;
}
