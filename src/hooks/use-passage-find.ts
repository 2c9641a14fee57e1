import { useState, type RefObject } from 'react';

import type { Passage } from '@/lib/passage/build-passage';
import { createPassageIndex, findInPassage, type PassageIndex } from '@/lib/search/find-in-passage';
import { findSpanIndex, type Span } from '@/lib/text/span';

export type PassageFind = ReturnType<typeof usePassageFind>;

interface FindState {
  query: string;
  matches: readonly Span[];
  activeIndex: number;
  /** Built on the first query. */
  index: PassageIndex | null;
}

interface PassageViewport {
  getTopOffset: () => number;
  revealSpan: (span: Span) => void;
}

/** The state of Find in passage. The caller remounts when `passage` changes. */
export function usePassageFind(passage: Passage, viewportRef: RefObject<PassageViewport | null>) {
  const [state, setState] = useState<FindState>({
    query: '',
    matches: [],
    activeIndex: 0,
    index: null,
  });

  function showMatch(nextState: FindState) {
    setState(nextState);
    const match = nextState.matches[nextState.activeIndex];
    if (match) {
      viewportRef.current?.revealSpan(match);
    }
  }

  /** Searches, and moves to the first match from the top of the viewport on. */
  function setQuery(query: string) {
    const index = state.index ?? createPassageIndex(passage.body);
    const matches = findInPassage(index, query);
    const nextIndex = findSpanIndex(matches, viewportRef.current?.getTopOffset() ?? 0);
    showMatch({ query, matches, index, activeIndex: nextIndex < matches.length ? nextIndex : 0 });
  }

  function stepMatch(step: 1 | -1) {
    const matchCount = state.matches.length;
    if (matchCount > 0) {
      showMatch({ ...state, activeIndex: (state.activeIndex + step + matchCount) % matchCount });
    }
  }

  const { query, matches, activeIndex } = state;
  return { query, matches, activeIndex, setQuery, stepMatch };
}
