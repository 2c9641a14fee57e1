import { areLinesCapitalized } from '../analysis/paragraphs';
import { splitBetween } from '../analysis/split-between';
import { measureWrapWidth } from './detect-wrapping';
import { getPercentile, isFullLine, isInnerLine, type SourceLine } from './source-lines';

interface LineGroup {
  readonly lines: readonly SourceLine[];
  /** False for verse, lists and addresses, whose line breaks are deliberate. */
  readonly isProse: boolean;
}

/** Up to this many full lines may all begin with a capital by chance. */
const MAX_CAPITALIZED_PROSE_LINES = 3;
/** Fewer short lines than this, without capitals, are irregularly wrapped prose. */
const MIN_LOWERCASE_VERSE_LINES = 3;
/** Blank lines are page breaks if more than this fraction of the paragraph ends have none. */
const MAX_UNMARKED_FRACTION = 0.2;
/** A line is short if it has more room for the next word than all but this fraction of full lines. */
const SHORT_LINE_PERCENTILE = 0.03;

/** Returns false where blank lines are absent or only mark page breaks. */
function doBlankLinesEndParagraphs(lines: readonly SourceLine[], width: number): boolean {
  if (!lines.slice(0, -1).some((line) => line.isBeforeBlankLine)) return false;
  // The full line before it tells the end of a wrapped paragraph from verse or a narrow quotation.
  const endLines = lines
    .slice(1, -1)
    .filter(
      (line, index) =>
        isFullLine(lines[index]!, width) && line.endsSentence && !isFullLine(line, width),
    );
  const unmarkedCount = endLines.filter((line) => !line.isBeforeBlankLine).length;
  return unmarkedCount <= endLines.length * MAX_UNMARKED_FRACTION;
}

function splitAtBlankLines(lines: readonly SourceLine[], width: number): SourceLine[][] {
  return splitBetween(lines, (line) => {
    const isPageBreak = !line.endsSentence && line.isBeforeLowercase && isFullLine(line, width);
    return line.isBeforeBlankLine && !isPageBreak;
  });
}

function splitAtShortLines(lines: readonly SourceLine[], width: number): SourceLine[][] {
  const fullLines = lines.filter((line) => isInnerLine(line) && isFullLine(line, width));
  const minFullColumnCount = getPercentile(
    fullLines.map((line) => line.extendedColumnCount),
    SHORT_LINE_PERCENTILE,
  );
  return splitBetween(lines, (line) => {
    const isFull = isFullLine(line, width);
    if (line.endsSentence) return !isFull || line.extendedColumnCount < minFullColumnCount;
    // A heading or a line of verse is short, and no sentence runs on from it.
    return !isFull && (line.isBeforeBlankLine || !line.isBeforeLowercase);
  });
}

/** Without blank lines, a stanza shows as a run of short lines that mostly end no sentence. */
function mergeStanzas(groups: readonly SourceLine[][]): SourceLine[][] {
  const runs = splitBetween(
    groups,
    (group, next) => group.length > 1 || next.length > 1 || group[0]!.isBeforeBlankLine,
  );
  return runs.flatMap((run) => {
    const lines = run.flat();
    const runOnCount = lines.filter((line) => !line.endsSentence).length;
    return runOnCount > 1 && runOnCount >= lines.length / 2 ? [lines] : run;
  });
}

function isProse(body: string, lines: readonly SourceLine[], width: number): boolean {
  const brokenLines = lines.slice(0, -1);
  const isFull = (line: SourceLine) => isFullLine(line, width);
  if (areLinesCapitalized(body, lines)) {
    return lines.length <= MAX_CAPITALIZED_PROSE_LINES && brokenLines.every(isFull);
  }
  return (
    lines.length < MIN_LOWERCASE_VERSE_LINES ||
    brokenLines.some(isFull) ||
    // A block quotation may be wrapped at a narrower width of its own.
    measureWrapWidth(body, lines) !== null
  );
}

/** Groups the `lines` of a body that is wrapped at `width` into the paragraphs that they were. */
export function groupParagraphs(
  body: string,
  lines: readonly SourceLine[],
  width: number,
): LineGroup[] {
  const groups = doBlankLinesEndParagraphs(lines, width)
    ? splitAtBlankLines(lines, width)
    : mergeStanzas(splitAtShortLines(lines, width));
  return groups.map((group) => ({ lines: group, isProse: isProse(body, group, width) }));
}
