import {
  ALPHANUMERIC,
  CLASS_TABLE,
  getClasses,
  hasClass,
  HYPHEN,
  WORD_CHARACTER,
} from '../text/character-classes';
import type { Span } from '../text/span';

/** `isLowercaseAscii` is true when the word has only a to z, so needs no normalization. */
export type WordListener = (start: number, end: number, isLowercaseAscii: boolean) => void;

/**
 * Returns the number of words in `range` and reports each to `onWord`. A word is a run of word
 * characters and internal hyphens that holds a letter or digit; it is cut at the ends of `range`.
 */
export function scanWords(text: string, range: Span, onWord?: WordListener): number {
  const { end } = range;
  let wordCount = 0;
  let wordStart = range.start;
  let hasAlphanumeric = false;
  let isLowercaseAscii = true;
  for (let index = wordStart; index < end; index++) {
    // Most characters are a to z or a space, which Hermes compares faster than it reads the table.
    const character = text[index]!;
    if (character >= 'a' && character <= 'z') {
      hasAlphanumeric = true;
      continue;
    }
    if (character !== ' ') {
      const classes = CLASS_TABLE[text.charCodeAt(index)] || getClasses(text, index);
      if (classes & WORD_CHARACTER) {
        if (classes & ALPHANUMERIC) hasAlphanumeric = true;
        isLowercaseAscii = false;
        continue;
      }
      const isInternalHyphen =
        classes & HYPHEN &&
        index > wordStart &&
        index + 1 < end &&
        hasClass(text, index + 1, WORD_CHARACTER);
      if (isInternalHyphen) {
        isLowercaseAscii = false;
        continue;
      }
    }

    if (hasAlphanumeric) {
      wordCount++;
      if (onWord) onWord(wordStart, index, isLowercaseAscii);
    }
    wordStart = index + 1;
    hasAlphanumeric = false;
    isLowercaseAscii = true;
  }
  if (!hasAlphanumeric) return wordCount;
  if (onWord) onWord(wordStart, end, isLowercaseAscii);
  return wordCount + 1;
}

export function findWords(text: string, range: Span = { start: 0, end: text.length }): Span[] {
  const words: Span[] = [];
  scanWords(text, range, (start, end) => words.push({ start, end }));
  return words;
}
