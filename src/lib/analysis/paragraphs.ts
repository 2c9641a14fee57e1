import { hasClass, LETTER, UPPERCASE } from '../text/character-classes';
import { findClass, trimSpan } from '../text/scan';
import type { Span } from '../text/span';
import { splitLines } from './lines';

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

/** Returns the trimmed lines of `body`, in groups that blank lines separate. */
function groupLines(body: string): Span[][] {
  const groups: Span[][] = [];
  let group: Span[] | null = null;
  for (const line of splitLines(body)) {
    const trimmedLine = trimSpan(body, line);
    if (trimmedLine.start === trimmedLine.end) {
      group = null;
    } else if (group) {
      group.push(trimmedLine);
    } else {
      group = [trimmedLine];
      groups.push(group);
    }
  }
  return groups;
}

/** Splits `body` at blank lines, or at every line break if no blank line lies inside the text. */
export function splitParagraphs(body: string): ParagraphSplit {
  const groups = groupLines(body);
  const [firstGroup = []] = groups;
  const hasLineParagraphs = groups.length === 1 && firstGroup.length > 1;
  const paragraphs = hasLineParagraphs
    ? firstGroup.map(({ start, end }) => ({ start, end, isVerse: false }))
    : groups.map((lines) => ({
        start: lines[0]!.start,
        end: lines[lines.length - 1]!.end,
        isVerse: lines.length > 1 && areLinesCapitalized(body, lines),
      }));
  return { paragraphs, hasLineParagraphs };
}
