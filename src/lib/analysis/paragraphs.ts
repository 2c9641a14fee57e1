import { hasClass, LETTER, UPPERCASE } from '../text/character-classes';
import { findClass } from '../text/scan';
import type { Span } from '../text/span';
import { findTrimmedLines } from './lines';
import { splitBetween } from './split-between';

export interface ParagraphRange extends Span {
  readonly isVerse: boolean;
}

interface ParagraphSplit {
  readonly paragraphs: ParagraphRange[];
  /** True when the body has several lines and no blank line, so that each line is a paragraph. */
  readonly hasLineParagraphs: boolean;
}

/** Returns whether the first letter of every line that has a letter is uppercase. */
export function areLinesCapitalized(body: string, lines: readonly Span[]): boolean {
  return lines.every(({ start, end }) => {
    const letterIndex = findClass(body, start, end, LETTER);
    return letterIndex === -1 || hasClass(body, letterIndex, UPPERCASE);
  });
}

/**
 * Splits `body` at blank lines, or at every line break if no blank line lies inside the text. A
 * caller that already has the `bodyLines` passes them to save a scan.
 */
export function splitParagraphs(body: string, bodyLines = findTrimmedLines(body)): ParagraphSplit {
  const groups = splitBetween(bodyLines, (_, next) => next.isAfterBlankLine);
  const hasLineParagraphs = groups.length === 1 && bodyLines.length > 1;
  const paragraphs = hasLineParagraphs
    ? bodyLines.map(({ start, end }) => ({ start, end, isVerse: false }))
    : groups.map((lines) => ({
        start: lines[0]!.start,
        end: lines[lines.length - 1]!.end,
        isVerse: lines.length > 1 && areLinesCapitalized(body, lines),
      }));
  return { paragraphs, hasLineParagraphs };
}
