import {
  APOSTROPHE,
  hasClass,
  HYPHEN,
  LETTER,
  LOWERCASE,
  UPPERCASE,
  WHITESPACE,
  WORD_CHARACTER,
} from '../text/character-classes';
import { skipBackward, skipForward } from '../text/scan';
import type { Span } from '../text/span';
import { normalizeWord } from './normal-form';
import { ABBREVIATED_TITLES } from './word-lists';
import { findWords } from './words';

function isTitleWord(word: string): boolean {
  const normalForm = normalizeWord(word);
  const title = normalForm.slice(skipForward(normalForm, 0, normalForm.length, APOSTROPHE));
  return hasClass(title, 0, UPPERCASE) && ABBREVIATED_TITLES.has(title.toLowerCase());
}

/** Returns whether `index` holds the period of an abbreviated title that a word follows. */
export function isTitlePeriod(body: string, paragraph: Span, index: number): boolean {
  if (body[index] !== '.') return false;
  // Most periods follow a lowercase word, which is quick to rule out.
  if (body[skipBackward(body, paragraph.start, index, LOWERCASE) - 1] === ' ') return false;

  const start = skipBackward(body, paragraph.start, index, WORD_CHARACTER | HYPHEN);
  const word = findWords(body, { start, end: index }).pop();
  if (word?.end !== index || body[word.start - 1] === '.') return false;
  if (!isTitleWord(body.slice(word.start, word.end))) return false;

  const nextStart = skipForward(body, index + 1, paragraph.end, WHITESPACE);
  return nextStart > index + 1 && nextStart < paragraph.end && hasClass(body, nextStart, LETTER);
}
