import { findWords } from '../analysis/words';
import { findSpanIndex, type Span } from '../text/span';
import type { Passage } from './build-passage';
import { findRowIndex } from './find-rows';

/** Returns the first word that ends after `offset`, scanning only the rows up to it. */
export function findNextWord({ body, rows }: Passage, offset: number): Span | null {
  for (let index = findSpanIndex(rows, offset); index < rows.length; index++) {
    const word = findWords(body, rows[index]).find(({ end }) => end > offset);
    if (word) return word;
  }
  return null;
}

/** Returns the last word that starts before `offset`, scanning only the rows back to it. */
export function findPreviousWord({ body, rows }: Passage, offset: number): Span | null {
  for (let index = findRowIndex(rows, offset); index >= 0; index--) {
    const word = findWords(body, rows[index])
      .filter(({ start }) => start < offset)
      .pop();
    if (word) return word;
  }
  return null;
}
