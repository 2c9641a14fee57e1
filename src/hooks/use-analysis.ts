import { useEffect, useState } from 'react';

import { DEFERRED_ANALYSIS_WORD_COUNT } from '@/constants/limits';
import { analyzeText } from '@/lib/analysis/analyze-text';
import type { Analysis } from '@/lib/analysis/types';
import type { Passage } from '@/lib/passage/build-passage';

// An entry lives as long as its Passage: one a saved revision, within the Store's cache bound.
const analyses = new WeakMap<Passage, Analysis>();

function getAnalysis(passage: Passage): Analysis {
  let analysis = analyses.get(passage);
  if (!analysis) {
    analysis = analyzeText(passage.body);
    analyses.set(passage, analysis);
  }
  return analysis;
}

/** Returns the analysis of `passage`, or null while a long text's spinner has yet to paint. */
export function useAnalysis(passage: Passage, wordCount: number): Analysis | null {
  const [paintedPassage, setPaintedPassage] = useState<Passage | null>(null);
  const isDeferred =
    wordCount > DEFERRED_ANALYSIS_WORD_COUNT &&
    paintedPassage !== passage &&
    !analyses.has(passage);

  useEffect(() => {
    if (!isDeferred) {
      return;
    }
    // The first callback precedes the frame that paints the spinner; the second follows it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setPaintedPassage(passage));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDeferred, passage]);

  return isDeferred ? null : getAnalysis(passage);
}
