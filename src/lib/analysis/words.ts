import {
  ALPHANUMERIC,
  CLASS_TABLE,
  getClasses,
  hasClass,
  HYPHEN,
  WORD_CHARACTER,
} from '../text/character-classes';
import type { Span } from '../text/span';

/**
 * Returns the words in `range`: the runs of word characters and internal hyphens that hold a letter
 * or digit. A word that crosses an end of `range` is cut there.
 */
export function findWords(text: string, range: Span = { start: 0, end: text.length }): Span[] {
  const words: Span[] = [];
  const { end } = range;
  for (let index = range.start; index < end; index++) {
    const start = index;
    let wordClasses = 0;
    for (; index < end; index++) {
      const classes = CLASS_TABLE[text.charCodeAt(index)] || getClasses(text, index);
      if (classes & WORD_CHARACTER) {
        wordClasses |= classes;
        continue;
      }
      const isInternalHyphen =
        classes & HYPHEN &&
        index > start &&
        index + 1 < end &&
        hasClass(text, index + 1, WORD_CHARACTER);
      if (!isInternalHyphen) break;
    }
    if (wordClasses & ALPHANUMERIC) words.push({ start, end: index });
  }
  return words;
}
