import { endsWithTerminator, findTrimmedLines, type TrimmedLine } from '../analysis/lines';
import { areLinesCapitalized, type ParagraphRange, splitParagraphs } from '../analysis/paragraphs';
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

const TAB_COLUMNS = 4;
const MAX_VERSE_LINE_LENGTH = 100;

function countIndentColumns(body: string, line: TrimmedLine): number {
  let columnCount = 0;
  for (let index = line.indentStart; index < line.start; index++) {
    columnCount += body[index] === '\t' ? TAB_COLUMNS : 1;
  }
  return columnCount;
}

/** Tells a poem from prose with one paragraph a line, whose lines also begin with capitals. */
function areLinesVerse(body: string, lines: readonly Span[]): boolean {
  return (
    lines.every(({ start, end }) => end - start <= MAX_VERSE_LINE_LENGTH) &&
    lines.some((line) => !endsWithTerminator(body, line)) &&
    areLinesCapitalized(body, lines)
  );
}

/** Splits `body` into the rows of a virtualized list, without scanning its words. */
export function buildPassage(body: string): Passage {
  const lines = findTrimmedLines(body);
  const { paragraphs, hasLineParagraphs } = splitParagraphs(body, lines);
  const minIndent = lines.reduce(
    (min, line) => Math.min(min, countIndentColumns(body, line)),
    Infinity,
  );
  const isPoem = hasLineParagraphs && areLinesVerse(body, lines);

  const rows: PassageRow[] = [];
  let paragraphIndex = 0;
  let lineNumber = 0;
  for (const line of lines) {
    if (line.start >= paragraphs[paragraphIndex]!.end) paragraphIndex++;
    const paragraph = paragraphs[paragraphIndex]!;
    lineNumber = paragraph.isVerse ? lineNumber + 1 : 0;
    const indent = countIndentColumns(body, line) - minIndent;
    for (const { start, end } of splitLine(body, line)) {
      rows.push({
        start,
        end,
        paragraphIndex,
        isParagraphStart: start === paragraph.start,
        isParagraphEnd: end === paragraph.end,
        isLineEnd: end === line.end,
        isVerse: paragraph.isVerse || isPoem,
        indent,
        lineNumber: paragraph.isVerse && start === line.start ? lineNumber : null,
      });
    }
  }
  return { body, paragraphs, rows };
}
