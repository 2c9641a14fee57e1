import type { Analysis, Name } from '../analysis/types';
import { findSpanIndex } from '../text/span';

interface CharacterLink {
  /** An index into `names`, less than `toIndex`. */
  readonly fromIndex: number;
  readonly toIndex: number;
  /** The number of paragraphs that mention both names. */
  readonly paragraphCount: number;
}

export interface CharacterWeb {
  readonly names: Name[];
  readonly links: CharacterLink[];
}

const MIN_MENTIONS = 2;
const MIN_NAMES = 3;
const MAX_NAMES = 8;

/**
 * Links the most mentioned names by the paragraphs they share. Returns null when too few names
 * recur, or when none of those shown share a paragraph.
 */
export function buildCharacterWeb(analysis: Analysis): CharacterWeb | null {
  const names = analysis.names.filter(({ count }) => count >= MIN_MENTIONS).slice(0, MAX_NAMES);
  if (names.length < MIN_NAMES) return null;

  const paragraphSets = names.map(
    ({ mentions }) =>
      new Set(mentions.map(({ start }) => findSpanIndex(analysis.paragraphs, start))),
  );
  const links: CharacterLink[] = [];
  paragraphSets.forEach((fromSet, fromIndex) => {
    for (let toIndex = fromIndex + 1; toIndex < names.length; toIndex++) {
      const toSet = paragraphSets[toIndex]!;
      const paragraphCount = [...fromSet].filter((index) => toSet.has(index)).length;
      if (paragraphCount > 0) links.push({ fromIndex, toIndex, paragraphCount });
    }
  });
  return links.length > 0 ? { names, links } : null;
}
