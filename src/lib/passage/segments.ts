import { clampValue } from '../clamp-value';
import { doSpansOverlap, findSpanIndex, type Span } from '../text/span';

export interface Mark extends Span {
  /** True for the selection or the current match, which shows above other marks. */
  readonly isActive?: boolean;
}

export interface Segment extends Span {
  readonly highlight: 'none' | 'single' | 'overlap' | 'active';
  /** The word that a tap on the segment means; null if there are no words. */
  readonly word: Span | null;
}

/** The change in the number of marks, and of active marks, at one offset. */
interface Cut {
  markDelta: number;
  activeDelta: number;
  isMarkStart: boolean;
}

function collectCuts(range: Span, marks: readonly Mark[], words: readonly Span[]) {
  const cuts = new Map<number, Cut>();
  const addCut = (offset: number): Cut => {
    const clampedOffset = clampValue(offset, range.start, range.end);
    const cut = cuts.get(clampedOffset) ?? { markDelta: 0, activeDelta: 0, isMarkStart: false };
    cuts.set(clampedOffset, cut);
    return cut;
  };

  addCut(range.start);
  addCut(range.end);
  for (const word of words) addCut(word.start);
  for (const mark of marks) {
    if (mark.start === mark.end || !doSpansOverlap(mark, range)) continue;
    const counter = mark.isActive ? 'activeDelta' : 'markDelta';
    const startCut = addCut(mark.start);
    startCut[counter]++;
    startCut.isMarkStart = true;
    addCut(mark.end)[counter]--;
  }
  return cuts;
}

function getHighlight(markCount: number, activeCount: number): Segment['highlight'] {
  if (activeCount > 0) return 'active';
  if (markCount === 0) return 'none';
  return markCount === 1 ? 'single' : 'overlap';
}

/**
 * Punctuation and space belong to the previous word. Punctuation that opens the range, or opens a
 * mark and leads to a word, belongs to the next.
 */
function findTappedWord(words: readonly Span[], segment: Span, isMarkStart: boolean): Span | null {
  const index = findSpanIndex(words, segment.start);
  const word = words[index];
  if (word && word.start <= (isMarkStart ? segment.end : segment.start)) return word;
  return words[index - 1] ?? word ?? null;
}

/**
 * Tiles `range` with segments, cut at the edges of `marks` and at the start of each of the ordered
 * `words`. The marks may be unordered, overlap, and exceed the range.
 */
export function splitIntoSegments(
  range: Span,
  marks: readonly Mark[],
  words: readonly Span[] = [],
): Segment[] {
  const cuts = collectCuts(range, marks, words);
  const offsets = [...cuts.keys()].sort((left, right) => left - right);
  let markCount = 0;
  let activeCount = 0;
  return offsets.slice(1).map((end, index) => {
    const start = offsets[index]!;
    const { markDelta, activeDelta, isMarkStart } = cuts.get(start)!;
    markCount += markDelta;
    activeCount += activeDelta;
    return {
      start,
      end,
      highlight: getHighlight(markCount, activeCount),
      word: findTappedWord(words, { start, end }, isMarkStart),
    };
  });
}
