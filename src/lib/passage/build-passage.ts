import { splitLines } from '../analysis/lines';
import { areLinesCapitalized, type ParagraphRange, splitParagraphs } from '../analysis/paragraphs';
import { trimSpan } from '../text/scan';
import type { Span } from '../text/span';
import { splitLine } from './split-line';

/** One trimmed line of the body, or a part of a very long one. */
export interface PassageRow extends Span {
  readonly paragraphIndex: number;
  readonly isParagraphStart: boolean;
  readonly isParagraphEnd: boolean;
  readonly isLineEnd: boolean;
  /** Also true in a poem without blank lines, where each line is a paragraph. */
  readonly isVerse: boolean;
  /** In columns, relative to the least indented line of the body. */
  readonly indent: number;
  /** Set on the first row of a line in a verse paragraph. It runs on across stanzas. */
  readonly lineNumber: number | null;
}

export interface Passage {
  readonly body: string;
  readonly paragraphs: ParagraphRange[];
  readonly rows: PassageRow[];
}

interface IndentedLine extends Span {
  readonly columnCount: number;
}

const TAB_COLUMNS = 4;

/** Returns the trimmed lines of `body` that are not blank. */
function findIndentedLines(body: string): IndentedLine[] {
  const lines: IndentedLine[] = [];
  for (const line of splitLines(body)) {
    const { start, end } = trimSpan(body, line);
    if (start === end) continue;
    let columnCount = 0;
    for (let index = line.start; index < start; index++) {
      columnCount += body[index] === '\t' ? TAB_COLUMNS : 1;
    }
    lines.push({ start, end, columnCount });
  }
  return lines;
}

/** Splits `body` into the rows of a virtualized list, without scanning its words. */
export function buildPassage(body: string): Passage {
  const { paragraphs, hasLineParagraphs } = splitParagraphs(body);
  const lines = findIndentedLines(body);
  const minColumnCount = lines.reduce((min, line) => Math.min(min, line.columnCount), Infinity);
  const isPoem = hasLineParagraphs && areLinesCapitalized(body, lines);

  const rows: PassageRow[] = [];
  let paragraphIndex = 0;
  let lineNumber = 0;
  for (const line of lines) {
    if (line.start >= paragraphs[paragraphIndex]!.end) paragraphIndex++;
    const paragraph = paragraphs[paragraphIndex]!;
    lineNumber = paragraph.isVerse ? lineNumber + 1 : 0;
    for (const { start, end } of splitLine(body, line)) {
      rows.push({
        start,
        end,
        paragraphIndex,
        isParagraphStart: start === paragraph.start,
        isParagraphEnd: end === paragraph.end,
        isLineEnd: end === line.end,
        isVerse: paragraph.isVerse || isPoem,
        indent: line.columnCount - minColumnCount,
        lineNumber: paragraph.isVerse && start === line.start ? lineNumber : null,
      });
    }
  }
  return { body, paragraphs, rows };
}
