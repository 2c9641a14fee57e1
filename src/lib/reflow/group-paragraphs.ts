import { areLinesCapitalized } from '../analysis/paragraphs';
import { measureWrapWidth } from './detect-wrapping';
import { isFullLine, type SourceLine } from './source-lines';

export interface LineGroup {
  readonly lines: SourceLine[];
  /** False for verse, lists and addresses, whose line breaks are deliberate. */
  readonly isProse: boolean;
}

/** Up to this many full lines may all begin with a capital by chance. */
const MAX_CAPITALIZED_PROSE_LINES = 3;

/** Splits `items` wherever `isBoundary` holds for an item and the next. */
function splitGroups<Item>(
  items: readonly Item[],
  isBoundary: (item: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1]!, item)) groups.push([]);
    groups[groups.length - 1]!.push(item);
  });
  return groups;
}

/** Returns false where blank lines are absent or only mark page breaks. */
function doBlankLinesEndParagraphs(lines: readonly SourceLine[], width: number): boolean {
  const paragraphStarts = lines.filter((line, index) => {
    const previous = lines[index - 1];
    return previous?.endsSentence && !isFullLine(previous, line, width);
  });
  const markedCount = paragraphStarts.filter((line) => line.isAfterBlankLine).length;
  return markedCount >= paragraphStarts.length - markedCount;
}

function isProse(body: string, lines: readonly SourceLine[], width: number): boolean {
  const fullCount = lines
    .slice(1)
    .filter((next, index) => isFullLine(lines[index]!, next, width)).length;
  if (areLinesCapitalized(body, lines)) {
    return lines.length <= MAX_CAPITALIZED_PROSE_LINES && fullCount === lines.length - 1;
  }
  // A block quotation may be wrapped at a narrower width of its own.
  return fullCount > 0 || measureWrapWidth(body, lines) !== null;
}

/** Without blank lines, a stanza shows as a run of short lines that mostly end no sentence. */
function mergeStanzas(groups: readonly SourceLine[][]): SourceLine[][] {
  const runs = splitGroups(
    groups,
    (group, next) => group.length > 1 || next.length > 1 || next[0]!.isAfterBlankLine,
  );
  return runs.flatMap((run) => {
    const lines = run.flat();
    const openCount = lines.filter((line) => !line.endsSentence).length;
    return openCount >= Math.max(lines.length / 2, 2) ? [lines] : run;
  });
}

/** Groups the `lines` of a body that is wrapped at `width` into the paragraphs that they were. */
export function groupParagraphs(
  body: string,
  lines: readonly SourceLine[],
  width: number,
): LineGroup[] {
  const endsAtBlankLine = (line: SourceLine, next: SourceLine) => {
    const isPageBreak = !line.endsSentence && next.startsLowercase && isFullLine(line, next, width);
    return next.isAfterBlankLine && !isPageBreak;
  };
  const endsAtShortLine = (line: SourceLine, next: SourceLine) =>
    !isFullLine(line, next, width) &&
    (line.endsSentence || !next.startsLowercase || next.isAfterBlankLine);

  const groups = doBlankLinesEndParagraphs(lines, width)
    ? splitGroups(lines, endsAtBlankLine)
    : mergeStanzas(splitGroups(lines, endsAtShortLine));
  return groups.map((group) => ({ lines: group, isProse: isProse(body, group, width) }));
}
